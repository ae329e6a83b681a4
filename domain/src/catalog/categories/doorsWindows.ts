import type {GroupDefinition} from './definition';

export const DOORS_WINDOWS: GroupDefinition = {
  id: 'doors-windows',
  name: {fa: 'در و پنجره', en: 'Doors and windows'},
  iconKey: 'door',
  synonyms: `
    درب و پنجره‌سازی
    door, window`,
  skills: {
    locksmith: {
      name: {fa: 'کلیدسازی و باز کردن قفل', en: 'Locksmith'},
      iconKey: 'key',
      synonyms: `
        کلیدساز سیار، قفل‌ساز، کلید جا مانده، کلید گم شده، پشت در ماندن، کلید در قفل شکسته
        در قفل شده، در باز نمی‌شود، گیر کردن کلید، کلید نمی‌چرخد، کلید یدک، ساخت کلید
        locked out, lost keys, key stuck, key copy, unlock door, snapped key, spare key
        jammed lock, keys inside`,
    },
    'lock-installation': {
      name: {fa: 'نصب و تعویض قفل', en: 'Lock installation'},
      iconKey: 'lock',
      synonyms: `
        مغزی قفل، توپی در، سیلندر، دستگیره در، شب‌بند، قفل در خراب، زبانه، قفل کتابی و آویز
        change locks, door handle, cylinder, deadbolt, padlock, door latch, door knob`,
    },
    'smart-lock-installation': {
      name: {fa: 'نصب قفل دیجیتال', en: 'Smart lock installation'},
      iconKey: 'lock-smart',
      synonyms: `
        قفل هوشمند، قفل اثر انگشتی، قفل برقی، قفل رمزی و کارتی
        digital lock, fingerprint lock, keypad`,
    },
    'security-door': {
      name: {fa: 'نصب و تعمیر در ضدسرقت', en: 'Security door service'},
      iconKey: 'door-closed-lock',
      synonyms: `
        درب ضد سرقت، رگلاژ در ورودی، قفل و روکوب ضدسرقت، در ورودی آپارتمان
        anti-theft door, front door, steel door`,
    },
    'double-glazing': {
      name: {fa: 'نصب پنجره دوجداره', en: 'Double glazing'},
      iconKey: 'window-closed',
      synonyms: `
        یو‌پی‌وی‌سی، تعویض پنجره قدیمی، وین‌تک
        UPVC windows, double glazed, replace windows`,
    },
    'window-repair': {
      name: {fa: 'تعمیر و رگلاژ پنجره', en: 'Window repair'},
      iconKey: 'window-open',
      synonyms: `
        پنجره بسته نمی‌شود، دستگیره پنجره، یراق پنجره دوجداره، چفت و لولای پنجره، گیر کردن پنجره
        window handle, window not closing, stuck window, window latch, window hinge`,
    },
    glazing: {
      name: {fa: 'شیشه‌بری', en: 'Glass cutting and fitting'},
      iconKey: 'window-closed-variant',
      synonyms: `
        شیشه‌بر، شیشه شکسته، تعویض شیشه پنجره، شیشه میز
        glazier, broken window glass, cracked pane`,
    },
    'glass-door-service': {
      name: {fa: 'شیشه سکوریت و در شیشه‌ای', en: 'Tempered glass doors'},
      iconKey: 'door-sliding',
      synonyms: `
        میرال، استوپ در، در اتوماتیک مغازه
        shopfront, automatic sliding door`,
    },
    'insect-screen': {
      name: {fa: 'نصب توری', en: 'Insect screens'},
      iconKey: 'grid-large',
      synonyms: `
        توری پنجره، توری پلیسه، توری مگنتی، پشه‌بند
        window screen, mosquito net, fly screen`,
    },
    'automatic-gate': {
      name: {fa: 'نصب و تعمیر جک پارکینگ', en: 'Automatic gate service'},
      iconKey: 'gate',
      synonyms: `
        در پارکینگ باز نمی‌شود، ریموت پارکینگ، درب برقی، راهبند، جک در حیاط، در ریموتی
        درب اتوماتیک، درب برقی
        gate opener, parking door, garage door remote, barrier, electric gate`,
    },
    'roller-shutter': {
      name: {fa: 'نصب و تعمیر کرکره برقی', en: 'Roller shutter service'},
      iconKey: 'window-shutter',
      synonyms: `
        کرکره مغازه، موتور کرکره، کرکره پارکینگ
        electric shutter, rolling door`,
    },
    'window-guards': {
      name: {fa: 'حفاظ و نرده', en: 'Window guards and railings'},
      iconKey: 'fence',
      synonyms: `
        حفاظ پنجره، حفاظ شاخ‌گوزنی، در آکاردئونی، نرده استیل، نرده راه‌پله، محافظ پنجره
        حفاظ بالکن، حفاظ دیوار ضد دزد
        security bars, fence, metal railing, window grille, balcony railing`,
    },
    'aluminum-work': {
      name: {fa: 'در و پنجره آلومینیومی', en: 'Aluminium doors and windows'},
      iconKey: 'window-open-variant',
      synonyms: `
        آلومینیوم‌کار، ترمال‌بریک
        aluminum frame, thermal break`,
    },
    'balcony-glazing': {
      name: {fa: 'شیشه بالکن', en: 'Balcony glazing'},
      iconKey: 'balcony',
      synonyms: `
        شیشه تاشو، بستن تراس، جام‌بالکن
        balcony enclosure, folding glass`,
    },
    'draft-sealing': {
      name: {fa: 'درزگیری در و پنجره', en: 'Draught sealing'},
      iconKey: 'weather-windy',
      synonyms: `
        نوار درزگیر، سوز و باد از پنجره، سرما از لای پنجره، باد زیر در، درز پنجره
        weatherstripping, drafty window, cold air through window, gap under door`,
    },
    'window-film': {
      name: {fa: 'نصب برچسب شیشه', en: 'Window film'},
      iconKey: 'blur',
      synonyms: `
        شیشه‌مات‌کن، برچسب رفلکس، مات کردن شیشه، دودی کردن پنجره، سندبلاست شیشه
        frosted film, privacy film, tinting`,
    },
    'door-closer': {
      name: {fa: 'نصب آرام‌بند', en: 'Door closer installation'},
      iconKey: 'door-open',
      synonyms: `
        جک آرام‌بند در، کوبیده شدن در
        slamming door, door slams`,
    },
  },
};
