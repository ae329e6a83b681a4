import type {GroupDefinition} from './definition';

export const VEHICLES: GroupDefinition = {
  id: 'vehicles',
  name: {fa: 'خودرو', en: 'Vehicles'},
  iconKey: 'car-wrench',
  synonyms: `
    ماشین، اتومبیل، خدمات خودرو در محل
    car, auto`,
  skills: {
    'mobile-mechanic': {
      name: {fa: 'مکانیک سیار', en: 'Mobile mechanic'},
      iconKey: 'car-wrench',
      synonyms: `
        تعمیر ماشین، مکانیکی خودرو، ماشین روشن نمی‌شود، جوش آوردن ماشین، تسمه تایم، کلاچ، گیربکس
        پراید، پژو، سمند، ریپ زدن، صدای موتور ماشین، دود اگزوز، روغن‌ریزی، تنظیم موتور
        شمع و انژکتور، واشر سرسیلندر، ۲۰۶، ۴۰۵، تیبا، دنا، کوییک، ساینا، ال‌نود
        car repair, engine, car will not start, overheating, clutch, car noise, stalling, gearbox
        exhaust, Peugeot, Pride`,
    },
    'roadside-assistance': {
      name: {fa: 'امداد خودرو و یدک‌کش', en: 'Towing and roadside assistance'},
      iconKey: 'tow-truck',
      synonyms: `
        خودروبر، بکسل، حمل ماشین، ماشین در راه مانده، خاموش شدن ماشین در اتوبان و جاده
        جرثقیل خودرو، سوخت‌رسانی
        tow truck, car breakdown, car broke down, stranded on highway`,
    },
    'car-battery': {
      name: {fa: 'تعویض باتری خودرو', en: 'Car battery replacement'},
      iconKey: 'car-battery',
      synonyms: `
        باتری به باتری، باطری ماشین خالی، باتری خوابیده، ماشین استارت نمی‌خورد
        jump start, dead battery`,
    },
    'auto-electrician': {
      name: {fa: 'برق خودرو و دیاگ', en: 'Auto electrics and diagnostics'},
      iconKey: 'car-cog',
      synonyms: `
        باتری‌ساز، برق ماشین، دینام و استارت، چراغ چک، ایسیو، چراغ ماشین، بوق ماشین، شیشه‌بالابر
        car electrician, check engine light, alternator, ECU, headlight, starter`,
    },
    'tire-service': {
      name: {fa: 'پنچرگیری و تعویض لاستیک', en: 'Tyre service'},
      iconKey: 'tire',
      synonyms: `
        آپاراتی سیار، لاستیک ماشین پنچر، تایر، زاپاس، بالانس چرخ، باد لاستیک، رینگ
        flat tire, puncture, wheel, spare wheel`,
    },
    'oil-change': {
      name: {fa: 'تعویض روغن در محل', en: 'Oil change'},
      iconKey: 'oil',
      synonyms: `
        روغن موتور ماشین، فیلتر روغن، سرویس دوره‌ای خودرو، ضدیخ
        engine oil, car service`,
    },
    'brake-service': {
      name: {fa: 'تعمیر ترمز و جلوبندی', en: 'Brake and suspension repair'},
      iconKey: 'car-brake-alert',
      synonyms: `
        تعویض لنت، کمک‌فنر، دیسک ترمز، فرمان، سیبک، طبق
        brake pads, shock absorber, steering`,
    },
    'car-wash': {
      name: {fa: 'کارواش در محل', en: 'Mobile car wash'},
      iconKey: 'car-wash',
      synonyms: `
        شستشوی ماشین، کارواش سیار، روشویی خودرو، ماشین کثیف
        car cleaning`,
    },
    'car-detailing': {
      name: {fa: 'صفرشویی و پولیش خودرو', en: 'Car detailing'},
      iconKey: 'car-seat',
      synonyms: `
        توشویی، سرامیک خودرو، واکس بدنه، شستشوی صندلی ماشین، تودوزی، موتورشویی، لکه صندلی ماشین
        car polish, ceramic coating, valeting, car interior, car seats`,
    },
    'dent-repair': {
      name: {fa: 'صافکاری و نقاشی خودرو', en: 'Dent and paint repair'},
      iconKey: 'car-door',
      synonyms: `
        صافکار، قری و فرورفتگی بدنه، خط و خش ماشین، رنگ ماشین، سپر، تصادف، گلگیر، کاپوت، در ماشین
        car scratch, bodywork, bumper, PDR, fender, accident`,
    },
    'car-glass': {
      name: {fa: 'شیشه خودرو', en: 'Car glass service'},
      iconKey: 'car-windshield',
      synonyms: `
        ترمیم ترک شیشه ماشین، شیشه دودی، شیشه جلو
        windscreen, windshield, car window tint`,
    },
    'car-locksmith': {
      name: {fa: 'کلید و ریموت خودرو', en: 'Car locksmith'},
      iconKey: 'car-key',
      synonyms: `
        سوئیچ جا مانده، باز کردن در ماشین، ساخت سوییچ، کلید ماشین
        car keys, locked out of car, key fob`,
    },
    'car-accessories': {
      name: {fa: 'نصب دزدگیر و ضبط خودرو', en: 'Car alarm and stereo installation'},
      iconKey: 'car-connected',
      synonyms: `
        دزدگیر ماشین، ردیاب، ضبط و باند ماشین، دوربین دنده عقب، مانیتور ماشین، سنسور پارک
        car audio, GPS tracker, dashcam, parking sensor`,
    },
    'car-ac-service': {
      name: {fa: 'تعمیر کولر و بخاری خودرو', en: 'Car AC service'},
      iconKey: 'car-defrost-front',
      synonyms: `
        کولر ماشین، بخاری ماشین، شارژ گاز کولر خودرو
        car air conditioning, car heater`,
    },
    'car-inspection': {
      name: {fa: 'کارشناسی خودرو', en: 'Used car inspection'},
      iconKey: 'car-search',
      synonyms: `
        تشخیص رنگ، کارشناس ماشین قبل از خرید
        pre-purchase inspection`,
    },
    'motorcycle-repair': {
      name: {fa: 'تعمیر موتورسیکلت', en: 'Motorcycle repair'},
      iconKey: 'motorbike',
      synonyms: `
        موتورساز، تعمیر موتور، هوندا، هندل، کاربراتور، زنجیر موتور، وسپا
        motorbike, scooter, Vespa, Honda`,
    },
    'bicycle-repair': {
      name: {fa: 'تعمیر دوچرخه', en: 'Bicycle repair'},
      iconKey: 'bike',
      synonyms: `
        دوچرخه‌ساز، پنچری دوچرخه، اسکوتر برقی، زنجیر و دنده دوچرخه
        bike, e-scooter, bike chain, gears`,
    },
  },
};
