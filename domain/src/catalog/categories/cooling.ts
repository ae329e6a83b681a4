import type {GroupDefinition} from './definition';

export const COOLING: GroupDefinition = {
  id: 'cooling',
  name: {fa: 'کولر', en: 'Coolers'},
  iconKey: 'air-conditioner',
  synonyms: {
    fa: 'کولرساز، سرمایش، تهویه مطبوع، سرویس‌کار کولر',
    en: 'cooling, HVAC, kooler',
  },
  skills: [
    {
      id: 'evaporative-cooler-service',
      name: {fa: 'سرویس کولر آبی', en: 'Evaporative cooler service'},
      iconKey: 'fan',
      synonyms: {
        fa: 'راه‌اندازی کولر برای تابستان، شستشوی کولر آبی، بوی کولر، روغن‌کاری کولر',
        en: 'swamp cooler, water cooler maintenance, summer start-up',
      },
    },
    {
      id: 'evaporative-cooler-repair',
      name: {fa: 'تعمیر کولر آبی', en: 'Evaporative cooler repair'},
      iconKey: 'fan-alert',
      synonyms: {
        fa: 'کولر خنک نمی‌کند، صدای کولر، تسمه کولر، یاتاقان، پمپ کولر، شناور کولر، نشتی کولر، کلید کولر، باد گرم کولر، آبسال',
        en: 'swamp cooler repair, cooler belt, cooler pump, noisy cooler, cooler leak',
      },
    },
    {
      id: 'evaporative-cooler-installation',
      name: {fa: 'نصب کولر آبی', en: 'Evaporative cooler installation'},
      iconKey: 'fan-plus',
      synonyms: {
        fa: 'جابه‌جایی کولر آبی، پایه کولر',
        en: 'swamp cooler installation, cooler stand',
      },
    },
    {
      id: 'cooler-pad-replacement',
      name: {fa: 'تعویض پوشال کولر', en: 'Cooler pad replacement'},
      iconKey: 'air-filter',
      synonyms: {
        fa: 'پد سلولزی، پوشال کولر آبی',
        en: 'cellulose pad, straw pad',
      },
    },
    {
      id: 'cooler-motor-repair',
      name: {fa: 'تعمیر موتور کولر', en: 'Cooler motor repair'},
      iconKey: 'engine-outline',
      synonyms: {
        fa: 'دینام کولر، موتور کولر سوخته، خازن کولر، کولر روشن نمی‌شود',
        en: 'burnt cooler motor, cooler capacitor',
      },
    },
    {
      id: 'cooler-winterizing',
      name: {fa: 'جمع‌آوری و سایبان کولر', en: 'Cooler winterizing and covers'},
      iconKey: 'snowflake-alert',
      synonyms: {
        fa: 'کاور کولر، خواباندن کولر برای زمستان، روکش کولر',
        en: 'cooler shade, winter cover',
      },
    },
    {
      id: 'duct-installation',
      name: {fa: 'کانال‌سازی کولر', en: 'Air duct installation'},
      iconKey: 'air-purifier',
      synonyms: {
        fa: 'کانال‌کشی، دریچه کولر، برزنت کولر، کانال‌ساز',
        en: 'ductwork, air vent, grille',
      },
    },
    {
      id: 'duct-cleaning',
      name: {fa: 'نظافت کانال کولر', en: 'Air duct cleaning'},
      iconKey: 'weather-dust',
      synonyms: {
        fa: 'خاک کانال کولر، غبارروبی کانال',
        en: 'dusty vents, vent cleaning',
      },
    },
    {
      id: 'split-ac-service',
      name: {fa: 'سرویس کولر گازی', en: 'Split cooler service'},
      iconKey: 'air-conditioner',
      synonyms: {
        fa: 'سرویس اسپلیت، شستشوی اسپیلت، فیلتر کولر گازی',
        en: 'AC service, air conditioner cleaning, air conditioning maintenance',
      },
    },
    {
      id: 'split-ac-repair',
      name: {fa: 'تعمیر کولر گازی', en: 'Split cooler repair'},
      iconKey: 'snowflake-thermometer',
      synonyms: {
        fa: 'تعمیر اسپلیت، اسپیلت خنک نمی‌کند، چکه آب اسپلیت، باد گرم کولر گازی، برد و کمپرسور اسپلیت، اجنرال، گری',
        en: 'AC repair, air conditioner not cooling, AC leak, aircon blowing warm air, Gree',
      },
    },
    {
      id: 'split-ac-installation',
      name: {fa: 'نصب کولر گازی', en: 'Split cooler installation'},
      iconKey: 'air-conditioner',
      synonyms: {
        fa: 'نصب اسپلیت، جابه‌جایی اسپیلت، لوله‌کشی مسی',
        en: 'AC installation, air conditioner installation, copper piping',
      },
    },
    {
      id: 'ac-gas-refill',
      name: {fa: 'شارژ گاز کولر', en: 'AC gas refill'},
      iconKey: 'gas-cylinder',
      synonyms: {
        fa: 'شارژ گاز اسپلیت، نشتی گاز کولر گازی، مبرد',
        en: 'refrigerant recharge, air conditioner regas, freon',
      },
    },
    {
      id: 'ducted-split-service',
      name: {fa: 'نصب و تعمیر داکت اسپلیت', en: 'Ducted split service'},
      iconKey: 'hvac',
      synonyms: {
        fa: 'اسپلیت کانالی، اسپلیت سقفی',
        en: 'ducted AC, central air',
      },
    },
    {
      id: 'chiller-service',
      name: {fa: 'سرویس چیلر و برج خنک‌کننده', en: 'Chiller service'},
      iconKey: 'snowflake',
      synonyms: {
        fa: 'مینی‌چیلر، هواساز، سرمایش مرکزی',
        en: 'cooling tower, air handler',
      },
    },
    {
      id: 'fan-coil-service',
      name: {fa: 'سرویس فن‌کویل', en: 'Fan coil service'},
      iconKey: 'heat-pump',
      synonyms: {
        fa: 'تعمیر فن‌کوئل، ترموستات فن‌کویل',
        en: 'FCU, fan coil thermostat',
      },
    },
  ],
};
