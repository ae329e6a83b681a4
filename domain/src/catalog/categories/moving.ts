import type {GroupDefinition} from './definition';

export const MOVING: GroupDefinition = {
  id: 'moving',
  name: {fa: 'اسباب‌کشی و حمل بار', en: 'Moving'},
  iconKey: 'truck',
  synonyms: `
    باربری، حمل و نقل، اتوبار
    transport, haulage`,
  skills: {
    'house-moving': {
      name: {fa: 'اسباب‌کشی منزل', en: 'House moving'},
      iconKey: 'truck',
      synonyms: `
        اثاث‌کشی، حمل اثاثیه، جابه‌جایی خانه، خاور، کامیون باربری، حمل جهیزیه، ماشین اسباب‌کشی
        نقل مکان، تعویض خانه
        movers, removals, moving truck, move apartment, relocation, moving company`,
    },
    'office-moving': {
      name: {fa: 'جابه‌جایی شرکت و اداره', en: 'Office moving'},
      iconKey: 'office-building-marker',
      synonyms: `
        اسباب‌کشی اداری، اثاث‌کشی دفتر
        office relocation, business movers`,
    },
    'pickup-hire': {
      name: {fa: 'وانت‌بار', en: 'Pickup truck hire'},
      iconKey: 'car-pickup',
      synonyms: `
        وانت تلفنی، نیسان بار، حمل بار سبک، وانت، حمل مبل با وانت
        man with a van, small load`,
    },
    'moving-labor': {
      name: {fa: 'کارگر حمل بار', en: 'Moving labour'},
      iconKey: 'human-dolly',
      synonyms: `
        کارگر اسباب‌کشی، باربر، تخلیه و بارگیری، جابه‌جایی وسایل، بالا بردن بار
        porter, loading, unloading, carry furniture, load a truck`,
    },
    packing: {
      name: {fa: 'بسته‌بندی اثاثیه', en: 'Packing'},
      iconKey: 'package-variant-closed',
      synonyms: `
        بسته‌بندی وسایل، کارتن اسباب‌کشی، چیدن وسایل، سلفون و ضربه‌گیر، جمع کردن ظروف
        boxes, unpacking, packers, bubble wrap, wrap and box belongings`,
    },
    'heavy-item-moving': {
      name: {fa: 'حمل وسایل سنگین', en: 'Heavy item moving'},
      iconKey: 'dolly',
      synonyms: `
        حمل یخچال ساید، حمل پیانو، حمل گاوصندوق، جابه‌جایی تردمیل، جابه‌جایی یخچال و لباسشویی
        piano moving, move a safe, move a fridge, carry a piano`,
    },
    'intercity-moving': {
      name: {fa: 'باربری بین‌شهری', en: 'Intercity moving'},
      iconKey: 'truck-fast',
      synonyms: `
        حمل بار به شهرستان، اسباب‌کشی به شهر دیگر، بار به اصفهان، مشهد، شیراز، تبریز، رشت، اهواز
        قم، اثاثیه به شهرستان و استان دیگر
        long distance moving, freight, another city, Isfahan, Mashhad, Shiraz, Tabriz`,
    },
    'debris-removal': {
      name: {fa: 'حمل نخاله', en: 'Debris removal'},
      iconKey: 'dump-truck',
      synonyms: `
        نخاله ساختمانی، خاک‌برداری، بردن ضایعات
        rubble, construction waste, skip`,
    },
    'junk-removal': {
      name: {fa: 'تخلیه انباری و سمساری', en: 'Junk removal'},
      iconKey: 'delete-variant',
      synonyms: `
        سمسار، وسایل کهنه و دست دوم، وسایل اضافه، دور ریختن مبل کهنه، خرت و پرت
        house clearance, old furniture disposal, get rid of junk, rubbish, throw away`,
    },
    'crane-hire': {
      name: {fa: 'جرثقیل و بالابر اثاثیه', en: 'Crane and hoist hire'},
      iconKey: 'crane',
      synonyms: `
        اجاره جرثقیل، بالا کشیدن بار از پنجره، بالابر برای حمل مبل
        furniture hoist`,
    },
    courier: {
      name: {fa: 'پیک موتوری', en: 'Motorcycle courier'},
      iconKey: 'moped',
      synonyms: `
        ارسال بسته، ارسال مرسوله، فرستادن بسته و مدارک
        parcel delivery, messenger, send a package`,
    },
  },
};
