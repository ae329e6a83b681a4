import type {GroupDefinition} from './definition';

export const GARDENING: GroupDefinition = {
  id: 'gardening',
  name: {fa: 'باغبانی', en: 'Gardening'},
  iconKey: 'sprout',
  synonyms: `
    باغبان، فضای سبز، گل و گیاه
    gardener, garden`,
  skills: {
    'garden-maintenance': {
      name: {fa: 'رسیدگی به باغچه', en: 'Garden maintenance'},
      iconKey: 'shovel',
      synonyms: `
        بیل زدن باغچه، وجین علف هرز، نگهداری باغ، باغچه حیاط، باغچه، علف حیاط، جمع کردن برگ
        weeding, weeds, yard work, overgrown backyard, rake leaves, weed flower beds`,
    },
    'tree-pruning': {
      name: {fa: 'هرس درخت', en: 'Tree pruning'},
      iconKey: 'content-cut',
      synonyms: `
        کوتاه کردن شاخه، هرس شمشاد، هرس مو و انگور
        trim trees, hedge trimming, branches`,
    },
    'tree-removal': {
      name: {fa: 'قطع و جابه‌جایی درخت', en: 'Tree removal'},
      iconKey: 'axe',
      synonyms: `
        بریدن درخت خشک، درآوردن ریشه، اره کردن درخت، درخت افتاده، کنده درخت، کاج و چنار
        انداختن درخت، ریشه‌کنی
        cut down tree, felling, stump, dead tree, fallen tree`,
    },
    planting: {
      name: {fa: 'گل‌کاری و کاشت نهال', en: 'Flower and tree planting'},
      iconKey: 'flower',
      synonyms: `
        کاشتن گل، کاشت درخت، بنفشه، سبزی‌کاری، بوته و پیچک، گل فصلی، رز و یاس، بذر
        plant flowers, sapling, flower bed, shrubs, roses, seeds, vegetables`,
    },
    'lawn-care': {
      name: {fa: 'کاشت و نگهداری چمن', en: 'Lawn care'},
      iconKey: 'grass',
      synonyms: `
        چمن‌زنی، چمن‌کاری، کوتاه کردن چمن، زردی چمن، چمن رول
        mow lawn, grass cutting, sod`,
    },
    'artificial-grass': {
      name: {fa: 'نصب چمن مصنوعی', en: 'Artificial grass'},
      iconKey: 'texture-box',
      synonyms: `
        فنس چمنی، چمن تراس
        fake grass, synthetic turf, astroturf`,
    },
    landscaping: {
      name: {fa: 'طراحی فضای سبز و محوطه‌سازی', en: 'Landscaping'},
      iconKey: 'pine-tree',
      synonyms: `
        طراحی حیاط، طراحی باغ ویلا، آبنما، باغچه‌سازی، برکه
        garden design, fountain, landscape, patio, pond`,
    },
    irrigation: {
      name: {fa: 'آبیاری قطره‌ای و خودکار', en: 'Irrigation systems'},
      iconKey: 'sprinkler-variant',
      synonyms: `
        آبپاش، تایمر آبیاری، آبیاری بارانی
        drip irrigation, sprinkler, automatic watering`,
    },
    'plant-pest-treatment': {
      name: {fa: 'سم‌پاشی درخت و گیاه', en: 'Plant pest treatment'},
      iconKey: 'ladybug',
      synonyms: `
        آفت درخت، شته، شپشک، قارچ گیاه، سم‌پاشی باغچه، گیاه‌پزشک، کرم میوه، پشه گلدان، سفیدک
        مگس سفید
        aphids, tree spraying, plant disease, bugs on plants`,
    },
    'houseplant-care': {
      name: {fa: 'رسیدگی به گیاهان آپارتمانی', en: 'Houseplant care'},
      iconKey: 'flower-tulip',
      synonyms: `
        تعویض گلدان، خاک گلدان، زرد شدن برگ، گل پژمرده، برگ‌ریزی، خشک شدن گل، بنجامین، سانسوریا
        فیکوس، زاموفیلیا، پتوس، آب دادن گلدان
        repotting, indoor plants, yellow leaves, dying plants, wilting, watering plants`,
    },
    fertilizing: {
      name: {fa: 'کوددهی و اصلاح خاک', en: 'Fertilizing and soil care'},
      iconKey: 'seed',
      synonyms: `
        کود باغچه، تعویض خاک باغچه
        compost, fertilizer, topsoil`,
    },
    'roof-garden': {
      name: {fa: 'روف‌گاردن و دیوار سبز', en: 'Roof gardens and green walls'},
      iconKey: 'flower-outline',
      synonyms: `
        بام سبز، تراس سبز، فلاورباکس
        balcony garden, vertical garden`,
    },
    'tree-grafting': {
      name: {fa: 'پیوند درخت', en: 'Tree grafting'},
      iconKey: 'tree',
      synonyms: `
        پیوند زدن درخت میوه، قلمه
        fruit tree graft`,
    },
    'pool-maintenance': {
      name: {fa: 'سرویس و نگهداری استخر', en: 'Pool maintenance'},
      iconKey: 'pool',
      synonyms: `
        نظافت استخر، تصفیه استخر، کلرزنی، حوض، آب سبز استخر، جلبک
        swimming pool cleaning, pool filter, algae`,
    },
    'gazebo-building': {
      name: {fa: 'ساخت آلاچیق و گلخانه', en: 'Gazebos and greenhouses'},
      iconKey: 'greenhouse',
      synonyms: `
        پرگولا، باربیکیو، ترموود
        pergola, barbecue, decking`,
    },
  },
};
