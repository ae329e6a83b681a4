import type {GroupDefinition} from './definition';

export const GARDENING: GroupDefinition = {
  id: 'gardening',
  name: {fa: 'باغبانی', en: 'Gardening'},
  iconKey: 'sprout',
  synonyms: {
    fa: 'باغبان، فضای سبز، گل و گیاه',
    en: 'gardener, garden, baghbani',
  },
  skills: [
    {
      id: 'garden-maintenance',
      name: {fa: 'رسیدگی به باغچه', en: 'Garden maintenance'},
      iconKey: 'shovel',
      synonyms: {
        fa: 'بیل زدن باغچه، وجین علف هرز، نگهداری باغ، باغچه حیاط',
        en: 'weeding, weeds, yard work',
      },
    },
    {
      id: 'tree-pruning',
      name: {fa: 'هرس درخت', en: 'Tree pruning'},
      iconKey: 'content-cut',
      synonyms: {
        fa: 'کوتاه کردن شاخه، هرس شمشاد، هرس مو و انگور',
        en: 'trim trees, hedge trimming, branches',
      },
    },
    {
      id: 'tree-removal',
      name: {fa: 'قطع و جابه‌جایی درخت', en: 'Tree removal'},
      iconKey: 'axe',
      synonyms: {
        fa: 'بریدن درخت خشک، درآوردن ریشه',
        en: 'cut down tree, felling, stump',
      },
    },
    {
      id: 'planting',
      name: {fa: 'گل‌کاری و کاشت نهال', en: 'Flower and tree planting'},
      iconKey: 'flower',
      synonyms: {
        fa: 'کاشتن گل، کاشت درخت، بنفشه، سبزی‌کاری',
        en: 'plant flowers, sapling, flower bed',
      },
    },
    {
      id: 'lawn-care',
      name: {fa: 'کاشت و نگهداری چمن', en: 'Lawn care'},
      iconKey: 'grass',
      synonyms: {
        fa: 'چمن‌زنی، چمن‌کاری، کوتاه کردن چمن',
        en: 'mow lawn, grass cutting, sod',
      },
    },
    {
      id: 'artificial-grass',
      name: {fa: 'نصب چمن مصنوعی', en: 'Artificial grass'},
      iconKey: 'texture-box',
      synonyms: {
        fa: 'فنس چمنی، چمن تراس',
        en: 'fake grass, synthetic turf',
      },
    },
    {
      id: 'landscaping',
      name: {fa: 'طراحی فضای سبز و محوطه‌سازی', en: 'Landscaping'},
      iconKey: 'pine-tree',
      synonyms: {
        fa: 'طراحی حیاط، طراحی باغ ویلا، آبنما',
        en: 'garden design, fountain, landscape',
      },
    },
    {
      id: 'irrigation',
      name: {fa: 'آبیاری قطره‌ای و خودکار', en: 'Irrigation systems'},
      iconKey: 'sprinkler-variant',
      synonyms: {
        fa: 'آبپاش، تایمر آبیاری، آبیاری بارانی',
        en: 'drip irrigation, sprinkler, automatic watering',
      },
    },
    {
      id: 'plant-pest-treatment',
      name: {fa: 'سم‌پاشی درخت و گیاه', en: 'Plant pest treatment'},
      iconKey: 'ladybug',
      synonyms: {
        fa: 'آفت درخت، شته، شپشک، قارچ گیاه، سم‌پاشی باغچه، گیاه‌پزشک',
        en: 'aphids, tree spraying, plant disease',
      },
    },
    {
      id: 'houseplant-care',
      name: {fa: 'رسیدگی به گیاهان آپارتمانی', en: 'Houseplant care'},
      iconKey: 'flower-tulip',
      synonyms: {
        fa: 'تعویض گلدان، خاک گلدان، زرد شدن برگ، گل پژمرده',
        en: 'repotting, indoor plants, yellow leaves',
      },
    },
    {
      id: 'fertilizing',
      name: {fa: 'کوددهی و اصلاح خاک', en: 'Fertilizing and soil care'},
      iconKey: 'seed',
      synonyms: {
        fa: 'کود باغچه، تعویض خاک باغچه',
        en: 'compost, fertilizer, topsoil',
      },
    },
    {
      id: 'roof-garden',
      name: {fa: 'روف‌گاردن و دیوار سبز', en: 'Roof gardens and green walls'},
      iconKey: 'flower-outline',
      synonyms: {
        fa: 'بام سبز، تراس سبز، فلاورباکس',
        en: 'balcony garden, vertical garden',
      },
    },
    {
      id: 'tree-grafting',
      name: {fa: 'پیوند درخت', en: 'Tree grafting'},
      iconKey: 'tree',
      synonyms: {
        fa: 'پیوند زدن درخت میوه، قلمه',
        en: 'fruit tree graft',
      },
    },
    {
      id: 'pool-maintenance',
      name: {fa: 'سرویس و نگهداری استخر', en: 'Pool maintenance'},
      iconKey: 'pool',
      synonyms: {
        fa: 'نظافت استخر، تصفیه استخر، کلرزنی، حوض',
        en: 'swimming pool cleaning, pool filter',
      },
    },
    {
      id: 'gazebo-building',
      name: {fa: 'ساخت آلاچیق و گلخانه', en: 'Gazebos and greenhouses'},
      iconKey: 'greenhouse',
      synonyms: {
        fa: 'پرگولا، باربیکیو، ترموود',
        en: 'pergola, barbecue, decking',
      },
    },
  ],
};
