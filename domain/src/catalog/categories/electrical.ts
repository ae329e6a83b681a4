import type {GroupDefinition} from './definition';

export const ELECTRICAL: GroupDefinition = {
  id: 'electrical',
  name: {fa: 'برق‌کاری', en: 'Electrical'},
  iconKey: 'lightbulb-on',
  synonyms: `
    برق‌کار، برق ساختمان، الکتریکی، برقی
    electrician, electrics, electricity`,
  skills: {
    'electrical-fault-repair': {
      name: {fa: 'رفع اتصالی و خرابی برق', en: 'Electrical fault repair'},
      iconKey: 'flash-alert',
      synonyms: `
        قطعی برق، برق رفته، پریدن فیوز، عیب‌یابی برق، بوی سوختگی سیم، جرقه، برق اتاق
        چشمک زدن لامپ، برق ندارد، کم و زیاد شدن برق، پریدن کنتور، چراغ روشن نمی‌شود، اتصال سیم
        فاز و نول
        short circuit, power outage, no power, tripping breaker, electrical fixes, sparks
        flickering lights, breaker trips, power cut, lights went out, burning smell
        electric shock, blackout, no electricity`,
    },
    'light-installation': {
      name: {fa: 'نصب لوستر و چراغ', en: 'Light installation'},
      iconKey: 'ceiling-light',
      synonyms: `
        تعویض لامپ، لامپ سوخته، هالوژن، مهتابی، چراغ سقفی، روشنایی، پنل ال‌ای‌دی، چراغ آویز
        چراغ دیواری، چراغ حیاط، پروژکتور، سرپیچ، چراغ ریلی
        hang chandelier, lamp, ceiling light, light bulb, light fixture, spotlight, pendant lamp
        downlight, wall light, outdoor lighting`,
    },
    wiring: {
      name: {fa: 'سیم‌کشی ساختمان', en: 'Building wiring'},
      iconKey: 'cable-data',
      synonyms: `
        سیم‌کش، برق‌کشی، کابل‌کشی، تعویض سیم فرسوده، داکت‌کشی، سیم‌کشی روکار و توکار، سیم برق
        rewiring, house wiring, electric cabling, rewire, old wires`,
    },
    'socket-installation': {
      name: {fa: 'نصب کلید و پریز', en: 'Switch and socket installation'},
      iconKey: 'power-socket-eu',
      synonyms: `
        تعویض پریز برق، پریز سوخته، کلید برق، دیمر، اضافه کردن پریز، جابه‌جایی پریز، جرقه پریز
        کلید چراغ، دوشاخه
        power outlet, light switch, plug, dimmer, extra socket`,
    },
    'fuse-box-service': {
      name: {fa: 'جعبه فیوز و تابلو برق', en: 'Fuse box and panel service'},
      iconKey: 'fuse',
      synonyms: `
        تعویض فیوز مینیاتوری، کنتور برق، محافظ جان، جعبه مینیاتوری، سوختن فیوز
        circuit breaker, electrical panel, blown fuse, electricity meter, consumer unit, RCD`,
    },
    'concealed-lighting': {
      name: {fa: 'نورپردازی و نور مخفی', en: 'Concealed and decorative lighting'},
      iconKey: 'led-strip-variant',
      synonyms: `
        لاین نوری، ریسه، نورپردازی نما، نور زیر کابینت، نوار ال‌ای‌دی، نئون
        LED strip, cove lighting, facade lighting, mood lighting`,
    },
    'chandelier-repair': {
      name: {fa: 'تعمیر و آبکاری لوستر', en: 'Chandelier restoration'},
      iconKey: 'chandelier',
      synonyms: `
        لوسترشویی، شستشوی لوستر، آباژور
        chandelier repair, chandelier cleaning, replating`,
    },
    'intercom-repair': {
      name: {fa: 'تعمیر آیفون تصویری و صوتی', en: 'Intercom repair'},
      iconKey: 'doorbell-video',
      synonyms: `
        اف‌اف، دربازکن، زنگ در، آیفون تصویر ندارد، آیفون در را باز نمی‌کند، تابا، کوماکس، آیفون
        گوشی آیفون خانه، صدای آیفون، زنگ آیفون، سیماران، الکتروپیک
        doorbell, door phone, buzzer, intercom, intercom sound`,
    },
    'intercom-installation': {
      name: {fa: 'نصب آیفون تصویری', en: 'Video intercom installation'},
      iconKey: 'doorbell',
      synonyms: `
        تعویض آیفون، نصب اف‌اف، پنل آیفون
        video doorbell installation, entry phone`,
    },
    'antenna-installation': {
      name: {fa: 'نصب و تنظیم آنتن', en: 'TV antenna installation'},
      iconKey: 'antenna',
      synonyms: `
        آنتن مرکزی، آنتن دیجیتال، سیگنال تلویزیون، کانال‌یابی، گیرنده دیجیتال، آنتن تلویزیون
        شبکه‌های تلویزیون، کانال تلویزیون، تصویر شطرنجی و برفکی
        aerial, TV signal, TV reception, TV channels`,
    },
    'phone-wiring': {
      name: {fa: 'سیم‌کشی تلفن و سانترال', en: 'Telephone wiring and PBX'},
      iconKey: 'phone-classic',
      synonyms: `
        خط تلفن ثابت، تلفن بوق ندارد، نویز خط، قطعی تلفن
        landline, phone line, dial tone, VoIP`,
    },
    'exhaust-fan-installation': {
      name: {fa: 'نصب و تعمیر هواکش', en: 'Exhaust fan service'},
      iconKey: 'fan',
      synonyms: `
        فن دستشویی، هواکش حمام، تهویه
        extractor fan, bathroom fan, ventilation`,
    },
    'motion-light-installation': {
      name: {fa: 'نصب چراغ سنسوردار و تایمر', en: 'Sensor light installation'},
      iconKey: 'motion-sensor',
      synonyms: `
        چشمی راه‌پله، تایمر راه‌پله، سنسور روشنایی، فتوسل
        motion sensor, stair light timer`,
    },
    earthing: {
      name: {fa: 'اجرای ارت و صاعقه‌گیر', en: 'Earthing'},
      iconKey: 'flash-triangle',
      synonyms: `
        چاه ارت، سیم ارت، برق‌دار بودن بدنه
        grounding, lightning rod`,
    },
    'backup-power': {
      name: {fa: 'برق اضطراری و ژنراتور', en: 'Backup power and generators'},
      iconKey: 'generator-portable',
      synonyms: `
        موتور برق، یو‌پی‌اس، اینورتر، دیزل، باتری پشتیبان، برق هنگام خاموشی، برق اضطراری آسانسور
        UPS battery, inverter, emergency power`,
    },
    'voltage-protection': {
      name: {fa: 'نصب محافظ و استابلایزر', en: 'Surge protector installation'},
      iconKey: 'sine-wave',
      synonyms: `
        نوسان برق، افت ولتاژ، ترانس
        voltage stabilizer, power surge`,
    },
    'solar-installation': {
      name: {fa: 'نصب پنل خورشیدی', en: 'Solar panel installation'},
      iconKey: 'solar-panel',
      synonyms: `
        برق خورشیدی، سولار
        photovoltaic, solar power`,
    },
    'three-phase-wiring': {
      name: {fa: 'برق صنعتی و سه‌فاز', en: 'Three-phase wiring'},
      iconKey: 'transmission-tower',
      synonyms: `
        برق کارگاه، کنتاکتور، تابلو فرمان
        industrial electrician, contactor`,
    },
    'motor-rewinding': {
      name: {fa: 'سیم‌پیچی موتور', en: 'Motor rewinding'},
      iconKey: 'engine',
      synonyms: `
        الکتروموتور، آرمیچر، سیم‌پیچ
        electric motor, armature`,
    },
    'smart-home': {
      name: {fa: 'هوشمندسازی خانه', en: 'Smart home setup'},
      iconKey: 'home-automation',
      synonyms: `
        خانه هوشمند، کلید لمسی هوشمند، کنترل چراغ با موبایل، دستیار صوتی
        home automation, smart switch, BMS, control lights by app, Alexa, smart thermostat`,
    },
  },
};
