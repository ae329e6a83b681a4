import type {GroupDefinition} from './definition';

export const APPLIANCES: GroupDefinition = {
  id: 'appliances',
  name: {fa: 'لوازم خانگی', en: 'Appliances'},
  iconKey: 'washing-machine',
  synonyms: {
    fa: 'تعمیر لوازم خانگی، وسایل برقی آشپزخانه',
    en: 'home appliance repair, white goods',
  },
  skills: [
    {
      id: 'refrigerator-repair',
      name: {fa: 'تعمیر یخچال', en: 'Refrigerator repair'},
      iconKey: 'fridge',
      synonyms: {
        fa: 'یخچال‌ساز، یخچال سرد و خنک نمی‌کند، برفک، صدای یخچال، شارژ گاز یخچال، موتور یخچال، لاستیک در یخچال، نشتی یخچال، امرسان، هیمالیا',
        en: 'fridge, fridge not cooling, fridge not cold, fridge leak, noisy fridge, compressor, yakhchal',
      },
    },
    {
      id: 'side-by-side-repair',
      name: {fa: 'نصب و تعمیر ساید‌بای‌ساید', en: 'Side-by-side fridge service'},
      iconKey: 'fridge-variant',
      synonyms: {
        fa: 'یخچال ساید، یخ‌ساز، فیلتر یخچال، آبریز، یخچال دوقلو، یخچال سامسونگ، یخچال ال‌جی',
        en: 'ice maker, fridge filter, Samsung refrigerator, LG refrigerator',
      },
    },
    {
      id: 'freezer-repair',
      name: {fa: 'تعمیر فریزر', en: 'Freezer repair'},
      iconKey: 'fridge-bottom',
      synonyms: {
        fa: 'فریزر صندوقی، فریزر یخ نمی‌زند، برفک فریزر',
        en: 'chest freezer, not freezing, frost',
      },
    },
    {
      id: 'commercial-fridge-repair',
      name: {fa: 'تعمیر یخچال صنعتی', en: 'Commercial fridge repair'},
      iconKey: 'fridge-industrial',
      synonyms: {
        fa: 'یخچال ویترینی مغازه، سردخانه',
        en: 'display fridge, cold room',
      },
    },
    {
      id: 'washing-machine-repair',
      name: {fa: 'تعمیر ماشین لباسشویی', en: 'Washing machine repair'},
      iconKey: 'washing-machine',
      synonyms: {
        fa: 'لباسشویی، لباسشویی آب تخلیه نمی‌کند، لباسشویی نمی‌چرخد، لرزش و صدای لباسشویی، نشتی لباسشویی، اسنوا، پاکشوما، ال‌جی، سامسونگ، بوش، دوو',
        en: 'washer, washer not spinning, washing machine leak, washer not draining, LG, Samsung, Bosch, lebasshui',
      },
    },
    {
      id: 'washing-machine-installation',
      name: {fa: 'نصب لباسشویی و ظرفشویی', en: 'Washer and dishwasher installation'},
      iconKey: 'wrench',
      synonyms: {
        fa: 'نصب ماشین لباسشویی، نصب ماشین ظرفشویی، تراز کردن لباسشویی',
        en: 'washing machine installation, connect dishwasher',
      },
    },
    {
      id: 'dishwasher-repair',
      name: {fa: 'تعمیر ماشین ظرفشویی', en: 'Dishwasher repair'},
      iconKey: 'dishwasher',
      synonyms: {
        fa: 'ظرفشویی، ارور ظرفشویی، ظرف‌ها تمیز نمی‌شود، ظرفشویی بوش، مجیک',
        en: 'dishwasher error, dishwasher not draining, dirty dishes, Bosch dishwasher',
      },
    },
    {
      id: 'dryer-repair',
      name: {fa: 'تعمیر خشک‌کن و مینی‌واش', en: 'Dryer and mini washer repair'},
      iconKey: 'tumble-dryer',
      synonyms: {
        fa: 'کهنه‌شور، خشک‌کن لباس',
        en: 'tumble dryer, clothes dryer',
      },
    },
    {
      id: 'stove-repair',
      name: {fa: 'تعمیر اجاق گاز', en: 'Gas stove repair'},
      iconKey: 'stove',
      synonyms: {
        fa: 'فندک گاز، شعله اجاق، گاز رومیزی، گاز صفحه‌ای، ترموکوپل اجاق، گاز آشپزخانه، اخوان',
        en: 'cooker, hob, cooktop, stove burner, igniter',
      },
    },
    {
      id: 'stove-installation',
      name: {fa: 'نصب اجاق گاز و فر', en: 'Stove and oven installation'},
      iconKey: 'gas-burner',
      synonyms: {
        fa: 'نصب گاز رومیزی، نصب فر توکار، شلنگ گاز',
        en: 'hob installation, connect cooker',
      },
    },
    {
      id: 'oven-repair',
      name: {fa: 'تعمیر فر و توستر', en: 'Oven and toaster repair'},
      iconKey: 'toaster-oven',
      synonyms: {
        fa: 'فر برقی، فر توکار، آون توستر، المنت فر',
        en: 'built-in oven, oven not heating',
      },
    },
    {
      id: 'microwave-repair',
      name: {fa: 'تعمیر مایکروویو', en: 'Microwave repair'},
      iconKey: 'microwave',
      synonyms: {
        fa: 'مایکروفر، ماکروفر، ماکروویو گرم نمی‌کند، سولاردام',
        en: 'microwave not heating, magnetron, SolarDOM',
      },
    },
    {
      id: 'range-hood-service',
      name: {fa: 'نصب و تعمیر هود', en: 'Range hood service'},
      iconKey: 'air-filter',
      synonyms: {
        fa: 'هود آشپزخانه، مکش هود، موتور هود',
        en: 'cooker hood, kitchen extractor',
      },
    },
    {
      id: 'vacuum-repair',
      name: {fa: 'تعمیر جاروبرقی', en: 'Vacuum cleaner repair'},
      iconKey: 'vacuum',
      synonyms: {
        fa: 'مکش جاروبرقی، موتور جارو، جارو شارژی، جارو رباتیک، پارس‌خزر',
        en: 'hoover, no suction, robot vacuum',
      },
    },
    {
      id: 'small-appliance-repair',
      name: {fa: 'تعمیر لوازم برقی کوچک', en: 'Small appliance repair'},
      iconKey: 'toaster',
      synonyms: {
        fa: 'لوازم خرد آشپزخانه، ساندویچ‌ساز، ترازو، وافل‌ساز',
        en: 'sandwich maker, kitchen gadget, scale',
      },
    },
    {
      id: 'blender-repair',
      name: {fa: 'تعمیر مخلوط‌کن و آبمیوه‌گیری', en: 'Blender and juicer repair'},
      iconKey: 'blender',
      synonyms: {
        fa: 'غذاساز، همزن، خردکن، آسیاب، گوشت‌کوب برقی، مولینکس',
        en: 'food processor, stand mixer, chopper',
      },
    },
    {
      id: 'meat-grinder-repair',
      name: {fa: 'تعمیر چرخ گوشت', en: 'Meat grinder repair'},
      iconKey: 'food-steak',
      synonyms: {
        fa: 'تیز کردن تیغ چرخ گوشت',
        en: 'mincer',
      },
    },
    {
      id: 'coffee-maker-repair',
      name: {fa: 'تعمیر قهوه‌ساز', en: 'Coffee maker repair'},
      iconKey: 'coffee-maker',
      synonyms: {
        fa: 'اسپرسوساز، دستگاه قهوه، دلونگی، نسپرسو',
        en: 'espresso machine, coffee machine, DeLonghi',
      },
    },
    {
      id: 'kettle-repair',
      name: {fa: 'تعمیر چای‌ساز و سماور', en: 'Kettle and samovar repair'},
      iconKey: 'kettle',
      synonyms: {
        fa: 'کتری برقی، سماور گازی، سماورسازی، چایی‌ساز',
        en: 'tea maker, electric kettle',
      },
    },
    {
      id: 'rice-cooker-repair',
      name: {fa: 'تعمیر پلوپز و سرخ‌کن', en: 'Rice cooker and fryer repair'},
      iconKey: 'pot-steam',
      synonyms: {
        fa: 'زودپز، هواپز، آرام‌پز، ایرفرایر',
        en: 'air fryer, pressure cooker, slow cooker',
      },
    },
    {
      id: 'iron-repair',
      name: {fa: 'تعمیر اتو و بخارشوی', en: 'Iron and steamer repair'},
      iconKey: 'iron-outline',
      synonyms: {
        fa: 'اتو بخار، اتو پرس، بخارشو، اتو داغ نمی‌شود، تفال، فیلیپس',
        en: 'steam iron, garment steamer, Philips',
      },
    },
    {
      id: 'hair-dryer-repair',
      name: {fa: 'تعمیر سشوار و ریش‌تراش', en: 'Hair dryer and shaver repair'},
      iconKey: 'hair-dryer',
      synonyms: {
        fa: 'اتو مو، ماشین اصلاح، اپیلاتور',
        en: 'straightener, trimmer, clipper',
      },
    },
    {
      id: 'fan-repair',
      name: {fa: 'نصب و تعمیر پنکه', en: 'Fan repair'},
      iconKey: 'ceiling-fan',
      synonyms: {
        fa: 'پنکه سقفی، پنکه ایستاده، دستگاه تصفیه هوا',
        en: 'ceiling fan, pedestal fan, air purifier',
      },
    },
    {
      id: 'water-dispenser-repair',
      name: {fa: 'تعمیر آبسردکن', en: 'Water dispenser repair'},
      iconKey: 'water-thermometer',
      synonyms: {
        fa: 'آب‌سردکن اداری، شیر آبسردکن',
        en: 'drinking fountain',
      },
    },
    {
      id: 'tv-repair',
      name: {fa: 'تعمیر تلویزیون', en: 'TV repair'},
      iconKey: 'television',
      synonyms: {
        fa: 'تلویزیون تصویر ندارد، بک‌لایت، صفحه تلویزیون، ال‌سی‌دی، تی‌وی، سونی، تلویزیون سامسونگ، تلویزیون ال‌جی',
        en: 'television, no picture, TV screen, backlight, Sony',
      },
    },
    {
      id: 'tv-mounting',
      name: {fa: 'نصب تلویزیون', en: 'TV mounting'},
      iconKey: 'television-classic',
      synonyms: {
        fa: 'نصب تلویزیون روی دیوار، براکت، پایه دیواری',
        en: 'TV wall mount, hang television, TV bracket, TV installation',
      },
    },
    {
      id: 'audio-repair',
      name: {fa: 'نصب و تعمیر سیستم صوتی', en: 'Audio system repair'},
      iconKey: 'speaker',
      synonyms: {
        fa: 'سینمای خانگی، اسپیکر، آمپلی‌فایر، ساندبار، بلندگو، رادیو',
        en: 'speaker, amplifier, home theatre, soundbar',
      },
    },
    {
      id: 'sewing-machine-repair',
      name: {fa: 'تعمیر چرخ خیاطی', en: 'Sewing machine repair'},
      iconKey: 'needle',
      synonyms: {
        fa: 'ژانومه، کاچیران، سردوز',
        en: 'overlocker, Janome',
      },
    },
    {
      id: 'treadmill-repair',
      name: {fa: 'تعمیر تردمیل و لوازم ورزشی', en: 'Treadmill and gym equipment repair'},
      iconKey: 'run',
      synonyms: {
        fa: 'دوچرخه ثابت، الپتیکال، صندلی ماساژ',
        en: 'exercise bike, elliptical, massage chair',
      },
    },
  ],
};
