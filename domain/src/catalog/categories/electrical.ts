import type {GroupDefinition} from './definition';

export const ELECTRICAL: GroupDefinition = {
  id: 'electrical',
  name: {fa: 'برق‌کاری', en: 'Electrical'},
  iconKey: 'lightbulb-on',
  synonyms: {
    fa: 'برق‌کار، برق ساختمان، الکتریکی، برقی',
    en: 'electrician, electrics, electricity, bargh, barghkar',
  },
  skills: [
    {
      id: 'electrical-fault-repair',
      name: {fa: 'رفع اتصالی و خرابی برق', en: 'Electrical fault repair'},
      iconKey: 'flash-alert',
      synonyms: {
        fa: 'قطعی برق، برق رفته، پریدن فیوز، عیب‌یابی برق، بوی سوختگی سیم، جرقه، برق اتاق، چشمک زدن لامپ',
        en: 'short circuit, power outage, no power, tripping breaker, electrical fixes, sparks, flickering lights',
      },
    },
    {
      id: 'light-installation',
      name: {fa: 'نصب لوستر و چراغ', en: 'Light installation'},
      iconKey: 'ceiling-light',
      synonyms: {
        fa: 'تعویض لامپ، لامپ سوخته، هالوژن، مهتابی، چراغ سقفی، روشنایی، پنل ال‌ای‌دی',
        en: 'hang chandelier, lamp, ceiling light, light bulb, light fixture, spotlight',
      },
    },
    {
      id: 'wiring',
      name: {fa: 'سیم‌کشی ساختمان', en: 'Building wiring'},
      iconKey: 'cable-data',
      synonyms: {
        fa: 'سیم‌کش، برق‌کشی، کابل‌کشی، تعویض سیم فرسوده، داکت‌کشی',
        en: 'rewiring, house wiring, electric cabling',
      },
    },
    {
      id: 'socket-installation',
      name: {fa: 'نصب کلید و پریز', en: 'Switch and socket installation'},
      iconKey: 'power-socket-eu',
      synonyms: {
        fa: 'تعویض پریز برق، پریز سوخته، کلید برق، دیمر',
        en: 'power outlet, light switch, plug, dimmer',
      },
    },
    {
      id: 'fuse-box-service',
      name: {fa: 'جعبه فیوز و تابلو برق', en: 'Fuse box and panel service'},
      iconKey: 'fuse',
      synonyms: {
        fa: 'تعویض فیوز مینیاتوری، کنتور برق، محافظ جان',
        en: 'circuit breaker, electrical panel, blown fuse, electricity meter',
      },
    },
    {
      id: 'concealed-lighting',
      name: {fa: 'نورپردازی و نور مخفی', en: 'Concealed and decorative lighting'},
      iconKey: 'led-strip-variant',
      synonyms: {
        fa: 'لاین نوری، ریسه، نورپردازی نما، نور زیر کابینت',
        en: 'LED strip, cove lighting, facade lighting',
      },
    },
    {
      id: 'chandelier-repair',
      name: {fa: 'تعمیر و آبکاری لوستر', en: 'Chandelier restoration'},
      iconKey: 'chandelier',
      synonyms: {
        fa: 'لوسترشویی، شستشوی لوستر، آباژور',
        en: 'chandelier repair, chandelier cleaning, replating',
      },
    },
    {
      id: 'intercom-repair',
      name: {fa: 'تعمیر آیفون تصویری و صوتی', en: 'Intercom repair'},
      iconKey: 'doorbell-video',
      synonyms: {
        fa: 'اف‌اف، دربازکن، زنگ در، آیفون تصویر ندارد، آیفون در را باز نمی‌کند، تابا، کوماکس',
        en: 'doorbell, door phone, buzzer',
      },
    },
    {
      id: 'intercom-installation',
      name: {fa: 'نصب آیفون تصویری', en: 'Video intercom installation'},
      iconKey: 'doorbell',
      synonyms: {
        fa: 'تعویض آیفون، نصب اف‌اف، پنل آیفون',
        en: 'video doorbell installation, entry phone',
      },
    },
    {
      id: 'antenna-installation',
      name: {fa: 'نصب و تنظیم آنتن', en: 'TV antenna installation'},
      iconKey: 'antenna',
      synonyms: {
        fa: 'آنتن مرکزی، آنتن دیجیتال، سیگنال تلویزیون، کانال‌یابی، گیرنده دیجیتال',
        en: 'aerial, TV signal, TV reception',
      },
    },
    {
      id: 'phone-wiring',
      name: {fa: 'سیم‌کشی تلفن و سانترال', en: 'Telephone wiring and PBX'},
      iconKey: 'phone-classic',
      synonyms: {
        fa: 'خط تلفن ثابت، تلفن بوق ندارد، نویز خط، قطعی تلفن',
        en: 'landline, phone line, dial tone, VoIP',
      },
    },
    {
      id: 'exhaust-fan-installation',
      name: {fa: 'نصب و تعمیر هواکش', en: 'Exhaust fan service'},
      iconKey: 'fan',
      synonyms: {
        fa: 'فن دستشویی، هواکش حمام، تهویه',
        en: 'extractor fan, bathroom fan, ventilation',
      },
    },
    {
      id: 'motion-light-installation',
      name: {fa: 'نصب چراغ سنسوردار و تایمر', en: 'Sensor light installation'},
      iconKey: 'motion-sensor',
      synonyms: {
        fa: 'چشمی راه‌پله، تایمر راه‌پله، سنسور روشنایی، فتوسل',
        en: 'motion sensor, stair light timer',
      },
    },
    {
      id: 'earthing',
      name: {fa: 'اجرای ارت و صاعقه‌گیر', en: 'Earthing'},
      iconKey: 'flash-triangle',
      synonyms: {
        fa: 'چاه ارت، سیم ارت، برق‌دار بودن بدنه',
        en: 'grounding, lightning rod',
      },
    },
    {
      id: 'backup-power',
      name: {fa: 'برق اضطراری و ژنراتور', en: 'Backup power and generators'},
      iconKey: 'generator-portable',
      synonyms: {
        fa: 'موتور برق، یو‌پی‌اس، اینورتر، دیزل',
        en: 'UPS battery, inverter, emergency power',
      },
    },
    {
      id: 'voltage-protection',
      name: {fa: 'نصب محافظ و استابلایزر', en: 'Surge protector installation'},
      iconKey: 'sine-wave',
      synonyms: {
        fa: 'نوسان برق، افت ولتاژ، ترانس',
        en: 'voltage stabilizer, power surge',
      },
    },
    {
      id: 'solar-installation',
      name: {fa: 'نصب پنل خورشیدی', en: 'Solar panel installation'},
      iconKey: 'solar-panel',
      synonyms: {
        fa: 'برق خورشیدی، سولار',
        en: 'photovoltaic, solar power',
      },
    },
    {
      id: 'three-phase-wiring',
      name: {fa: 'برق صنعتی و سه‌فاز', en: 'Three-phase wiring'},
      iconKey: 'transmission-tower',
      synonyms: {
        fa: 'برق کارگاه، کنتاکتور، تابلو فرمان',
        en: 'industrial electrician, contactor',
      },
    },
    {
      id: 'motor-rewinding',
      name: {fa: 'سیم‌پیچی موتور', en: 'Motor rewinding'},
      iconKey: 'engine',
      synonyms: {
        fa: 'الکتروموتور، آرمیچر، سیم‌پیچ',
        en: 'electric motor, armature',
      },
    },
    {
      id: 'smart-home',
      name: {fa: 'هوشمندسازی خانه', en: 'Smart home setup'},
      iconKey: 'home-automation',
      synonyms: {
        fa: 'خانه هوشمند، کلید لمسی هوشمند',
        en: 'home automation, smart switch, BMS',
      },
    },
  ],
};
