import type {GroupDefinition} from './definition';

export const VEHICLES: GroupDefinition = {
  id: 'vehicles',
  name: {fa: 'خودرو', en: 'Vehicles'},
  iconKey: 'car-wrench',
  synonyms: {
    fa: 'ماشین، اتومبیل، خدمات خودرو در محل',
    en: 'car, auto',
  },
  skills: [
    {
      id: 'mobile-mechanic',
      name: {fa: 'مکانیک سیار', en: 'Mobile mechanic'},
      iconKey: 'car-wrench',
      synonyms: {
        fa: 'تعمیر ماشین، مکانیکی خودرو، ماشین روشن نمی‌شود، جوش آوردن ماشین، تسمه تایم، کلاچ، گیربکس، پراید، پژو، سمند',
        en: 'car repair, engine, car will not start, overheating, clutch',
      },
    },
    {
      id: 'roadside-assistance',
      name: {fa: 'امداد خودرو و یدک‌کش', en: 'Towing and roadside assistance'},
      iconKey: 'tow-truck',
      synonyms: {
        fa: 'خودروبر، بکسل، حمل ماشین، ماشین در راه مانده',
        en: 'tow truck, car breakdown, car broke down',
      },
    },
    {
      id: 'car-battery',
      name: {fa: 'تعویض باتری خودرو', en: 'Car battery replacement'},
      iconKey: 'car-battery',
      synonyms: {
        fa: 'باتری به باتری، باطری ماشین خالی، باتری خوابیده',
        en: 'jump start, dead battery',
      },
    },
    {
      id: 'auto-electrician',
      name: {fa: 'برق خودرو و دیاگ', en: 'Auto electrics and diagnostics'},
      iconKey: 'car-cog',
      synonyms: {
        fa: 'باتری‌ساز، برق ماشین، دینام و استارت، چراغ چک، ایسیو',
        en: 'car electrician, check engine light, alternator, ECU',
      },
    },
    {
      id: 'tire-service',
      name: {fa: 'پنچرگیری و تعویض لاستیک', en: 'Tyre service'},
      iconKey: 'tire',
      synonyms: {
        fa: 'آپاراتی سیار، لاستیک ماشین پنچر، تایر، زاپاس',
        en: 'flat tire, puncture, wheel',
      },
    },
    {
      id: 'oil-change',
      name: {fa: 'تعویض روغن در محل', en: 'Oil change'},
      iconKey: 'oil',
      synonyms: {
        fa: 'روغن موتور ماشین، فیلتر روغن، سرویس دوره‌ای خودرو، ضدیخ',
        en: 'engine oil, car service',
      },
    },
    {
      id: 'brake-service',
      name: {fa: 'تعمیر ترمز و جلوبندی', en: 'Brake and suspension repair'},
      iconKey: 'car-brake-alert',
      synonyms: {
        fa: 'تعویض لنت، کمک‌فنر، دیسک ترمز',
        en: 'brake pads, shock absorber',
      },
    },
    {
      id: 'car-wash',
      name: {fa: 'کارواش در محل', en: 'Mobile car wash'},
      iconKey: 'car-wash',
      synonyms: {
        fa: 'شستشوی ماشین، کارواش سیار، روشویی خودرو',
        en: 'car cleaning',
      },
    },
    {
      id: 'car-detailing',
      name: {fa: 'صفرشویی و پولیش خودرو', en: 'Car detailing'},
      iconKey: 'car-seat',
      synonyms: {
        fa: 'توشویی، سرامیک خودرو، واکس بدنه، شستشوی صندلی ماشین',
        en: 'car polish, ceramic coating, valeting',
      },
    },
    {
      id: 'dent-repair',
      name: {fa: 'صافکاری و نقاشی خودرو', en: 'Dent and paint repair'},
      iconKey: 'car-door',
      synonyms: {
        fa: 'صافکار، قری و فرورفتگی بدنه، خط و خش ماشین، رنگ ماشین، سپر، تصادف',
        en: 'car scratch, bodywork, bumper, PDR',
      },
    },
    {
      id: 'car-glass',
      name: {fa: 'شیشه خودرو', en: 'Car glass service'},
      iconKey: 'car-windshield',
      synonyms: {
        fa: 'ترمیم ترک شیشه ماشین، شیشه دودی، شیشه جلو',
        en: 'windscreen, windshield, car window tint',
      },
    },
    {
      id: 'car-locksmith',
      name: {fa: 'کلید و ریموت خودرو', en: 'Car locksmith'},
      iconKey: 'car-key',
      synonyms: {
        fa: 'سوئیچ جا مانده، باز کردن در ماشین، ساخت سوییچ، کلید ماشین',
        en: 'car keys, locked out of car, key fob',
      },
    },
    {
      id: 'car-accessories',
      name: {fa: 'نصب دزدگیر و ضبط خودرو', en: 'Car alarm and stereo installation'},
      iconKey: 'car-connected',
      synonyms: {
        fa: 'دزدگیر ماشین، ردیاب، ضبط و باند ماشین، دوربین دنده عقب',
        en: 'car audio, GPS tracker, dashcam',
      },
    },
    {
      id: 'car-ac-service',
      name: {fa: 'تعمیر کولر و بخاری خودرو', en: 'Car AC service'},
      iconKey: 'car-defrost-front',
      synonyms: {
        fa: 'کولر ماشین، بخاری ماشین',
        en: 'car air conditioning, car heater',
      },
    },
    {
      id: 'car-inspection',
      name: {fa: 'کارشناسی خودرو', en: 'Used car inspection'},
      iconKey: 'car-search',
      synonyms: {
        fa: 'تشخیص رنگ، کارشناس ماشین قبل از خرید',
        en: 'pre-purchase inspection',
      },
    },
    {
      id: 'motorcycle-repair',
      name: {fa: 'تعمیر موتورسیکلت', en: 'Motorcycle repair'},
      iconKey: 'motorbike',
      synonyms: {
        fa: 'موتورساز، تعمیر موتور، هوندا',
        en: 'motorbike, scooter',
      },
    },
    {
      id: 'bicycle-repair',
      name: {fa: 'تعمیر دوچرخه', en: 'Bicycle repair'},
      iconKey: 'bike',
      synonyms: {
        fa: 'دوچرخه‌ساز، پنچری دوچرخه، اسکوتر برقی',
        en: 'bike, e-scooter',
      },
    },
  ],
};
