import type {GroupDefinition} from './definition';

export const CLEANING: GroupDefinition = {
  id: 'cleaning',
  name: {fa: 'نظافت', en: 'Cleaning'},
  iconKey: 'broom',
  synonyms: {
    fa: 'نظافتچی، تمیزکاری، خدمات نظافتی، شرکت نظافتی، شستشو',
    en: 'cleaner, cleaning company, nezafat',
  },
  skills: [
    {
      id: 'home-cleaning',
      name: {fa: 'نظافت منزل', en: 'Home cleaning'},
      iconKey: 'home-heart',
      synonyms: {
        fa: 'نظافت خانه، نظافتچی خانم، نظافتچی آقا، کارگر منزل، تمیز کردن خانه، گردگیری، جارو و تی، خانه کثیف',
        en: 'house cleaning, maid, cleaning lady, dusting, mopping, tidy up',
      },
    },
    {
      id: 'apartment-cleaning',
      name: {fa: 'نظافت آپارتمان', en: 'Apartment cleaning'},
      iconKey: 'home-city',
      synonyms: {
        fa: 'نظافت واحد خالی، نظافت قبل از اسباب‌کشی، نظافت بعد از تخلیه، نظافت سوئیت',
        en: 'flat cleaning, move-in cleaning, move-out cleaning, end of tenancy',
      },
    },
    {
      id: 'complex-cleaning',
      name: {fa: 'نظافت مجتمع و مشاعات', en: 'Complex and common area cleaning'},
      iconKey: 'stairs',
      synonyms: {
        fa: 'نظافت راه‌پله، نظافت ساختمان، شستشوی پارکینگ، نظافت لابی، شستشوی حیاط، پله‌شویی، راهرو',
        en: 'stairwell cleaning, staircase, stairs, building cleaning, lobby, car park cleaning',
      },
    },
    {
      id: 'deep-cleaning',
      name: {fa: 'خانه‌تکانی', en: 'Deep cleaning'},
      iconKey: 'spray-bottle',
      synonyms: {
        fa: 'نظافت عید، نظافت کلی، نظافت نوروز، نظافت اساسی',
        en: 'spring cleaning, Nowruz cleaning, thorough cleaning',
      },
    },
    {
      id: 'office-cleaning',
      name: {fa: 'نظافت شرکت و مغازه', en: 'Office and shop cleaning'},
      iconKey: 'office-building',
      synonyms: {
        fa: 'نظافت دفتر، نظافت اداری، نظافت مطب، نظافت محل کار، آبدارچی',
        en: 'commercial cleaning, janitor, store cleaning',
      },
    },
    {
      id: 'post-construction-cleaning',
      name: {fa: 'نظافت بعد از بنایی', en: 'Post-construction cleaning'},
      iconKey: 'bucket',
      synonyms: {
        fa: 'نظافت نوساز، نظافت بعد از بازسازی، پاک کردن لکه رنگ و گچ',
        en: 'after renovation cleaning, builders clean',
      },
    },
    {
      id: 'sofa-cleaning',
      name: {fa: 'مبل‌شویی', en: 'Sofa cleaning'},
      iconKey: 'sofa',
      synonyms: {
        fa: 'شستشوی مبل، شستشوی مبلمان در محل، لکه مبل، مبل کثیف، خشکشویی مبل، شستشوی کاناپه و صندلی',
        en: 'couch cleaning, upholstery cleaning, sofa stain, sofa washing',
      },
    },
    {
      id: 'carpet-cleaning',
      name: {fa: 'قالی‌شویی', en: 'Carpet cleaning'},
      iconKey: 'rug',
      synonyms: {
        fa: 'شستشوی فرش، فرش‌شویی، لکه فرش، فرش کثیف، قالیچه، گلیم',
        en: 'rug washing, carpet stain, Persian rug cleaning, ghalishui',
      },
    },
    {
      id: 'fitted-carpet-cleaning',
      name: {fa: 'موکت‌شویی', en: 'Fitted carpet cleaning'},
      iconKey: 'vacuum',
      synonyms: {
        fa: 'شستشوی موکت در محل، لکه موکت',
        en: 'moquette washing, carpet shampoo',
      },
    },
    {
      id: 'mattress-cleaning',
      name: {fa: 'شستشوی تشک', en: 'Mattress cleaning'},
      iconKey: 'bed',
      synonyms: {
        fa: 'تشک‌شویی، خوشخواب، لکه تشک',
        en: 'mattress stain, bed washing',
      },
    },
    {
      id: 'curtain-cleaning',
      name: {fa: 'پرده‌شویی', en: 'Curtain cleaning'},
      iconKey: 'curtains',
      synonyms: {
        fa: 'شستشوی پرده، بخارشویی پرده، شستشوی زبرا',
        en: 'curtain washing, blind cleaning, drapes',
      },
    },
    {
      id: 'window-cleaning',
      name: {fa: 'شیشه‌شویی', en: 'Window cleaning'},
      iconKey: 'window-closed-variant',
      synonyms: {
        fa: 'پاک کردن شیشه، نظافت پنجره، شیشه کثیف',
        en: 'window washing, glass cleaning',
      },
    },
    {
      id: 'facade-cleaning',
      name: {fa: 'نماشویی', en: 'Facade cleaning'},
      iconKey: 'domain',
      synonyms: {
        fa: 'شستشوی نمای ساختمان، سندبلاست، واترجت نما',
        en: 'pressure washing, sandblasting, exterior cleaning',
      },
    },
    {
      id: 'wall-washing',
      name: {fa: 'دیوارشویی', en: 'Wall washing'},
      iconKey: 'wall',
      synonyms: {
        fa: 'شستشوی دیوار و سقف، دوده دیوار',
        en: 'wall cleaning, soot removal',
      },
    },
    {
      id: 'kitchen-cleaning',
      name: {fa: 'نظافت آشپزخانه', en: 'Kitchen cleaning'},
      iconKey: 'countertop',
      synonyms: {
        fa: 'چربی‌زدایی، تمیز کردن کابینت، تمیز کردن اجاق و هود',
        en: 'degreasing, oven cleaning',
      },
    },
    {
      id: 'bathroom-cleaning',
      name: {fa: 'نظافت سرویس بهداشتی', en: 'Bathroom cleaning'},
      iconKey: 'shower',
      synonyms: {
        fa: 'شستشوی حمام و دستشویی، جرم‌گیری کاشی، نظافت توالت، کپک',
        en: 'toilet cleaning, mould removal, mold',
      },
    },
    {
      id: 'floor-polishing',
      name: {fa: 'کف‌سابی', en: 'Floor polishing'},
      iconKey: 'shimmer',
      synonyms: {
        fa: 'سنگ‌سابی، ساب سنگ، براق کردن سنگ کف، سنگ کدر',
        en: 'marble polishing, stone grinding',
      },
    },
    {
      id: 'water-tank-cleaning',
      name: {fa: 'شستشوی منبع آب', en: 'Water tank cleaning'},
      iconKey: 'storage-tank',
      synonyms: {
        fa: 'نظافت مخزن آب، لایروبی تانکر',
        en: 'cistern cleaning, reservoir washing',
      },
    },
    {
      id: 'laundry',
      name: {fa: 'خشکشویی و اتوکشی', en: 'Laundry and ironing'},
      iconKey: 'iron',
      synonyms: {
        fa: 'شستشوی لباس، اتوشویی، پتوشویی، شستشوی پتو، شستشوی کت و شلوار، اتو زدن لباس',
        en: 'dry cleaning, wash clothes, blanket washing, iron shirts',
      },
    },
    {
      id: 'disinfection',
      name: {fa: 'ضدعفونی محیط', en: 'Disinfection'},
      iconKey: 'spray',
      synonyms: {
        fa: 'گندزدایی، ضدعفونی منزل، میکروب‌زدایی',
        en: 'sanitizing, sterilizing, disinfect',
      },
    },
  ],
};
