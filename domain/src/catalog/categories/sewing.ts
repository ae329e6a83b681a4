import type {GroupDefinition} from './definition';

export const SEWING: GroupDefinition = {
  id: 'sewing',
  name: {fa: 'خیاطی و ترمیم', en: 'Sewing and mending'},
  iconKey: 'tshirt-crew',
  synonyms: `
    خیاط، دوخت و دوز
    tailor, seamstress`,
  skills: {
    'clothing-alteration': {
      name: {fa: 'تعمیر و اصلاح لباس', en: 'Clothing alterations'},
      iconKey: 'tape-measure',
      synonyms: `
        کوتاه کردن شلوار، تنگ و گشاد کردن لباس، تعویض زیپ، زیپ کاپشن، پارگی لباس، قد شلوار و آستین
        دکمه لباس، سایز کردن مانتو
        hem trousers, zipper, mend clothes, shorten pants, take in a dress, jacket zip, jeans
        sleeves`,
    },
    dressmaking: {
      name: {fa: 'خیاطی زنانه', en: 'Dressmaking'},
      iconKey: 'hanger',
      synonyms: `
        دوخت مانتو، لباس مجلسی، مزون، لباس عروس، چادر، دوخت شومیز و دامن، دوخت لباس
        dressmaker, evening dress, manteau, blouse, skirt, gown`,
    },
    'mens-tailoring': {
      name: {fa: 'خیاطی مردانه', en: "Men's tailoring"},
      iconKey: 'tie',
      synonyms: `
        دوخت کت و شلوار، پیراهن‌دوزی
        suit, bespoke shirt`,
    },
    'curtain-sewing': {
      name: {fa: 'دوخت پرده', en: 'Curtain making'},
      iconKey: 'curtains-closed',
      synonyms: `
        پرده‌دوزی، کوتاه کردن پرده
        sew curtains, custom drapes`,
    },
    'slipcover-sewing': {
      name: {fa: 'دوخت کاور مبل', en: 'Slipcover making'},
      iconKey: 'sofa-single-outline',
      synonyms: `
        پیراهن مبل، روکش مبل، کوسن
        sofa cover, cushions`,
    },
    'quilt-making': {
      name: {fa: 'لحاف‌دوزی و تشک‌دوزی', en: 'Quilt and bedding making'},
      iconKey: 'bed-double',
      synonyms: `
        پنبه‌زنی، دوخت روتختی و ملحفه
        duvet, bed linen`,
    },
    'carpet-repair': {
      name: {fa: 'رفوگری فرش', en: 'Carpet repair'},
      iconKey: 'rug',
      synonyms: `
        رفو، ریشه فرش، شیرازه، پارگی و سوختگی فرش، تعمیر قالی، بیدخوردگی فرش دستباف
        rug restoration, torn carpet, fringe`,
    },
    'shoe-repair': {
      name: {fa: 'تعمیر کیف و کفش', en: 'Shoe and bag repair'},
      iconKey: 'shoe-formal',
      synonyms: `
        کفاش، کفاشی، تعمیر چمدان، پاشنه، کتانی، زیره کفش، واکس کفش، چکمه
        cobbler, suitcase, heel, sneakers, boots, sole`,
    },
  },
};
