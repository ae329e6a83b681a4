import type {GroupDefinition} from './definition';

export const CARPENTRY: GroupDefinition = {
  id: 'carpentry',
  name: {fa: 'نجاری', en: 'Carpentry'},
  iconKey: 'hand-saw',
  synonyms: `
    نجار، کار چوب، درودگری، ام‌دی‌اف‌کار
    carpenter, woodwork, joiner`,
  skills: {
    'cabinet-repair': {
      name: {fa: 'تعمیر کابینت', en: 'Cabinet repair'},
      iconKey: 'cupboard',
      synonyms: `
        لولای کابینت، در کابینت افتاده، رگلاژ کابینت، ریل کشو، جک کابینت، بادکردگی کابینت
        در کابینت کنده شده، کشو، دستگیره کابینت، آب‌خوردگی کابینت، جابه‌جایی کابینت
        cabinet hinge, cupboard door, drawer runner, kitchen cabinet door, jammed drawer
        cabinet handle`,
    },
    'cabinet-making': {
      name: {fa: 'ساخت و نصب کابینت', en: 'Cabinet making'},
      iconKey: 'cupboard-outline',
      synonyms: `
        کابینت‌ساز، کابینت آشپزخانه، کابینت‌کار، ام‌دی‌اف، هایگلاس، ممبران، طراحی کابینت
        کابینت جدید، کابینت ام‌دی‌اف، کابینت نئوکلاسیک
        new kitchen cabinets, MDF, cabinet installation, fitted kitchen`,
    },
    'countertop-installation': {
      name: {fa: 'نصب صفحه کابینت', en: 'Countertop installation'},
      iconKey: 'countertop',
      synonyms: `
        تعویض صفحه کابینت، کورین، کوارتز، سنگ اپن، جزیره
        worktop, Corian, quartz, kitchen counter`,
    },
    'wardrobe-making': {
      name: {fa: 'ساخت کمد دیواری', en: 'Built-in wardrobes'},
      iconKey: 'wardrobe',
      synonyms: `
        کمد ریلی، کمد لباس، کلوزت، جاکفشی، تعمیر کمد، در و ریل کمد، طبقه‌بندی کمد، دراور
        closet, sliding wardrobe, shoe cabinet, wardrobe door, dresser`,
    },
    'furniture-assembly': {
      name: {fa: 'مونتاژ تخت و کمد', en: 'Furniture assembly'},
      iconKey: 'screwdriver',
      synonyms: `
        باز و بسته کردن تخت، سرهم کردن میز، نصب سرویس خواب، ایکیا
        assemble bed, flat pack, IKEA, assemble wardrobe, put together furniture`,
    },
    'furniture-repair': {
      name: {fa: 'تعمیر میز و صندلی چوبی', en: 'Wooden furniture repair'},
      iconKey: 'table-chair',
      synonyms: `
        صندلی لق، پایه میز شکسته، میز ناهارخوری، بوفه، کنسول، جلومبلی، عسلی، مرمت چوب
        wobbly chair, table leg, dining table, coffee table, antique restoration, sideboard`,
    },
    'sofa-repair': {
      name: {fa: 'تعمیر مبل', en: 'Sofa repair'},
      iconKey: 'sofa-single',
      synonyms: `
        کلاف مبل، فنر مبل، پایه مبل شکسته، مبل‌ساز، نشست کاناپه، تعمیر مبلمان، گود شدن مبل راحتی
        دسته مبل، صدای مبل، مبل تخت‌شو
        sagging couch, sofa frame, recliner, sofa leg, sofa springs, armchair`,
    },
    upholstery: {
      name: {fa: 'رویه‌کوبی مبل', en: 'Upholstery'},
      iconKey: 'sofa-outline',
      synonyms: `
        تعویض پارچه مبل، تعویض رویه مبل، اسفنج و فوم مبل، لمسه‌کوبی، پارگی روکش مبل، چرم مبل
        رویه صندلی، تشک مبل
        reupholster sofa, sofa fabric, couch foam, recover armchair, torn leather sofa`,
    },
    'wood-refinishing': {
      name: {fa: 'رنگ‌کاری چوب', en: 'Wood refinishing'},
      iconKey: 'brush-variant',
      synonyms: `
        رنگ مبل، رنگ کابینت، رنگ در چوبی، پلی‌استر، لاک الکل، رنگ میز و صندلی، جلا و روغن چوب
        خش چوب، رنگ سرویس خواب
        varnish, furniture painting, wood stain, cabinet painting, polish table, sand and refinish
        scratched wood`,
    },
    'wooden-door-service': {
      name: {fa: 'ساخت و تعمیر در چوبی', en: 'Wooden door fitting and repair'},
      iconKey: 'door',
      synonyms: `
        در اتاق بسته نمی‌شود، رگلاژ درب، لولای در، چهارچوب، گیر کردن در، جیرجیر در
        در حمام و دستشویی، پوسیدگی و باد کردن در، در اتاق‌خواب، در چفت نمی‌شود، کوتاه کردن در
        رنده، روکش در
        interior door, sticking door, squeaky hinge, door frame, bedroom door, plane a door`,
    },
    'bed-making': {
      name: {fa: 'ساخت و تعمیر تخت', en: 'Bed building and repair'},
      iconKey: 'bed-king',
      synonyms: `
        تخت‌خواب، تخت تاشو، تخت کم‌جا، سرویس خواب، صدای تخت، کفی تخت
        bed frame, Murphy bed, bunk bed, creaking bed, slats`,
    },
    'shelf-making': {
      name: {fa: 'ساخت قفسه و کتابخانه', en: 'Shelves and bookcases'},
      iconKey: 'bookshelf',
      synonyms: `
        شلف، طبقه چوبی، باکس دیواری، قفسه‌بندی انباری
        bookshelf, shelving, bookshelves`,
    },
    'custom-furniture': {
      name: {fa: 'ساخت میز و دکور سفارشی', en: 'Custom furniture'},
      iconKey: 'desk',
      synonyms: `
        میز تلویزیون، میز تحریر، دکور مغازه، ویترین، تی‌وی وال، ساخت میز کار چوبی
        TV unit, desk, bespoke table, shop fittings, TV stand`,
    },
    'office-chair-repair': {
      name: {fa: 'تعمیر صندلی اداری', en: 'Office chair repair'},
      iconKey: 'chair-rolling',
      synonyms: `
        جک صندلی گردان، چرخ صندلی، صندلی گیمینگ
        swivel chair, gaming chair`,
    },
    'wooden-stairs': {
      name: {fa: 'پله و نرده چوبی', en: 'Wooden stairs and handrails'},
      iconKey: 'stairs-up',
      synonyms: `
        کف‌پله چوبی، دست‌انداز چوبی
        banister, timber staircase`,
    },
  },
};
