import type {GroupDefinition} from './definition';

export const COMPUTERS: GroupDefinition = {
  id: 'computers',
  name: {fa: 'کامپیوتر و موبایل', en: 'Computers and phones'},
  iconKey: 'laptop',
  synonyms: {
    fa: 'خدمات کامپیوتری، رایانه، دیجیتال',
    en: 'tech support, electronics',
  },
  skills: [
    {
      id: 'laptop-repair',
      name: {fa: 'تعمیر لپ‌تاپ', en: 'Laptop repair'},
      iconKey: 'laptop',
      synonyms: {
        fa: 'لب‌تاب، نوت‌بوک، باتری لپ‌تاپ، صفحه و کیبورد لپ‌تاپ، داغ شدن لپ‌تاپ، مک‌بوک، ایسوس، لنوو',
        en: 'notebook, MacBook, laptop screen, laptop battery, laptop keyboard, Asus, Lenovo',
      },
    },
    {
      id: 'desktop-repair',
      name: {fa: 'تعمیر و ارتقای کامپیوتر', en: 'Desktop computer repair'},
      iconKey: 'desktop-tower-monitor',
      synonyms: {
        fa: 'اسمبل کیس، کامپیوتر روشن نمی‌شود، مادربرد، کارت گرافیک، کندی سیستم، مانیتور',
        en: 'PC, slow computer, upgrade, motherboard, monitor',
      },
    },
    {
      id: 'software-installation',
      name: {fa: 'نصب ویندوز و نرم‌افزار', en: 'Windows and software installation'},
      iconKey: 'microsoft-windows',
      synonyms: {
        fa: 'تعویض ویندوز، نصب برنامه، درایور، آفیس، لینوکس',
        en: 'reinstall Windows, operating system, drivers, Linux',
      },
    },
    {
      id: 'virus-removal',
      name: {fa: 'ویروس‌کشی', en: 'Virus removal'},
      iconKey: 'shield-bug',
      synonyms: {
        fa: 'آنتی‌ویروس، کامپیوتر ویروسی، باج‌افزار',
        en: 'malware, antivirus, ransomware',
      },
    },
    {
      id: 'data-recovery',
      name: {fa: 'بازیابی اطلاعات', en: 'Data recovery'},
      iconKey: 'harddisk',
      synonyms: {
        fa: 'ریکاوری هارد، عکس و فایل پاک شده، فلش و مموری، بکاپ',
        en: 'hard drive, recover deleted files, lost photos, backup',
      },
    },
    {
      id: 'modem-setup',
      name: {fa: 'راه‌اندازی مودم و اینترنت', en: 'Modem and Wi-Fi setup'},
      iconKey: 'router-wireless',
      synonyms: {
        fa: 'تنظیم مودم، وای‌فای ضعیف، قطعی اینترنت، کندی اینترنت، فیبر نوری',
        en: 'router, slow internet, wifi signal, ADSL',
      },
    },
    {
      id: 'network-installation',
      name: {fa: 'نصب و پشتیبانی شبکه', en: 'Network installation'},
      iconKey: 'lan',
      synonyms: {
        fa: 'کابل‌کشی شبکه، سرور، میکروتیک',
        en: 'LAN, ethernet cabling, server',
      },
    },
    {
      id: 'phone-repair',
      name: {fa: 'تعمیر موبایل', en: 'Mobile phone repair'},
      iconKey: 'cellphone-cog',
      synonyms: {
        fa: 'تعمیر گوشی، باتری گوشی، گوشی شارژ نمی‌شود، آب‌خوردگی گوشی، گوشی آیفون، گوشی سامسونگ، شیائومی',
        en: 'smartphone, iPhone, phone battery, phone not charging, cellphone, Xiaomi',
      },
    },
    {
      id: 'phone-screen-replacement',
      name: {fa: 'تعویض صفحه گوشی', en: 'Phone screen replacement'},
      iconKey: 'cellphone-screenshot',
      synonyms: {
        fa: 'تاچ و ال‌سی‌دی موبایل، گلس، صفحه گوشی شکسته',
        en: 'cracked screen, iPhone screen, display',
      },
    },
    {
      id: 'phone-setup',
      name: {fa: 'خدمات نرم‌افزاری گوشی', en: 'Phone software setup'},
      iconKey: 'cellphone-arrow-down',
      synonyms: {
        fa: 'اپل آیدی، فلش گوشی، انتقال اطلاعات گوشی، اندروید',
        en: 'Apple ID, Android update, transfer contacts',
      },
    },
    {
      id: 'tablet-repair',
      name: {fa: 'تعمیر تبلت', en: 'Tablet repair'},
      iconKey: 'tablet',
      synonyms: {
        fa: 'آیپد، صفحه تبلت، کتاب‌خوان',
        en: 'iPad, e-reader',
      },
    },
    {
      id: 'printer-repair',
      name: {fa: 'تعمیر پرینتر و شارژ کارتریج', en: 'Printer repair'},
      iconKey: 'printer',
      synonyms: {
        fa: 'چاپگر، دستگاه کپی، اسکنر، تونر، گیر کردن کاغذ',
        en: 'toner refill, copier, scanner, paper jam',
      },
    },
    {
      id: 'console-repair',
      name: {fa: 'تعمیر کنسول بازی', en: 'Game console repair'},
      iconKey: 'gamepad-variant',
      synonyms: {
        fa: 'پلی‌استیشن، ایکس‌باکس، دسته بازی',
        en: 'PlayStation, PS4, PS5, Xbox, controller',
      },
    },
  ],
};
