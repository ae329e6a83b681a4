import type {GroupDefinition} from './definition';

export const DOORS_WINDOWS: GroupDefinition = {
  id: 'doors-windows',
  name: {fa: 'در و پنجره', en: 'Doors and windows'},
  iconKey: 'door',
  synonyms: {
    fa: 'درب و پنجره‌سازی',
    en: 'door, window',
  },
  skills: [
    {
      id: 'locksmith',
      name: {fa: 'کلیدسازی و باز کردن قفل', en: 'Locksmith'},
      iconKey: 'key',
      synonyms: {
        fa: 'کلیدساز سیار، قفل‌ساز، کلید جا مانده، کلید گم شده، پشت در ماندن، کلید در قفل شکسته، در قفل شده',
        en: 'locked out, lost keys, key stuck, key copy, unlock door',
      },
    },
    {
      id: 'lock-installation',
      name: {fa: 'نصب و تعویض قفل', en: 'Lock installation'},
      iconKey: 'lock',
      synonyms: {
        fa: 'مغزی قفل، توپی در، سیلندر، دستگیره در، شب‌بند',
        en: 'change locks, door handle, cylinder, deadbolt',
      },
    },
    {
      id: 'smart-lock-installation',
      name: {fa: 'نصب قفل دیجیتال', en: 'Smart lock installation'},
      iconKey: 'lock-smart',
      synonyms: {
        fa: 'قفل هوشمند، قفل اثر انگشتی، قفل برقی، قفل رمزی و کارتی',
        en: 'digital lock, fingerprint lock, keypad',
      },
    },
    {
      id: 'security-door',
      name: {fa: 'نصب و تعمیر در ضدسرقت', en: 'Security door service'},
      iconKey: 'door-closed-lock',
      synonyms: {
        fa: 'درب ضد سرقت، رگلاژ در ورودی',
        en: 'anti-theft door, front door',
      },
    },
    {
      id: 'double-glazing',
      name: {fa: 'نصب پنجره دوجداره', en: 'Double glazing'},
      iconKey: 'window-closed',
      synonyms: {
        fa: 'یو‌پی‌وی‌سی، تعویض پنجره قدیمی، وین‌تک',
        en: 'UPVC windows, double glazed, replace windows',
      },
    },
    {
      id: 'window-repair',
      name: {fa: 'تعمیر و رگلاژ پنجره', en: 'Window repair'},
      iconKey: 'window-open',
      synonyms: {
        fa: 'پنجره بسته نمی‌شود، دستگیره پنجره، یراق پنجره دوجداره',
        en: 'window handle, window not closing, stuck window',
      },
    },
    {
      id: 'glazing',
      name: {fa: 'شیشه‌بری', en: 'Glass cutting and fitting'},
      iconKey: 'window-closed-variant',
      synonyms: {
        fa: 'شیشه‌بر، شیشه شکسته، تعویض شیشه پنجره، شیشه میز',
        en: 'glazier, broken window glass, cracked pane',
      },
    },
    {
      id: 'glass-door-service',
      name: {fa: 'شیشه سکوریت و در شیشه‌ای', en: 'Tempered glass doors'},
      iconKey: 'door-sliding',
      synonyms: {
        fa: 'میرال، استوپ در، در اتوماتیک مغازه',
        en: 'shopfront, automatic sliding door',
      },
    },
    {
      id: 'insect-screen',
      name: {fa: 'نصب توری', en: 'Insect screens'},
      iconKey: 'grid-large',
      synonyms: {
        fa: 'توری پنجره، توری پلیسه، توری مگنتی، پشه‌بند',
        en: 'window screen, mosquito net, fly screen',
      },
    },
    {
      id: 'automatic-gate',
      name: {fa: 'نصب و تعمیر جک پارکینگ', en: 'Automatic gate service'},
      iconKey: 'gate',
      synonyms: {
        fa: 'در پارکینگ باز نمی‌شود، ریموت پارکینگ، درب برقی، راهبند',
        en: 'gate opener, parking door, garage door remote, barrier',
      },
    },
    {
      id: 'roller-shutter',
      name: {fa: 'نصب و تعمیر کرکره برقی', en: 'Roller shutter service'},
      iconKey: 'window-shutter',
      synonyms: {
        fa: 'کرکره مغازه، موتور کرکره، کرکره پارکینگ',
        en: 'electric shutter, rolling door',
      },
    },
    {
      id: 'window-guards',
      name: {fa: 'حفاظ و نرده', en: 'Window guards and railings'},
      iconKey: 'fence',
      synonyms: {
        fa: 'حفاظ پنجره، حفاظ شاخ‌گوزنی، در آکاردئونی، نرده استیل، نرده راه‌پله',
        en: 'security bars, fence, metal railing',
      },
    },
    {
      id: 'aluminum-work',
      name: {fa: 'در و پنجره آلومینیومی', en: 'Aluminium doors and windows'},
      iconKey: 'window-open-variant',
      synonyms: {
        fa: 'آلومینیوم‌کار، ترمال‌بریک',
        en: 'aluminum frame, thermal break',
      },
    },
    {
      id: 'balcony-glazing',
      name: {fa: 'شیشه بالکن', en: 'Balcony glazing'},
      iconKey: 'balcony',
      synonyms: {
        fa: 'شیشه تاشو، بستن تراس، جام‌بالکن',
        en: 'balcony enclosure, folding glass',
      },
    },
    {
      id: 'draft-sealing',
      name: {fa: 'درزگیری در و پنجره', en: 'Draught sealing'},
      iconKey: 'weather-windy',
      synonyms: {
        fa: 'نوار درزگیر، سوز و باد از پنجره',
        en: 'weatherstripping, drafty window',
      },
    },
    {
      id: 'window-film',
      name: {fa: 'نصب برچسب شیشه', en: 'Window film'},
      iconKey: 'blur',
      synonyms: {
        fa: 'شیشه‌مات‌کن، برچسب رفلکس',
        en: 'frosted film, privacy film',
      },
    },
    {
      id: 'door-closer',
      name: {fa: 'نصب آرام‌بند', en: 'Door closer installation'},
      iconKey: 'door-open',
      synonyms: {
        fa: 'جک آرام‌بند در، کوبیده شدن در',
        en: 'slamming door',
      },
    },
  ],
};
