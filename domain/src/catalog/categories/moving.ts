import type {GroupDefinition} from './definition';

export const MOVING: GroupDefinition = {
  id: 'moving',
  name: {fa: 'اسباب‌کشی و حمل بار', en: 'Moving'},
  iconKey: 'truck',
  synonyms: {
    fa: 'باربری، حمل و نقل، اتوبار',
    en: 'transport, haulage',
  },
  skills: [
    {
      id: 'house-moving',
      name: {fa: 'اسباب‌کشی منزل', en: 'House moving'},
      iconKey: 'truck',
      synonyms: {
        fa: 'اثاث‌کشی، حمل اثاثیه، جابه‌جایی خانه، خاور، کامیون باربری',
        en: 'movers, removals, moving truck, move apartment, relocation, asbabkeshi',
      },
    },
    {
      id: 'office-moving',
      name: {fa: 'جابه‌جایی شرکت و اداره', en: 'Office moving'},
      iconKey: 'office-building-marker',
      synonyms: {
        fa: 'اسباب‌کشی اداری، اثاث‌کشی دفتر',
        en: 'office relocation, business movers',
      },
    },
    {
      id: 'pickup-hire',
      name: {fa: 'وانت‌بار', en: 'Pickup truck hire'},
      iconKey: 'car-pickup',
      synonyms: {
        fa: 'وانت تلفنی، نیسان بار، حمل بار سبک',
        en: 'man with a van, small load',
      },
    },
    {
      id: 'moving-labor',
      name: {fa: 'کارگر حمل بار', en: 'Moving labour'},
      iconKey: 'human-dolly',
      synonyms: {
        fa: 'کارگر اسباب‌کشی، باربر، تخلیه و بارگیری، جابه‌جایی وسایل، بالا بردن بار',
        en: 'porter, loading, unloading, carry furniture',
      },
    },
    {
      id: 'packing',
      name: {fa: 'بسته‌بندی اثاثیه', en: 'Packing'},
      iconKey: 'package-variant-closed',
      synonyms: {
        fa: 'بسته‌بندی وسایل، کارتن اسباب‌کشی، چیدن وسایل',
        en: 'boxes, unpacking, packers',
      },
    },
    {
      id: 'heavy-item-moving',
      name: {fa: 'حمل وسایل سنگین', en: 'Heavy item moving'},
      iconKey: 'dolly',
      synonyms: {
        fa: 'حمل یخچال ساید، حمل پیانو، حمل گاوصندوق، جابه‌جایی تردمیل',
        en: 'piano moving, move a safe, move a fridge',
      },
    },
    {
      id: 'intercity-moving',
      name: {fa: 'باربری بین‌شهری', en: 'Intercity moving'},
      iconKey: 'truck-fast',
      synonyms: {
        fa: 'حمل بار به شهرستان، اسباب‌کشی به شهر دیگر',
        en: 'long distance moving, freight, another city',
      },
    },
    {
      id: 'debris-removal',
      name: {fa: 'حمل نخاله', en: 'Debris removal'},
      iconKey: 'dump-truck',
      synonyms: {
        fa: 'نخاله ساختمانی، خاک‌برداری، بردن ضایعات',
        en: 'rubble, construction waste, skip',
      },
    },
    {
      id: 'junk-removal',
      name: {fa: 'تخلیه انباری و سمساری', en: 'Junk removal'},
      iconKey: 'delete-variant',
      synonyms: {
        fa: 'سمسار، وسایل کهنه و دست دوم، وسایل اضافه',
        en: 'house clearance, old furniture disposal',
      },
    },
    {
      id: 'crane-hire',
      name: {fa: 'جرثقیل و بالابر اثاثیه', en: 'Crane and hoist hire'},
      iconKey: 'crane',
      synonyms: {
        fa: 'اجاره جرثقیل، بالا کشیدن بار از پنجره',
        en: 'furniture hoist',
      },
    },
    {
      id: 'courier',
      name: {fa: 'پیک موتوری', en: 'Motorcycle courier'},
      iconKey: 'moped',
      synonyms: {
        fa: 'ارسال بسته، ارسال مرسوله',
        en: 'parcel delivery, messenger',
      },
    },
  ],
};
