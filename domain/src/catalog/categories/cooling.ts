import type {GroupDefinition} from './definition';

export const COOLING: GroupDefinition = {
  id: 'cooling',
  name: {fa: 'کولر', en: 'Coolers'},
  iconKey: 'snowflake',
  synonyms: `
    کولرساز، سرمایش، تهویه مطبوع، سرویس‌کار کولر
    cooling, HVAC`,
  skills: {
    'evaporative-cooler-service': {
      name: {fa: 'سرویس کولر آبی', en: 'Evaporative cooler service'},
      iconKey: 'fan',
      synonyms: `
        راه‌اندازی کولر برای تابستان، شستشوی کولر آبی، بوی کولر، روغن‌کاری کولر، کولر آبی
        راه انداختن کولر، آماده کردن کولر، سرویس کولر، سرویس فصلی و بهاره، شروع فصل گرما
        swamp cooler, water cooler maintenance, summer start-up, desert cooler, cooler service`,
    },
    'evaporative-cooler-repair': {
      name: {fa: 'تعمیر کولر آبی', en: 'Evaporative cooler repair'},
      iconKey: 'fan-alert',
      synonyms: `
        کولر خنک نمی‌کند، صدای کولر، تسمه کولر، یاتاقان، پمپ کولر، شناور کولر، نشتی کولر
        کلید کولر، باد گرم کولر، آبسال، سرریز آب کولر، جیرجیر کولر، لرزش کولر، باد کم کولر
        پروانه و پولی کولر، پوسیدگی کف کولر
        swamp cooler repair, cooler belt, cooler pump, noisy cooler, cooler leak
        cooler not cooling, cooler overflow`,
    },
    'evaporative-cooler-installation': {
      name: {fa: 'نصب کولر آبی', en: 'Evaporative cooler installation'},
      iconKey: 'fan-plus',
      synonyms: `
        جابه‌جایی کولر آبی، پایه کولر، کولر جدید، بردن کولر به پشت‌بام
        swamp cooler installation, cooler stand`,
    },
    'cooler-pad-replacement': {
      name: {fa: 'تعویض پوشال کولر', en: 'Cooler pad replacement'},
      iconKey: 'air-filter',
      synonyms: `
        پد سلولزی، پوشال کولر آبی
        cellulose pad, straw pad`,
    },
    'cooler-motor-repair': {
      name: {fa: 'تعمیر موتور کولر', en: 'Cooler motor repair'},
      iconKey: 'engine-outline',
      synonyms: `
        دینام کولر، موتور کولر سوخته، خازن کولر، کولر روشن نمی‌شود، دور تند کولر
        burnt cooler motor, cooler capacitor`,
    },
    'cooler-winterizing': {
      name: {fa: 'جمع‌آوری و سایبان کولر', en: 'Cooler winterizing and covers'},
      iconKey: 'snowflake-alert',
      synonyms: `
        کاور کولر، خواباندن کولر برای زمستان، روکش کولر
        cooler shade, winter cover`,
    },
    'duct-installation': {
      name: {fa: 'کانال‌سازی کولر', en: 'Air duct installation'},
      iconKey: 'air-purifier',
      synonyms: `
        کانال‌کشی، دریچه کولر، برزنت کولر، کانال‌ساز، کانال کولر
        ductwork, air vent, grille`,
    },
    'duct-cleaning': {
      name: {fa: 'نظافت کانال کولر', en: 'Air duct cleaning'},
      iconKey: 'weather-dust',
      synonyms: `
        خاک کانال کولر، غبارروبی کانال، خاک دریچه کولر
        dusty vents, vent cleaning`,
    },
    'split-ac-service': {
      name: {fa: 'سرویس کولر گازی', en: 'Split cooler service'},
      iconKey: 'hvac',
      synonyms: `
        سرویس اسپلیت، شستشوی اسپیلت، فیلتر کولر گازی، کولر گازی، اسپلیت، بوی اسپلیت
        AC service, air conditioner cleaning, air conditioning maintenance, AC, AC smell
        AC filter`,
    },
    'split-ac-repair': {
      name: {fa: 'تعمیر کولر گازی', en: 'Split cooler repair'},
      iconKey: 'snowflake-thermometer',
      synonyms: `
        تعمیر اسپلیت، اسپیلت خنک نمی‌کند، چکه آب اسپلیت، باد گرم کولر گازی، برد و کمپرسور اسپلیت
        اجنرال، گری، یخ زدن پنل اسپلیت، ریختن آب از کولر گازی، ارور اسپلیت، صدای کندانسور
        یونیت بیرونی، کنترل کولر گازی، اسپلیت ال‌جی و سامسونگ، هایسنس
        AC repair, air conditioner not cooling, AC leak, aircon blowing warm air, Gree
        AC not cold, AC hot air, AC remote, outdoor unit`,
    },
    'split-ac-installation': {
      name: {fa: 'نصب کولر گازی', en: 'Split cooler installation'},
      iconKey: 'hvac',
      synonyms: `
        نصب اسپلیت، جابه‌جایی اسپیلت، لوله‌کشی مسی، باز کردن و جمع کردن اسپلیت
        AC installation, air conditioner installation, copper piping, move split unit, relocate AC`,
    },
    'ac-gas-refill': {
      name: {fa: 'شارژ گاز کولر', en: 'AC gas refill'},
      iconKey: 'gas-cylinder',
      synonyms: `
        شارژ گاز اسپلیت، نشتی گاز کولر گازی، مبرد، گاز اسپلیت خالی، تزریق گاز
        refrigerant recharge, air conditioner regas, freon`,
    },
    'ducted-split-service': {
      name: {fa: 'نصب و تعمیر داکت اسپلیت', en: 'Ducted split service'},
      iconKey: 'hvac',
      synonyms: `
        اسپلیت کانالی، اسپلیت سقفی
        ducted AC, central air`,
    },
    'chiller-service': {
      name: {fa: 'سرویس چیلر و برج خنک‌کننده', en: 'Chiller service'},
      iconKey: 'snowflake',
      synonyms: `
        مینی‌چیلر، هواساز، سرمایش مرکزی
        cooling tower, air handler`,
    },
    'fan-coil-service': {
      name: {fa: 'سرویس فن‌کویل', en: 'Fan coil service'},
      iconKey: 'heat-pump',
      synonyms: `
        تعمیر فن‌کوئل، ترموستات فن‌کویل
        FCU, fan coil thermostat`,
    },
  },
};
