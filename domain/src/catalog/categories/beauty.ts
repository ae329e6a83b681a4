import type {GroupDefinition} from './definition';

export const BEAUTY: GroupDefinition = {
  id: 'beauty',
  name: {fa: 'زیبایی و تندرستی', en: 'Beauty and fitness'},
  iconKey: 'face-woman-shimmer',
  synonyms: {
    fa: 'آرایشگر در منزل، آرایشگاه، سالن زیبایی',
    en: 'beautician, salon, wellness',
  },
  skills: [
    {
      id: 'womens-haircut',
      name: {fa: 'کوتاهی و براشینگ مو', en: "Women's haircut"},
      iconKey: 'content-cut',
      synonyms: {
        fa: 'آرایشگر زنانه، کوتاه کردن مو، کوپ',
        en: 'hairdresser, blow dry, hair stylist',
      },
    },
    {
      id: 'barber',
      name: {fa: 'آرایشگر مردانه', en: 'Barber'},
      iconKey: 'mustache',
      synonyms: {
        fa: 'سلمانی، اصلاح مو و ریش، پیرایش، گریم داماد',
        en: "men's haircut, beard trim, shave",
      },
    },
    {
      id: 'hair-coloring',
      name: {fa: 'رنگ مو و مش', en: 'Hair colouring'},
      iconKey: 'palette-swatch',
      synonyms: {
        fa: 'هایلایت، دکلره، آمبره، بالیاژ، رنگ ریشه',
        en: 'hair dye, highlights, hair color',
      },
    },
    {
      id: 'hair-treatment',
      name: {fa: 'کراتین و احیای مو', en: 'Hair treatment'},
      iconKey: 'hair-dryer-outline',
      synonyms: {
        fa: 'کراتینه، صافی مو، پروتئین‌تراپی، اکستنشن مو',
        en: 'keratin, hair straightening, hair extensions',
      },
    },
    {
      id: 'makeup',
      name: {fa: 'میکاپ و شینیون', en: 'Makeup and hairstyling'},
      iconKey: 'lipstick',
      synonyms: {
        fa: 'آرایش عروس، آرایش صورت، گریم، بافت مو',
        en: 'bridal makeup, updo, braids, makeup artist',
      },
    },
    {
      id: 'nail-care',
      name: {fa: 'خدمات ناخن', en: 'Nail care'},
      iconKey: 'hand-back-right',
      synonyms: {
        fa: 'کاشت ناخن، مانیکور، پدیکور، ژلیش، ترمیم ناخن، ناخن‌کار، لاک ژل',
        en: 'manicure, pedicure, gel nails',
      },
    },
    {
      id: 'brow-lash-care',
      name: {fa: 'ابرو و مژه', en: 'Brows and lashes'},
      iconKey: 'eye',
      synonyms: {
        fa: 'اصلاح صورت و ابرو، بند انداختن، اکستنشن مژه، لیفت، میکروبلیدینگ',
        en: 'eyebrow threading, eyelash extensions',
      },
    },
    {
      id: 'facial',
      name: {fa: 'پاک‌سازی پوست', en: 'Facials'},
      iconKey: 'face-woman',
      synonyms: {
        fa: 'فیشیال، مراقبت پوست صورت، آبرسانی',
        en: 'skin care',
      },
    },
    {
      id: 'waxing',
      name: {fa: 'اپیلاسیون', en: 'Waxing'},
      iconKey: 'flower-poppy',
      synonyms: {
        fa: 'وکس، موم، رفع موی زائد',
        en: 'hair removal',
      },
    },
    {
      id: 'massage',
      name: {fa: 'ماساژ', en: 'Massage'},
      iconKey: 'spa',
      synonyms: {
        fa: 'ماساژور، ماساژ درمانی، ماساژ ورزشی',
        en: 'masseur, sports massage',
      },
    },
    {
      id: 'personal-training',
      name: {fa: 'مربی خصوصی ورزش', en: 'Personal training'},
      iconKey: 'dumbbell',
      synonyms: {
        fa: 'بدنسازی، فیتنس، تناسب اندام، لاغری',
        en: 'personal trainer, fitness coach, workout',
      },
    },
    {
      id: 'yoga',
      name: {fa: 'مربی یوگا و پیلاتس', en: 'Yoga and Pilates'},
      iconKey: 'yoga',
      synonyms: {
        fa: 'مدیتیشن، حرکات اصلاحی',
        en: 'yoga instructor, meditation',
      },
    },
    {
      id: 'swimming-lessons',
      name: {fa: 'آموزش شنا', en: 'Swimming lessons'},
      iconKey: 'swim',
      synonyms: {
        fa: 'مربی شنا',
        en: 'swim coach',
      },
    },
  ],
};
