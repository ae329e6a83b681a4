import type {GroupDefinition} from './definition';

export const HEATING: GroupDefinition = {
  id: 'heating',
  name: {fa: 'گرمایش', en: 'Heating'},
  iconKey: 'water-boiler',
  synonyms: `
    تأسیسات حرارتی، سیستم گرمایشی، خانه سرد است، خانه گرم نمی‌شود
    heating engineer, central heating, cold house`,
  skills: {
    'wall-water-heater-repair': {
      name: {fa: 'تعمیر آبگرمکن دیواری', en: 'Wall water heater repair'},
      iconKey: 'water-boiler',
      synonyms: `
        آبگرمکن، سرویس آبگرمکن بوتان، چکه آبگرمکن، آبگرمکن روشن نمی‌شود، شمعک آبگرمکن
        آب گرم نمی‌شود، آب حمام سرد، سرد و گرم شدن آب، جرقه و فندک آبگرمکن، دیافراگم، شعله آبگرمکن
        خاموش شدن آبگرمکن
        water heater, tankless, no hot water, water heater leak, geyser, cold shower
        water heater pilot, lukewarm water`,
    },
    'water-heater-installation': {
      name: {fa: 'نصب آبگرمکن', en: 'Water heater installation'},
      iconKey: 'wrench',
      synonyms: `
        تعویض آبگرمکن، جابه‌جایی آبگرمکن
        replace water heater`,
    },
    'water-heater-descaling': {
      name: {fa: 'رسوب‌زدایی آبگرمکن', en: 'Water heater descaling'},
      iconKey: 'water-opacity',
      synonyms: `
        جرم‌گیری آبگرمکن، اسیدشویی مبدل، فشار کم آب گرم، رسوب و جرم آبگرمکن، گرفتگی آبگرمکن
        water heater limescale, weak hot water`,
    },
    'tank-water-heater-repair': {
      name: {fa: 'تعمیر آبگرمکن ایستاده و برقی', en: 'Tank water heater repair'},
      iconKey: 'water-boiler-alert',
      synonyms: `
        آبگرمکن مخزنی، آبگرمکن زمینی، المنت آبگرمکن
        electric water heater, storage water heater`,
    },
    'combi-boiler-repair': {
      name: {fa: 'تعمیر پکیج', en: 'Combi boiler repair'},
      iconKey: 'water-boiler-auto',
      synonyms: `
        پکیج، ارور پکیج، افت فشار پکیج، چکه پکیج، پکیج روشن نمی‌شود، آب گرم پکیج، برد پکیج
        ایران رادیاتور، بوتان، بار پکیج، صدای پکیج، پمپ و فن پکیج، لورچ، ایساتیس، تاچی
        boiler, package boiler, boiler error, boiler pressure, boiler leak, boiler noise
        Butane`,
    },
    'combi-boiler-service': {
      name: {fa: 'سرویس و رسوب‌زدایی پکیج', en: 'Combi boiler service and descaling'},
      iconKey: 'wrench-clock',
      synonyms: `
        سرویس سالانه پکیج، اسیدشویی پکیج، جرم‌گیری مبدل پکیج، سرویس پکیج، رسوب پکیج
        annual boiler maintenance, heat exchanger`,
    },
    'combi-boiler-installation': {
      name: {fa: 'نصب پکیج', en: 'Combi boiler installation'},
      iconKey: 'pipe-valve',
      synonyms: `
        تعویض پکیج، راه‌اندازی پکیج دیواری
        replace boiler, new boiler`,
    },
    'radiator-installation': {
      name: {fa: 'نصب رادیاتور و شوفاژ', en: 'Radiator installation'},
      iconKey: 'radiator',
      synonyms: `
        لوله‌کشی شوفاژ، اضافه کردن پره، حوله‌خشک‌کن، رادیاتور پنلی، جابه‌جایی شوفاژ
        towel rail, add radiator`,
    },
    'radiator-repair': {
      name: {fa: 'تعمیر و هواگیری شوفاژ', en: 'Radiator repair and bleeding'},
      iconKey: 'radiator-disabled',
      synonyms: `
        شوفاژ گرم نمی‌شود، رادیاتور سرد، نشتی شوفاژ، شیر رادیاتور، شستشوی رادیاتور، شوفاژکار
        شوفاژ، هوا گرفتن شوفاژ، صدای شوفاژ، سوراخ رادیاتور
        cold radiator, bleed radiator, radiator leak, power flush, radiator not warm, gurgling`,
    },
    'boiler-room-service': {
      name: {fa: 'سرویس موتورخانه', en: 'Boiler room service'},
      iconKey: 'gauge',
      synonyms: `
        دیگ، مشعل، پمپ سیرکوله، منبع انبساط، شوفاژ مرکزی، منبع دوجداره و کویلی، آب گرم ساختمان
        plant room, burner, circulation pump, furnace`,
    },
    'gas-heater-repair': {
      name: {fa: 'تعمیر و سرویس بخاری', en: 'Gas heater repair'},
      iconKey: 'fire',
      synonyms: `
        بخاری گازی، خاموش شدن بخاری، ترموکوپل بخاری، شمعک بخاری، شعله زرد، بخاری، بو و دود بخاری
        فندک بخاری، نیک‌کالا
        space heater, pilot light, heater thermocouple, heater, heater will not light`,
    },
    'gas-heater-installation': {
      name: {fa: 'نصب بخاری', en: 'Gas heater installation'},
      iconKey: 'gas-burner',
      synonyms: `
        شلنگ بخاری، وصل کردن بخاری گازی، جمع کردن بخاری
        connect heater`,
    },
    'electric-heater-repair': {
      name: {fa: 'تعمیر بخاری برقی و هیتر', en: 'Electric heater repair'},
      iconKey: 'heating-coil',
      synonyms: `
        شوفاژ برقی، کرسی برقی
        oil heater, fan heater`,
    },
    'fireplace-service': {
      name: {fa: 'نصب و تعمیر شومینه', en: 'Fireplace service'},
      iconKey: 'fireplace',
      synonyms: `
        شومینه گازی، شومینه برقی، هیزمی
        gas fire, hearth`,
    },
    'chimney-service': {
      name: {fa: 'نصب و بازدید دودکش', en: 'Chimney and flue service'},
      iconKey: 'fireplace',
      synonyms: `
        گرفتگی دودکش، کلاهک، لوله بخاری، مونوکسید کربن، مکش دودکش، پس زدن دود
        chimney sweep, blocked flue, carbon monoxide, flue pipe`,
    },
    'underfloor-heating': {
      name: {fa: 'گرمایش از کف', en: 'Underfloor heating'},
      iconKey: 'heat-wave',
      synonyms: `
        کلکتور، کف گرم
        radiant floor, heated floor`,
    },
  },
};
