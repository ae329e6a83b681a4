import type {GroupDefinition} from './definition';

export const APPLIANCES: GroupDefinition = {
  id: 'appliances',
  name: {fa: 'لوازم خانگی', en: 'Appliances'},
  iconKey: 'washing-machine',
  synonyms: `
    تعمیر لوازم خانگی، وسایل برقی آشپزخانه
    home appliance repair, white goods`,
  skills: {
    'refrigerator-repair': {
      name: {fa: 'تعمیر یخچال', en: 'Refrigerator repair'},
      iconKey: 'fridge',
      synonyms: `
        یخچال‌ساز، یخچال سرد و خنک نمی‌کند، برفک، صدای یخچال، شارژ گاز یخچال، موتور یخچال
        لاستیک در یخچال، نشتی یخچال، امرسان، هیمالیا، یخچال فریزر، جمع شدن آب زیر یخچال، بوق یخچال
        یخ زدن یخچال، ترموستات و برد یخچال، یخچال گرم، اتومات نکردن یخچال، الکترواستیل
        یخچال اسنوا و دوو
        fridge, fridge not cooling, fridge not cold, fridge leak, noisy fridge, compressor
        warm fridge, fridge door seal, food spoiling`,
    },
    'side-by-side-repair': {
      name: {fa: 'نصب و تعمیر ساید‌بای‌ساید', en: 'Side-by-side fridge service'},
      iconKey: 'fridge-variant',
      synonyms: `
        یخچال ساید، یخ‌ساز، فیلتر یخچال، آبریز، یخچال دوقلو، یخچال سامسونگ، یخچال ال‌جی
        آبسردکن یخچال، ارور ساید
        ice maker, fridge filter, Samsung refrigerator, LG refrigerator, American fridge`,
    },
    'freezer-repair': {
      name: {fa: 'تعمیر فریزر', en: 'Freezer repair'},
      iconKey: 'fridge-bottom',
      synonyms: `
        فریزر صندوقی، فریزر یخ نمی‌زند، برفک فریزر، آب شدن مواد فریزر
        chest freezer, not freezing, frost, defrosting`,
    },
    'commercial-fridge-repair': {
      name: {fa: 'تعمیر یخچال صنعتی', en: 'Commercial fridge repair'},
      iconKey: 'fridge-industrial',
      synonyms: `
        یخچال ویترینی مغازه، سردخانه، سردخونه
        display fridge, cold room`,
    },
    'washing-machine-repair': {
      name: {fa: 'تعمیر ماشین لباسشویی', en: 'Washing machine repair'},
      iconKey: 'washing-machine',
      synonyms: `
        لباسشویی، لباسشویی آب تخلیه نمی‌کند، لباسشویی نمی‌چرخد، لرزش و صدای لباسشویی
        نشتی لباسشویی، اسنوا، پاکشوما، ال‌جی، سامسونگ، بوش، دوو، رختشویی، لباسشویی خشک نمی‌کند
        قفل در لباسشویی، بلبرینگ، دیگ و تسمه لباسشویی، آبگیری، جاپودری، ارور لباسشویی
        لباس خیس می‌ماند
        washer, washer not spinning, washing machine leak, washer not draining, LG, Samsung, Bosch
        laundry machine, washer drum, washer door, shaking, spin cycle
        clothes stay wet`,
    },
    'washing-machine-installation': {
      name: {fa: 'نصب لباسشویی و ظرفشویی', en: 'Washer and dishwasher installation'},
      iconKey: 'wrench',
      synonyms: `
        نصب ماشین لباسشویی، نصب ماشین ظرفشویی، تراز کردن لباسشویی
        washing machine installation, connect dishwasher`,
    },
    'dishwasher-repair': {
      name: {fa: 'تعمیر ماشین ظرفشویی', en: 'Dishwasher repair'},
      iconKey: 'dishwasher',
      synonyms: `
        ظرفشویی، ارور ظرفشویی، ظرف‌ها تمیز نمی‌شود، ظرفشویی بوش، مجیک، لکه ظرف
        نشتی و تخلیه ماشین ظرفشویی
        dishwasher error, dishwasher not draining, dirty dishes, Bosch dishwasher`,
    },
    'dryer-repair': {
      name: {fa: 'تعمیر خشک‌کن و مینی‌واش', en: 'Dryer and mini washer repair'},
      iconKey: 'tumble-dryer',
      synonyms: `
        کهنه‌شور، خشک‌کن لباس
        tumble dryer, clothes dryer`,
    },
    'stove-repair': {
      name: {fa: 'تعمیر اجاق گاز', en: 'Gas stove repair'},
      iconKey: 'stove',
      synonyms: `
        فندک گاز، شعله اجاق، گاز رومیزی، گاز صفحه‌ای، ترموکوپل اجاق، گاز آشپزخانه، اخوان
        شیشه اجاق، گاز روشن نمی‌ماند، شعله گاز، ولوم گاز، سرشعله، جرقه‌زن، اسنوا
        cooker, hob, cooktop, stove burner, igniter, gas range, stove flame, stove knob`,
    },
    'stove-installation': {
      name: {fa: 'نصب اجاق گاز و فر', en: 'Stove and oven installation'},
      iconKey: 'gas-burner',
      synonyms: `
        نصب گاز رومیزی، نصب فر توکار، شلنگ گاز، نصب گاز صفحه‌ای
        hob installation, connect cooker`,
    },
    'oven-repair': {
      name: {fa: 'تعمیر فر و توستر', en: 'Oven and toaster repair'},
      iconKey: 'toaster-oven',
      synonyms: `
        فر برقی، فر توکار، آون توستر، المنت فر، فر گرم نمی‌شود، در فر، جوجه‌گردان
        built-in oven, oven not heating, grill, oven door`,
    },
    'microwave-repair': {
      name: {fa: 'تعمیر مایکروویو', en: 'Microwave repair'},
      iconKey: 'microwave',
      synonyms: `
        مایکروفر، ماکروفر، ماکروویو گرم نمی‌کند، سولاردام، سینی و دکمه مایکروفر، جرقه مایکروویو
        microwave not heating, magnetron, SolarDOM, turntable`,
    },
    'range-hood-service': {
      name: {fa: 'نصب و تعمیر هود', en: 'Range hood service'},
      iconKey: 'air-filter',
      synonyms: `
        هود آشپزخانه، مکش هود، موتور هود
        cooker hood, kitchen extractor`,
    },
    'vacuum-repair': {
      name: {fa: 'تعمیر جاروبرقی', en: 'Vacuum cleaner repair'},
      iconKey: 'vacuum',
      synonyms: `
        مکش جاروبرقی، موتور جارو، جارو شارژی، جارو رباتیک، پارس‌خزر، جارو نمی‌کشد، خرطومی جارو
        سیم‌جمع‌کن، جاروبرقی بوش و فیلیپس
        hoover, no suction, robot vacuum, vacuum hose, Dyson`,
    },
    'small-appliance-repair': {
      name: {fa: 'تعمیر لوازم برقی کوچک', en: 'Small appliance repair'},
      iconKey: 'toaster',
      synonyms: `
        لوازم خرد آشپزخانه، ساندویچ‌ساز، ترازو، وافل‌ساز
        sandwich maker, kitchen gadget, scale`,
    },
    'blender-repair': {
      name: {fa: 'تعمیر مخلوط‌کن و آبمیوه‌گیری', en: 'Blender and juicer repair'},
      iconKey: 'blender',
      synonyms: `
        غذاساز، همزن، خردکن، آسیاب، گوشت‌کوب برقی، مولینکس
        food processor, stand mixer, chopper`,
    },
    'meat-grinder-repair': {
      name: {fa: 'تعمیر چرخ گوشت', en: 'Meat grinder repair'},
      iconKey: 'food-steak',
      synonyms: `
        تیز کردن تیغ چرخ گوشت
        mincer`,
    },
    'coffee-maker-repair': {
      name: {fa: 'تعمیر قهوه‌ساز', en: 'Coffee maker repair'},
      iconKey: 'coffee-maker',
      synonyms: `
        اسپرسوساز، دستگاه قهوه، دلونگی، نسپرسو، فشار و پمپ اسپرسوساز، آسیاب قهوه
        espresso machine, coffee machine, DeLonghi, coffee grinder, Nespresso`,
    },
    'kettle-repair': {
      name: {fa: 'تعمیر چای‌ساز و سماور', en: 'Kettle and samovar repair'},
      iconKey: 'kettle',
      synonyms: `
        کتری برقی، سماور گازی، سماورسازی، چایی‌ساز، جوش نیاوردن کتری، المنت چای‌ساز
        tea maker, electric kettle`,
    },
    'rice-cooker-repair': {
      name: {fa: 'تعمیر پلوپز و سرخ‌کن', en: 'Rice cooker and fryer repair'},
      iconKey: 'pot-steam',
      synonyms: `
        زودپز، هواپز، آرام‌پز، ایرفرایر
        air fryer, pressure cooker, slow cooker`,
    },
    'iron-repair': {
      name: {fa: 'تعمیر اتو و بخارشوی', en: 'Iron and steamer repair'},
      iconKey: 'iron-outline',
      synonyms: `
        اتو بخار، اتو پرس، بخارشو، اتو داغ نمی‌شود، تفال، فیلیپس
        steam iron, garment steamer, Philips`,
    },
    'hair-dryer-repair': {
      name: {fa: 'تعمیر سشوار و ریش‌تراش', en: 'Hair dryer and shaver repair'},
      iconKey: 'hair-dryer',
      synonyms: `
        اتو مو، ماشین اصلاح، اپیلاتور
        straightener, trimmer, clipper`,
    },
    'fan-repair': {
      name: {fa: 'نصب و تعمیر پنکه', en: 'Fan repair'},
      iconKey: 'ceiling-fan',
      synonyms: `
        پنکه سقفی، پنکه ایستاده، دستگاه تصفیه هوا
        ceiling fan, pedestal fan, air purifier`,
    },
    'water-dispenser-repair': {
      name: {fa: 'تعمیر آبسردکن', en: 'Water dispenser repair'},
      iconKey: 'water-thermometer',
      synonyms: `
        آب‌سردکن اداری، شیر آبسردکن
        drinking fountain`,
    },
    'tv-repair': {
      name: {fa: 'تعمیر تلویزیون', en: 'TV repair'},
      iconKey: 'television',
      synonyms: `
        تلویزیون تصویر ندارد، بک‌لایت، صفحه تلویزیون، ال‌سی‌دی، تی‌وی، سونی، تلویزیون سامسونگ
        تلویزیون ال‌جی، تلویزیون، خط روی صفحه تلویزیون، صدای تلویزیون، ال‌ای‌دی
        پنل و برد تلویزیون، صفحه سیاه
        television, no picture, TV screen, backlight, Sony, TV, TV sound, black screen, LED TV`,
    },
    'tv-mounting': {
      name: {fa: 'نصب تلویزیون', en: 'TV mounting'},
      iconKey: 'television-classic',
      synonyms: `
        نصب تلویزیون روی دیوار، براکت، پایه دیواری
        TV wall mount, hang television, TV bracket, TV installation`,
    },
    'audio-repair': {
      name: {fa: 'نصب و تعمیر سیستم صوتی', en: 'Audio system repair'},
      iconKey: 'speaker',
      synonyms: `
        سینمای خانگی، اسپیکر، آمپلی‌فایر، ساندبار، بلندگو، رادیو، باند خانگی، ضبط صوت، خش‌خش صدا
        گرامافون، هدفون
        speaker, amplifier, home theatre, soundbar, stereo, hi-fi, headphones, record player`,
    },
    'sewing-machine-repair': {
      name: {fa: 'تعمیر چرخ خیاطی', en: 'Sewing machine repair'},
      iconKey: 'needle',
      synonyms: `
        ژانومه، کاچیران، سردوز، ماسوره، سوزن و نخ چرخ
        overlocker, Janome, bobbin`,
    },
    'treadmill-repair': {
      name: {fa: 'تعمیر تردمیل و لوازم ورزشی', en: 'Treadmill and gym equipment repair'},
      iconKey: 'run',
      synonyms: `
        دوچرخه ثابت، الپتیکال، صندلی ماساژ، تسمه و موتور تردمیل
        exercise bike, elliptical, massage chair, running machine`,
    },
  },
};
