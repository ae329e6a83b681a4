import type {GroupDefinition} from './definition';

export const BEAUTY: GroupDefinition = {
  id: 'beauty',
  name: {fa: 'زیبایی و تندرستی', en: 'Beauty and fitness'},
  iconKey: 'face-woman-shimmer',
  synonyms: `
    آرایشگر در منزل، آرایشگاه، سالن زیبایی
    beautician, salon, wellness`,
  skills: {
    'womens-haircut': {
      name: {fa: 'کوتاهی و براشینگ مو', en: "Women's haircut"},
      iconKey: 'content-cut',
      synonyms: `
        آرایشگر زنانه، کوتاه کردن مو، کوپ، کوتاهی موی خانم، سشوار کشیدن
        hairdresser, blow dry, hair stylist, ladies haircut`,
    },
    barber: {
      name: {fa: 'آرایشگر مردانه', en: 'Barber'},
      iconKey: 'mustache',
      synonyms: `
        سلمانی، اصلاح مو و ریش، پیرایش، گریم داماد، اصلاح سر و صورت آقایان
        men's haircut, beard trim, shave`,
    },
    'hair-coloring': {
      name: {fa: 'رنگ مو و مش', en: 'Hair colouring'},
      iconKey: 'palette-swatch',
      synonyms: `
        هایلایت، دکلره، آمبره، بالیاژ، رنگ ریشه، لایت، سامبره، بلوند
        hair dye, highlights, hair color, balayage, bleach, blonde`,
    },
    'hair-treatment': {
      name: {fa: 'کراتین و احیای مو', en: 'Hair treatment'},
      iconKey: 'hair-dryer-outline',
      synonyms: `
        کراتینه، صافی مو، پروتئین‌تراپی، اکستنشن مو، بوتاکس مو، موی وز و آسیب‌دیده
        keratin, hair straightening, hair extensions, frizzy hair, perm`,
    },
    makeup: {
      name: {fa: 'میکاپ و شینیون', en: 'Makeup and hairstyling'},
      iconKey: 'lipstick',
      synonyms: `
        آرایش عروس، آرایش صورت، گریم، بافت مو، آرایشگر عروسی
        bridal makeup, updo, braids, makeup artist`,
    },
    'nail-care': {
      name: {fa: 'خدمات ناخن', en: 'Nail care'},
      iconKey: 'hand-back-right',
      synonyms: `
        کاشت ناخن، مانیکور، پدیکور، ژلیش، ترمیم ناخن، ناخن‌کار، لاک ژل
        manicure, pedicure, gel nails`,
    },
    'brow-lash-care': {
      name: {fa: 'ابرو و مژه', en: 'Brows and lashes'},
      iconKey: 'eye',
      synonyms: `
        اصلاح صورت و ابرو، بند انداختن، اکستنشن مژه، لیفت، میکروبلیدینگ
        eyebrow threading, eyelash extensions`,
    },
    facial: {
      name: {fa: 'پاک‌سازی پوست', en: 'Facials'},
      iconKey: 'face-woman',
      synonyms: `
        فیشیال، مراقبت پوست صورت، آبرسانی، جوش و لک صورت، ماسک صورت
        skin care, acne`,
    },
    waxing: {
      name: {fa: 'اپیلاسیون', en: 'Waxing'},
      iconKey: 'flower-poppy',
      synonyms: `
        وکس، موم، رفع موی زائد
        hair removal`,
    },
    massage: {
      name: {fa: 'ماساژ', en: 'Massage'},
      iconKey: 'spa',
      synonyms: `
        ماساژور، ماساژ درمانی، ماساژ ورزشی، گرفتگی عضله، ریلکسی، مشت و مال
        masseur, sports massage, sore muscles`,
    },
    'personal-training': {
      name: {fa: 'مربی خصوصی ورزش', en: 'Personal training'},
      iconKey: 'dumbbell',
      synonyms: `
        بدنسازی، فیتنس، تناسب اندام، لاغری، کاهش وزن، ورزش در منزل، برنامه ورزشی و تغذیه
        personal trainer, fitness coach, workout, lose weight, gym`,
    },
    yoga: {
      name: {fa: 'مربی یوگا و پیلاتس', en: 'Yoga and Pilates'},
      iconKey: 'yoga',
      synonyms: `
        مدیتیشن، حرکات اصلاحی
        yoga instructor, meditation`,
    },
    'swimming-lessons': {
      name: {fa: 'آموزش شنا', en: 'Swimming lessons'},
      iconKey: 'swim',
      synonyms: `
        مربی شنا
        swim coach`,
    },
  },
};
