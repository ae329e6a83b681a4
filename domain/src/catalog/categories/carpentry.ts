import type {GroupDefinition} from './definition';

export const CARPENTRY: GroupDefinition = {
  id: 'carpentry',
  name: {fa: 'نجاری', en: 'Carpentry'},
  iconKey: 'hand-saw',
  synonyms: {
    fa: 'نجار، کار چوب، درودگری، ام‌دی‌اف‌کار',
    en: 'carpenter, woodwork, joiner, najari',
  },
  skills: [
    {
      id: 'cabinet-repair',
      name: {fa: 'تعمیر کابینت', en: 'Cabinet repair'},
      iconKey: 'cupboard',
      synonyms: {
        fa: 'لولای کابینت، در کابینت افتاده، رگلاژ کابینت، ریل کشو، جک کابینت، بادکردگی کابینت',
        en: 'cabinet hinge, cupboard door, drawer runner, kitchen cabinet door',
      },
    },
    {
      id: 'cabinet-making',
      name: {fa: 'ساخت و نصب کابینت', en: 'Cabinet making'},
      iconKey: 'cupboard-outline',
      synonyms: {
        fa: 'کابینت‌ساز، کابینت آشپزخانه، کابینت‌کار، ام‌دی‌اف، هایگلاس، ممبران، طراحی کابینت',
        en: 'new kitchen cabinets, MDF, cabinet installation, fitted kitchen',
      },
    },
    {
      id: 'countertop-installation',
      name: {fa: 'نصب صفحه کابینت', en: 'Countertop installation'},
      iconKey: 'countertop',
      synonyms: {
        fa: 'تعویض صفحه کابینت، کورین، کوارتز، سنگ اپن، جزیره',
        en: 'worktop, Corian, quartz, kitchen counter',
      },
    },
    {
      id: 'wardrobe-making',
      name: {fa: 'ساخت کمد دیواری', en: 'Built-in wardrobes'},
      iconKey: 'wardrobe',
      synonyms: {
        fa: 'کمد ریلی، کمد لباس، کلوزت، جاکفشی، تعمیر کمد',
        en: 'closet, sliding wardrobe, shoe cabinet',
      },
    },
    {
      id: 'furniture-assembly',
      name: {fa: 'مونتاژ تخت و کمد', en: 'Furniture assembly'},
      iconKey: 'screwdriver',
      synonyms: {
        fa: 'باز و بسته کردن تخت، سرهم کردن میز، نصب سرویس خواب، ایکیا',
        en: 'assemble bed, flat pack, IKEA, assemble wardrobe, put together furniture',
      },
    },
    {
      id: 'furniture-repair',
      name: {fa: 'تعمیر میز و صندلی چوبی', en: 'Wooden furniture repair'},
      iconKey: 'table-chair',
      synonyms: {
        fa: 'صندلی لق، پایه میز شکسته، میز ناهارخوری',
        en: 'wobbly chair, table leg, dining table',
      },
    },
    {
      id: 'sofa-repair',
      name: {fa: 'تعمیر مبل', en: 'Sofa repair'},
      iconKey: 'sofa-single',
      synonyms: {
        fa: 'کلاف مبل، فنر مبل، پایه مبل شکسته، مبل‌ساز، نشست کاناپه، تعمیر مبلمان',
        en: 'sagging couch, sofa frame, recliner',
      },
    },
    {
      id: 'upholstery',
      name: {fa: 'رویه‌کوبی مبل', en: 'Upholstery'},
      iconKey: 'sofa-outline',
      synonyms: {
        fa: 'تعویض پارچه مبل، تعویض رویه مبل، اسفنج و فوم مبل، لمسه‌کوبی',
        en: 'reupholster sofa, sofa fabric, couch foam',
      },
    },
    {
      id: 'wood-refinishing',
      name: {fa: 'رنگ‌کاری چوب', en: 'Wood refinishing'},
      iconKey: 'brush-variant',
      synonyms: {
        fa: 'رنگ مبل، رنگ کابینت، رنگ در چوبی، پلی‌استر، لاک الکل',
        en: 'varnish, furniture painting, wood stain, cabinet painting',
      },
    },
    {
      id: 'wooden-door-service',
      name: {fa: 'ساخت و تعمیر در چوبی', en: 'Wooden door fitting and repair'},
      iconKey: 'door',
      synonyms: {
        fa: 'در اتاق بسته نمی‌شود، رگلاژ درب، لولای در، چهارچوب، گیر کردن در، جیرجیر در',
        en: 'interior door, sticking door, squeaky hinge, door frame, bedroom door',
      },
    },
    {
      id: 'bed-making',
      name: {fa: 'ساخت و تعمیر تخت', en: 'Bed building and repair'},
      iconKey: 'bed-king',
      synonyms: {
        fa: 'تخت‌خواب، تخت تاشو، تخت کم‌جا، سرویس خواب',
        en: 'bed frame, Murphy bed, bunk bed',
      },
    },
    {
      id: 'shelf-making',
      name: {fa: 'ساخت قفسه و کتابخانه', en: 'Shelves and bookcases'},
      iconKey: 'bookshelf',
      synonyms: {
        fa: 'شلف، طبقه چوبی، باکس دیواری',
        en: 'bookshelf, shelving',
      },
    },
    {
      id: 'custom-furniture',
      name: {fa: 'ساخت میز و دکور سفارشی', en: 'Custom furniture'},
      iconKey: 'desk',
      synonyms: {
        fa: 'میز تلویزیون، میز تحریر، دکور مغازه، ویترین، تی‌وی وال',
        en: 'TV unit, desk, bespoke table, shop fittings',
      },
    },
    {
      id: 'office-chair-repair',
      name: {fa: 'تعمیر صندلی اداری', en: 'Office chair repair'},
      iconKey: 'chair-rolling',
      synonyms: {
        fa: 'جک صندلی گردان، چرخ صندلی، صندلی گیمینگ',
        en: 'swivel chair, gaming chair',
      },
    },
    {
      id: 'wooden-stairs',
      name: {fa: 'پله و نرده چوبی', en: 'Wooden stairs and handrails'},
      iconKey: 'stairs-up',
      synonyms: {
        fa: 'کف‌پله چوبی، دست‌انداز چوبی',
        en: 'banister, timber staircase',
      },
    },
  ],
};
