// Texts that fit every trade.
import {formatNumber, type ProviderStatus} from '@havali/domain';

export function listIntroductions(skillName: string, experienceYearCount: number): string[] {
  const years = `${formatNumber(experienceYearCount, 'fa')} سال`;
  return [
    `${years} است که کارم ${skillName} است.`,
    `در ${skillName} ${years} سابقه دارم.`,
    `${skillName} با ${years} تجربه.`,
    `سلام! از ${years} پیش در زمینهٔ ${skillName} کار می‌کنم.`,
  ];
}

export function listDescriptionEndings(districtName: string): string[] {
  return [
    'هزینه را قبل از شروع کار می‌گویم.',
    'اگر جواب ندادم سر کار هستم؛ خودم تماس می‌گیرم.',
    'خوش‌قولی برایم مهم است و سر ساعت می‌رسم.',
    `بیشتر در ${districtName} و محله‌های اطراف کار می‌کنم.`,
    `خیلی از اهالی ${districtName} مشتری ثابت من هستند.`,
  ];
}

export function listReviewOpenings(skillName: string): string[] {
  return [
    `برای ${skillName} تماس گرفتم.`,
    `برای ${skillName} دنبال آدم مطمئن بودم.`,
    'به پیشنهاد همسایه‌مان زنگ زدم.',
    'بار دوم بود که سراغشان می‌رفتم.',
    'از روی نظرهای همین‌جا انتخابشان کردم.',
  ];
}

/** Index 0 is one star. */
export const REVIEW_ENDINGS = [
  ['سر قرار نیامدند و خبر هم ندادند.', 'راضی نبودم و بعدش هم جواب تلفن را ندادند.'],
  [
    'دو بار قرار را عقب انداختند و نتیجه هم معمولی بود.',
    'هزینه خیلی بیشتر از چیزی شد که اول گفته بودند.',
  ],
  [
    'بد نبود، ولی یک ساعت دیر رسیدند.',
    'نتیجه قابل قبول بود، اما به نظرم گران حساب کردند.',
    'کارشان را بلدند، ولی عجله داشتند.',
  ],
  [
    'فقط کمی دیر رسیدند.',
    'قیمت کمی بالا بود، ولی می‌ارزید.',
    'در کل راضی بودم.',
    'فقط وقت گرفتن کمی سخت بود.',
  ],
  [
    'حتماً به دیگران هم معرفی‌شان می‌کنم.',
    'قیمتشان هم منصفانه بود.',
    'خوش‌قول و خوش‌برخورد بودند.',
    'شماره‌شان را نگه داشتم.',
    'دستشان درد نکند.',
    'واقعاً کاربلدند.',
    'از هر نظر راضی بودم.',
  ],
];

export const POSITIVE_REPLIES = [
  'ممنون از اعتمادتان. خوشحالم که راضی بودید.',
  'لطف دارید. هر وقت کاری بود در خدمتم.',
  'سپاس که وقت گذاشتید و نظرتان را نوشتید.',
];

export const APOLOGY_REPLIES = [
  'حق با شماست و عذر می‌خواهم. لطفاً تماس بگیرید تا جبران کنم.',
  'ممنون که گفتید. سعی می‌کنم دیگر تکرار نشود.',
];

export const GENERAL_LICENSES = [
  {type: 'vocational', title: 'گواهی فنی و حرفه‌ای'},
  {type: 'criminalRecord', title: 'گواهی عدم سوءپیشینه'},
] as const;

export const STATUS_REASONS: Record<ProviderStatus, string | null> = {
  Verified: null,
  PendingVerification: null,
  Rejected: 'عکس کارت ملی خوانا نیست. لطفاً در نور کافی و بدون بازتاب دوباره عکس بگیرید.',
  Suspended: 'چند مشتری گزارش داده‌اند که سر قرار حاضر نشده‌اید.',
};
