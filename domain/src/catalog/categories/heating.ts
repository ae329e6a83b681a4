import type {GroupDefinition} from './definition';

export const HEATING: GroupDefinition = {
  id: 'heating',
  name: {fa: 'گرمایش', en: 'Heating'},
  iconKey: 'water-boiler',
  synonyms: {
    fa: 'تأسیسات حرارتی، سیستم گرمایشی',
    en: 'heating engineer, central heating',
  },
  skills: [
    {
      id: 'wall-water-heater-repair',
      name: {fa: 'تعمیر آبگرمکن دیواری', en: 'Wall water heater repair'},
      iconKey: 'water-boiler',
      synonyms: {
        fa: 'آبگرمکن، سرویس آبگرمکن بوتان، چکه آبگرمکن، آبگرمکن روشن نمی‌شود، شمعک آبگرمکن، آب گرم نمی‌شود، آب حمام سرد',
        en: 'water heater, tankless, no hot water, water heater leak, geyser, cold shower, abgarmkon',
      },
    },
    {
      id: 'water-heater-installation',
      name: {fa: 'نصب آبگرمکن', en: 'Water heater installation'},
      iconKey: 'wrench',
      synonyms: {
        fa: 'تعویض آبگرمکن، جابه‌جایی آبگرمکن',
        en: 'replace water heater',
      },
    },
    {
      id: 'water-heater-descaling',
      name: {fa: 'رسوب‌زدایی آبگرمکن', en: 'Water heater descaling'},
      iconKey: 'water-opacity',
      synonyms: {
        fa: 'جرم‌گیری آبگرمکن، اسیدشویی مبدل، فشار کم آب گرم',
        en: 'water heater limescale, weak hot water',
      },
    },
    {
      id: 'tank-water-heater-repair',
      name: {fa: 'تعمیر آبگرمکن ایستاده و برقی', en: 'Tank water heater repair'},
      iconKey: 'water-boiler-alert',
      synonyms: {
        fa: 'آبگرمکن مخزنی، آبگرمکن زمینی، المنت آبگرمکن',
        en: 'electric water heater, storage water heater',
      },
    },
    {
      id: 'combi-boiler-repair',
      name: {fa: 'تعمیر پکیج', en: 'Combi boiler repair'},
      iconKey: 'water-boiler-auto',
      synonyms: {
        fa: 'پکیج، ارور پکیج، افت فشار پکیج، چکه پکیج، پکیج روشن نمی‌شود، آب گرم پکیج، برد پکیج، ایران رادیاتور، بوتان',
        en: 'boiler, package boiler, boiler error, boiler pressure, boiler leak, pakij',
      },
    },
    {
      id: 'combi-boiler-service',
      name: {fa: 'سرویس و رسوب‌زدایی پکیج', en: 'Combi boiler service and descaling'},
      iconKey: 'wrench-clock',
      synonyms: {
        fa: 'سرویس سالانه پکیج، اسیدشویی پکیج، جرم‌گیری مبدل پکیج',
        en: 'annual boiler maintenance, heat exchanger',
      },
    },
    {
      id: 'combi-boiler-installation',
      name: {fa: 'نصب پکیج', en: 'Combi boiler installation'},
      iconKey: 'pipe-valve',
      synonyms: {
        fa: 'تعویض پکیج، راه‌اندازی پکیج دیواری',
        en: 'replace boiler, new boiler',
      },
    },
    {
      id: 'radiator-installation',
      name: {fa: 'نصب رادیاتور و شوفاژ', en: 'Radiator installation'},
      iconKey: 'radiator',
      synonyms: {
        fa: 'لوله‌کشی شوفاژ، اضافه کردن پره، حوله‌خشک‌کن',
        en: 'towel rail, add radiator',
      },
    },
    {
      id: 'radiator-repair',
      name: {fa: 'تعمیر و هواگیری شوفاژ', en: 'Radiator repair and bleeding'},
      iconKey: 'radiator-disabled',
      synonyms: {
        fa: 'شوفاژ گرم نمی‌شود، رادیاتور سرد، نشتی شوفاژ، شیر رادیاتور، شستشوی رادیاتور، شوفاژکار',
        en: 'cold radiator, bleed radiator, radiator leak, power flush',
      },
    },
    {
      id: 'boiler-room-service',
      name: {fa: 'سرویس موتورخانه', en: 'Boiler room service'},
      iconKey: 'gauge',
      synonyms: {
        fa: 'دیگ، مشعل، پمپ سیرکوله، منبع انبساط، شوفاژ مرکزی',
        en: 'plant room, burner, circulation pump, furnace',
      },
    },
    {
      id: 'gas-heater-repair',
      name: {fa: 'تعمیر و سرویس بخاری', en: 'Gas heater repair'},
      iconKey: 'fire',
      synonyms: {
        fa: 'بخاری گازی، خاموش شدن بخاری، ترموکوپل بخاری، شمعک بخاری، شعله زرد',
        en: 'space heater, pilot light, heater thermocouple',
      },
    },
    {
      id: 'gas-heater-installation',
      name: {fa: 'نصب بخاری', en: 'Gas heater installation'},
      iconKey: 'gas-burner',
      synonyms: {
        fa: 'شلنگ بخاری، وصل کردن بخاری گازی',
        en: 'connect heater',
      },
    },
    {
      id: 'electric-heater-repair',
      name: {fa: 'تعمیر بخاری برقی و هیتر', en: 'Electric heater repair'},
      iconKey: 'heating-coil',
      synonyms: {
        fa: 'شوفاژ برقی، کرسی برقی',
        en: 'oil heater, fan heater',
      },
    },
    {
      id: 'fireplace-service',
      name: {fa: 'نصب و تعمیر شومینه', en: 'Fireplace service'},
      iconKey: 'fireplace',
      synonyms: {
        fa: 'شومینه گازی، شومینه برقی، هیزمی',
        en: 'gas fire, hearth',
      },
    },
    {
      id: 'chimney-service',
      name: {fa: 'نصب و بازدید دودکش', en: 'Chimney and flue service'},
      iconKey: 'smoke',
      synonyms: {
        fa: 'گرفتگی دودکش، کلاهک، لوله بخاری، مونوکسید کربن',
        en: 'chimney sweep, blocked flue, carbon monoxide',
      },
    },
    {
      id: 'underfloor-heating',
      name: {fa: 'گرمایش از کف', en: 'Underfloor heating'},
      iconKey: 'heat-wave',
      synonyms: {
        fa: 'کلکتور، کف گرم',
        en: 'radiant floor, heated floor',
      },
    },
  ],
};
