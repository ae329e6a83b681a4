import type {GroupDefinition} from './definition';

export const CLEANING: GroupDefinition = {
  id: 'cleaning',
  name: {fa: 'نظافت', en: 'Cleaning'},
  iconKey: 'broom',
  synonyms: `
    نظافتچی، تمیزکاری، خدمات نظافتی، شرکت نظافتی، شستشو
    cleaner, cleaning company`,
  skills: {
    'home-cleaning': {
      name: {fa: 'نظافت منزل', en: 'Home cleaning'},
      iconKey: 'home-heart',
      synonyms: `
        نظافت خانه، نظافتچی خانم، نظافتچی آقا، کارگر منزل، تمیز کردن خانه، گردگیری، جارو و تی
        خانه کثیف، کارگر ساعتی، نظافت هفتگی، مرتب کردن خانه، نظافت بعد از مهمانی، نظافت ویلا
        گرد و خاک
        house cleaning, maid, cleaning lady, dusting, mopping, tidy up, weekly cleaner
        hourly cleaner, messy house, after party cleanup`,
    },
    'apartment-cleaning': {
      name: {fa: 'نظافت آپارتمان', en: 'Apartment cleaning'},
      iconKey: 'home-city',
      synonyms: `
        نظافت واحد خالی، نظافت قبل از اسباب‌کشی، نظافت بعد از تخلیه، نظافت سوئیت
        نظافت بعد از رفتن مستأجر
        flat cleaning, move-in cleaning, move-out cleaning, end of tenancy, empty unit cleaning`,
    },
    'complex-cleaning': {
      name: {fa: 'نظافت مجتمع و مشاعات', en: 'Complex and common area cleaning'},
      iconKey: 'stairs',
      synonyms: `
        نظافت راه‌پله، نظافت ساختمان، شستشوی پارکینگ، نظافت لابی، شستشوی حیاط، پله‌شویی، راهرو
        نظافت پله، نظافت پشت‌بام و انباری، پاگرد، راه‌پله کثیف، نظافت راپله
        stairwell cleaning, staircase, stairs, building cleaning, lobby, car park cleaning
        communal hallway cleaning, yard washing`,
    },
    'deep-cleaning': {
      name: {fa: 'خانه‌تکانی', en: 'Deep cleaning'},
      iconKey: 'spray-bottle',
      synonyms: `
        نظافت عید، نظافت کلی، نظافت نوروز، نظافت اساسی
        spring cleaning, Nowruz cleaning, thorough cleaning`,
    },
    'office-cleaning': {
      name: {fa: 'نظافت شرکت و مغازه', en: 'Office and shop cleaning'},
      iconKey: 'office-building',
      synonyms: `
        نظافت دفتر، نظافت اداری، نظافت مطب، نظافت محل کار، آبدارچی، نظافت فروشگاه و رستوران
        نظافت کلینیک و سالن
        commercial cleaning, janitor, store cleaning, restaurant cleaning, clinic cleaning`,
    },
    'post-construction-cleaning': {
      name: {fa: 'نظافت بعد از بنایی', en: 'Post-construction cleaning'},
      iconKey: 'bucket',
      synonyms: `
        نظافت نوساز، نظافت بعد از بازسازی، پاک کردن لکه رنگ و گچ، خاک بنایی
        after renovation cleaning, builders clean, building dust, paint splashes`,
    },
    'sofa-cleaning': {
      name: {fa: 'مبل‌شویی', en: 'Sofa cleaning'},
      iconKey: 'sofa',
      synonyms: `
        شستشوی مبل، شستشوی مبلمان در محل، لکه مبل، مبل کثیف، خشکشویی مبل، شستشوی کاناپه و صندلی
        مبل‌شور، بوی مبل، ریختن چای و قهوه روی مبل، شامپو مبل
        couch cleaning, upholstery cleaning, sofa stain, sofa washing, spill on sofa, dirty sofa
        smelly sofa`,
    },
    'carpet-cleaning': {
      name: {fa: 'قالی‌شویی', en: 'Carpet cleaning'},
      iconKey: 'rug',
      synonyms: `
        شستشوی فرش، فرش‌شویی، لکه فرش، فرش کثیف، قالیچه، گلیم، قالی‌شور، بوی فرش
        ریختن چای روی فرش، شستشوی فرش دستباف و ماشینی
        rug washing, carpet stain, Persian rug cleaning, spill on carpet, dirty carpet`,
    },
    'fitted-carpet-cleaning': {
      name: {fa: 'موکت‌شویی', en: 'Fitted carpet cleaning'},
      iconKey: 'vacuum',
      synonyms: `
        شستشوی موکت در محل، لکه موکت
        moquette washing, carpet shampoo`,
    },
    'mattress-cleaning': {
      name: {fa: 'شستشوی تشک', en: 'Mattress cleaning'},
      iconKey: 'bed',
      synonyms: `
        تشک‌شویی، خوشخواب، لکه تشک، ادرار و بوی تشک
        mattress stain, bed washing, urine smell`,
    },
    'curtain-cleaning': {
      name: {fa: 'پرده‌شویی', en: 'Curtain cleaning'},
      iconKey: 'curtains',
      synonyms: `
        شستشوی پرده، بخارشویی پرده، شستشوی زبرا، پرده کثیف و دود گرفته
        curtain washing, blind cleaning, drapes, dirty curtains`,
    },
    'window-cleaning': {
      name: {fa: 'شیشه‌شویی', en: 'Window cleaning'},
      iconKey: 'window-closed-variant',
      synonyms: `
        پاک کردن شیشه، نظافت پنجره، شیشه کثیف، شستشوی پنجره، لکه شیشه
        window washing, glass cleaning, dirty windows`,
    },
    'facade-cleaning': {
      name: {fa: 'نماشویی', en: 'Facade cleaning'},
      iconKey: 'domain',
      synonyms: `
        شستشوی نمای ساختمان، سندبلاست، واترجت نما، نمای کثیف و سیاه، شستشوی سنگ نما
        pressure washing, sandblasting, exterior cleaning, graffiti`,
    },
    'wall-washing': {
      name: {fa: 'دیوارشویی', en: 'Wall washing'},
      iconKey: 'wall',
      synonyms: `
        شستشوی دیوار و سقف، دوده دیوار، دیوار کثیف، لکه دیوار
        wall cleaning, soot removal, dirty walls`,
    },
    'kitchen-cleaning': {
      name: {fa: 'نظافت آشپزخانه', en: 'Kitchen cleaning'},
      iconKey: 'countertop',
      synonyms: `
        چربی‌زدایی، تمیز کردن کابینت، تمیز کردن اجاق و هود، کابینت و گاز چرب، تمیز کردن یخچال
        شستن ظرف
        degreasing, oven cleaning, greasy kitchen, wash dishes`,
    },
    'bathroom-cleaning': {
      name: {fa: 'نظافت سرویس بهداشتی', en: 'Bathroom cleaning'},
      iconKey: 'shower',
      synonyms: `
        شستشوی حمام و دستشویی، جرم‌گیری کاشی، نظافت توالت، کپک، زردی و جرم توالت، حمام کثیف
        toilet cleaning, mould removal, mold, scrub bathroom`,
    },
    'floor-polishing': {
      name: {fa: 'کف‌سابی', en: 'Floor polishing'},
      iconKey: 'shimmer',
      synonyms: `
        سنگ‌سابی، ساب سنگ، براق کردن سنگ کف، سنگ کدر، سرامیک مات، پولیش کف
        marble polishing, stone grinding, dull floor`,
    },
    'water-tank-cleaning': {
      name: {fa: 'شستشوی منبع آب', en: 'Water tank cleaning'},
      iconKey: 'storage-tank',
      synonyms: `
        نظافت مخزن آب، لایروبی تانکر، لجن و رسوب منبع
        cistern cleaning, reservoir washing`,
    },
    laundry: {
      name: {fa: 'خشکشویی و اتوکشی', en: 'Laundry and ironing'},
      iconKey: 'iron',
      synonyms: `
        شستشوی لباس، اتوشویی، پتوشویی، شستشوی پتو، شستشوی کت و شلوار، اتو زدن لباس، لکه لباس
        شستشوی لحاف و پالتو
        dry cleaning, wash clothes, blanket washing, iron shirts, launderette, press suit`,
    },
    disinfection: {
      name: {fa: 'ضدعفونی محیط', en: 'Disinfection'},
      iconKey: 'spray',
      synonyms: `
        گندزدایی، ضدعفونی منزل، میکروب‌زدایی
        sanitizing, sterilizing, disinfect`,
    },
  },
};
