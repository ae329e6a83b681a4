import type {GroupDefinition} from './definition';

export const SEWING: GroupDefinition = {
  id: 'sewing',
  name: {fa: 'خیاطی و ترمیم', en: 'Sewing and mending'},
  iconKey: 'tshirt-crew',
  synonyms: {
    fa: 'خیاط، دوخت و دوز',
    en: 'tailor, seamstress',
  },
  skills: [
    {
      id: 'clothing-alteration',
      name: {fa: 'تعمیر و اصلاح لباس', en: 'Clothing alterations'},
      iconKey: 'tape-measure',
      synonyms: {
        fa: 'کوتاه کردن شلوار، تنگ و گشاد کردن لباس، تعویض زیپ',
        en: 'hem trousers, zipper, mend clothes, shorten pants',
      },
    },
    {
      id: 'dressmaking',
      name: {fa: 'خیاطی زنانه', en: 'Dressmaking'},
      iconKey: 'hanger',
      synonyms: {
        fa: 'دوخت مانتو، لباس مجلسی، مزون، لباس عروس، چادر',
        en: 'dressmaker, evening dress, manteau',
      },
    },
    {
      id: 'mens-tailoring',
      name: {fa: 'خیاطی مردانه', en: "Men's tailoring"},
      iconKey: 'tie',
      synonyms: {
        fa: 'دوخت کت و شلوار، پیراهن‌دوزی',
        en: 'suit, bespoke shirt',
      },
    },
    {
      id: 'curtain-sewing',
      name: {fa: 'دوخت پرده', en: 'Curtain making'},
      iconKey: 'curtains-closed',
      synonyms: {
        fa: 'پرده‌دوزی، کوتاه کردن پرده',
        en: 'sew curtains, custom drapes',
      },
    },
    {
      id: 'slipcover-sewing',
      name: {fa: 'دوخت کاور مبل', en: 'Slipcover making'},
      iconKey: 'sofa-single-outline',
      synonyms: {
        fa: 'پیراهن مبل، روکش مبل، کوسن',
        en: 'sofa cover, cushions',
      },
    },
    {
      id: 'quilt-making',
      name: {fa: 'لحاف‌دوزی و تشک‌دوزی', en: 'Quilt and bedding making'},
      iconKey: 'bed-double',
      synonyms: {
        fa: 'پنبه‌زنی، دوخت روتختی و ملحفه',
        en: 'duvet, bed linen',
      },
    },
    {
      id: 'carpet-repair',
      name: {fa: 'رفوگری فرش', en: 'Carpet repair'},
      iconKey: 'rug',
      synonyms: {
        fa: 'رفو، ریشه فرش، شیرازه، پارگی و سوختگی فرش، تعمیر قالی',
        en: 'rug restoration, torn carpet, fringe',
      },
    },
    {
      id: 'shoe-repair',
      name: {fa: 'تعمیر کیف و کفش', en: 'Shoe and bag repair'},
      iconKey: 'shoe-formal',
      synonyms: {
        fa: 'کفاش، کفاشی، تعمیر چمدان، پاشنه',
        en: 'cobbler, suitcase, heel',
      },
    },
  ],
};
