import type {GroupDefinition} from './definition';

export const COMPUTERS: GroupDefinition = {
  id: 'computers',
  name: {fa: 'کامپیوتر و موبایل', en: 'Computers and phones'},
  iconKey: 'laptop',
  synonyms: `
    خدمات کامپیوتری، رایانه، دیجیتال
    tech support, electronics`,
  skills: {
    'laptop-repair': {
      name: {fa: 'تعمیر لپ‌تاپ', en: 'Laptop repair'},
      iconKey: 'laptop',
      synonyms: `
        لب‌تاب، نوت‌بوک، باتری لپ‌تاپ، صفحه و کیبورد لپ‌تاپ، داغ شدن لپ‌تاپ، مک‌بوک، ایسوس، لنوو
        لولای لپ‌تاپ، ریختن آب روی لپ‌تاپ، شارژ و فن لپ‌تاپ، اچ‌پی، ایسر
        notebook, MacBook, laptop screen, laptop battery, laptop keyboard, Asus, Lenovo
        laptop overheating, laptop charging, Dell, HP`,
    },
    'desktop-repair': {
      name: {fa: 'تعمیر و ارتقای کامپیوتر', en: 'Desktop computer repair'},
      iconKey: 'desktop-tower-monitor',
      synonyms: `
        اسمبل کیس، کامپیوتر روشن نمی‌شود، مادربرد، کارت گرافیک، کندی سیستم، مانیتور
        هنگ کردن سیستم، ریست شدن کامپیوتر، پاور، رم، اس‌اس‌دی، پی‌سی
        PC, slow computer, upgrade, motherboard, monitor, computer freezing, computer crash
        blue screen, boot, RAM, SSD`,
    },
    'software-installation': {
      name: {fa: 'نصب ویندوز و نرم‌افزار', en: 'Windows and software installation'},
      iconKey: 'microsoft-windows',
      synonyms: `
        تعویض ویندوز، نصب برنامه، درایور، آفیس، لینوکس، اتوکد، نصب فتوشاپ و بازی، آپدیت، مک
        reinstall Windows, operating system, drivers, Linux, AutoCAD, Microsoft Office, macOS
        install apps, format PC`,
    },
    'virus-removal': {
      name: {fa: 'ویروس‌کشی', en: 'Virus removal'},
      iconKey: 'shield-bug',
      synonyms: `
        آنتی‌ویروس، کامپیوتر ویروسی، باج‌افزار، هک شدن، تبلیغات مزاحم
        malware, antivirus, ransomware, hacked, pop-ups`,
    },
    'data-recovery': {
      name: {fa: 'بازیابی اطلاعات', en: 'Data recovery'},
      iconKey: 'harddisk',
      synonyms: `
        ریکاوری هارد، عکس و فایل پاک شده، فلش و مموری، بکاپ، هارد شناسایی نمی‌شود، برگرداندن فایل
        فرمت، حذف
        hard drive, recover deleted files, lost photos, backup, USB stick, memory card
        formatted disk`,
    },
    'modem-setup': {
      name: {fa: 'راه‌اندازی مودم و اینترنت', en: 'Modem and Wi-Fi setup'},
      iconKey: 'router-wireless',
      synonyms: `
        تنظیم مودم، وای‌فای ضعیف، قطعی اینترنت، کندی اینترنت، فیبر نوری، رمز وای‌فای، سرعت نت
        آنتن‌دهی مودم، روتر
        router, slow internet, wifi signal, ADSL, wifi password, internet connection`,
    },
    'network-installation': {
      name: {fa: 'نصب و پشتیبانی شبکه', en: 'Network installation'},
      iconKey: 'lan',
      synonyms: `
        کابل‌کشی شبکه، سرور، میکروتیک، سوکت شبکه، رک، اکسس‌پوینت
        LAN, ethernet cabling, server, access point`,
    },
    'phone-repair': {
      name: {fa: 'تعمیر موبایل', en: 'Mobile phone repair'},
      iconKey: 'cellphone-cog',
      synonyms: `
        تعمیر گوشی، باتری گوشی، گوشی شارژ نمی‌شود، آب‌خوردگی گوشی، گوشی آیفون، گوشی سامسونگ
        شیائومی، سوکت شارژ، افتادن گوشی در آب، دوربین و اسپیکر گوشی، میکروفون، هنگ گوشی، هواوی
        smartphone, iPhone, phone battery, phone not charging, cellphone, Xiaomi
        phone water damage, charging port, Samsung Galaxy`,
    },
    'phone-screen-replacement': {
      name: {fa: 'تعویض صفحه گوشی', en: 'Phone screen replacement'},
      iconKey: 'cellphone-screenshot',
      synonyms: `
        تاچ و ال‌سی‌دی موبایل، گلس، صفحه گوشی شکسته، ترک صفحه موبایل، ال‌سی‌دی آیفون
        cracked screen, iPhone screen, display, shattered screen, touchscreen`,
    },
    'phone-setup': {
      name: {fa: 'خدمات نرم‌افزاری گوشی', en: 'Phone software setup'},
      iconKey: 'cellphone-arrow-down',
      synonyms: `
        اپل آیدی، فلش گوشی، انتقال اطلاعات گوشی، اندروید، رمز گوشی، نصب برنامه گوشی
        واتساپ و تلگرام، جیمیل
        Apple ID, Android update, transfer contacts, WhatsApp, Gmail, phone password`,
    },
    'tablet-repair': {
      name: {fa: 'تعمیر تبلت', en: 'Tablet repair'},
      iconKey: 'tablet',
      synonyms: `
        آیپد، صفحه تبلت، کتاب‌خوان
        iPad, e-reader`,
    },
    'printer-repair': {
      name: {fa: 'تعمیر پرینتر و شارژ کارتریج', en: 'Printer repair'},
      iconKey: 'printer',
      synonyms: `
        چاپگر، دستگاه کپی، اسکنر، تونر، گیر کردن کاغذ، جوهر، اچ‌پی و کانن، اپسون، پرینت
        ماشین اداری
        toner refill, copier, scanner, paper jam, ink cartridge, Canon, Epson`,
    },
    'console-repair': {
      name: {fa: 'تعمیر کنسول بازی', en: 'Game console repair'},
      iconKey: 'gamepad-variant',
      synonyms: `
        پلی‌استیشن، ایکس‌باکس، دسته بازی
        PlayStation, PS4, PS5, Xbox, controller`,
    },
  },
};
