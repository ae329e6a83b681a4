import type {Language} from '@havali/domain';

const ENGLISH_TEXT = {
  appName: 'Havali',
  tagline: 'Skilled help, close by',
  languageName: 'English',
  listSeparator: ', ',
  introduction:
    'Find a verified home-service specialist nearby and call for free, with no middleman.',
  storesTitle: 'Get Havali',
  storesMessage: 'Read reviews, see photos of past work and get a reminder of the agreed time.',
  provider: {
    verified: 'Identity verified',
    rating: 'Rating',
    newProvider: 'New',
    notRated: 'No rating yet',
    reviews: 'Reviews',
    followUpsDone: 'Jobs done',
    registrationYear: 'Joined Havali',
    away: 'Not taking work for now',
    call: 'Call',
    openApp: 'Open in the app',
    about: 'About',
    skills: 'Skills',
  },
  notFound: {
    title: 'This page is not available',
    message:
      'The link may be incomplete, or the specialist is no longer listed. You can find others in the app.',
  },
  deletion: {
    title: 'Delete your account',
    stepsTitle: 'In the app',
    steps: [
      'Open Havali on any phone, and sign in with your number.',
      'In Profile, tap “Delete my data”.',
      'Confirm. Your account is closed at once, and this cannot be undone.',
    ],
    emailTitle: 'Without the app',
    emailMessage:
      'Email us the mobile number of your account. We call that number to confirm, and then delete the account.',
  },
};

const PERSIAN_TEXT: PageText = {
  appName: 'حوالی',
  tagline: 'متخصصِ کار\u00a0شما، همین حوالی',
  languageName: 'فارسی',
  listSeparator: '، ',
  introduction:
    'متخصص تأییدشدهٔ خدمات خانه را نزدیک خودتان پیدا کنید و رایگان و بی‌واسطه تماس بگیرید.',
  storesTitle: 'حوالی را نصب کنید',
  storesMessage: 'نظرها را بخوانید، نمونه‌کارها را ببینید و یادآوریِ قرارتان را بگیرید.',
  provider: {
    verified: 'هویت تأیید شده',
    rating: 'امتیاز',
    newProvider: 'تازه‌وارد',
    notRated: 'بدون امتیاز',
    reviews: 'نظر',
    followUpsDone: 'کار انجام‌شده',
    registrationYear: 'سال عضویت',
    away: 'فعلاً کار نمی‌پذیرد',
    call: 'تماس',
    openApp: 'باز کردن در برنامه',
    about: 'معرفی',
    skills: 'مهارت‌ها',
  },
  notFound: {
    title: 'این صفحه در دسترس نیست',
    message:
      'شاید لینک ناقص باشد یا این متخصص دیگر در فهرست نباشد. متخصص‌های دیگر را در برنامه پیدا کنید.',
  },
  deletion: {
    title: 'حذف حساب',
    stepsTitle: 'در برنامه',
    steps: [
      'حوالی را روی هر گوشی که خواستید باز کنید و با شماره‌تان وارد شوید.',
      'در «حساب من»، «حذف اطلاعات من» را بزنید.',
      'تأیید کنید. حسابتان همان لحظه بسته می‌شود و برگشت‌پذیر نیست.',
    ],
    emailTitle: 'بدون برنامه',
    emailMessage:
      'شمارهٔ موبایل حسابتان را برای ما ایمیل کنید. برای تأیید با همان شماره تماس می‌گیریم و بعد حساب را حذف می‌کنیم.',
  },
};

export type PageText = typeof ENGLISH_TEXT;

export const PAGE_TEXT: Record<Language, PageText> = {fa: PERSIAN_TEXT, en: ENGLISH_TEXT};
