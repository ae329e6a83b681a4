import {splitWords} from '../normalization';

/** Words that may precede a person's name. */
export const TITLES = new Set(
  splitWords(`
    آقای آقا خانم خانوم جناب مهندس دکتر استاد اوستا حاج
    mr mrs ms dr agha aghaye khanom`),
);

/** Common given names that are not also the name of a service. */
export const GIVEN_NAMES = new Set(
  splitWords(`
    محمد علی حسین حسن رضا مهدی عباس احمد محمود امیر سعید حمید مجید وحید محسن مرتضی مصطفی مجتبی جواد
    هادی حامد مسعود منصور ناصر نادر اکبر اصغر جعفر کاظم قاسم کریم رحیم صادق باقر ابراهیم اسماعیل یوسف
    داوود داود یعقوب یونس موسی ابوالفضل علیرضا محمدرضا حمیدرضا غلامرضا امیرحسین غلام سید بهروز بهزاد
    بهمن بهنام بابک بیژن فرهاد فرزاد فرشاد فرشید فرید فریدون کیوان کیان کوروش داریوش سیامک سیاوش
    سهراب سینا سامان سجاد شهرام شهاب شاهین پیمان پویا پدرام پژمان آرش آرمان امید امین احسان ایمان
    اشکان افشین میلاد میثم مهران مهرداد نیما نوید یاسر یاشار منوچهر هوشنگ خسرو ایرج جلال جمال کمال
    فاطمه زهرا مریم زینب معصومه سارا لیلا نرگس سمیه سمیرا الهام الهه مهسا مهناز مهین مینو منیژه مژگان
    نازنین ندا نگار نیلوفر ناهید نسیم پریسا پروین پروانه شیرین شیما شهلا شبنم سحر سپیده سیمین فرزانه
    فریبا فرشته رویا راضیه رقیه زهره طاهره اعظم اکرم آزاده هانیه حمیده ریحانه یاسمن
    پارسا پرهام ساسان سروش مانی ماهان هرمز آیدا بهاره توران سیما شهره شیدا فرنگیس مهتاب مهوش نگین ویدا`),
);

/**
 * Given names and surnames that stemming or spelling correction would turn into a catalogue word.
 * A name that is also an ordinary word, or the start of a catalogue word, does not belong here.
 */
export const CONFUSABLE_NAMES = new Set(
  splitWords(`
    بنیامین رسول ستار صالح عارف کسری بامداد داور سپند تارا دیبا رعنا رزا زرین سونیا شیده عفت گلسا
    لیدا هنگامه آرتام ایراندخت تابان تاجی شهرنوش قدسی لقا ماری مستان نیشا پژوا گلرو
    آراه بارمان بویان جریره دایان ساهی سوبار سورن شهربانو مانا ماکان نگاره وهرز پاکان پرتو
    امینی نظری کرمی خانی ناظری وکیلی کاملی علوی گودرزی نوروزی اصفهانی شیرازی تبریزی قمی مشهدی آقایی
    بابایی خرمی زندی ساعدی قهرمانی`),
);

const SURNAME_ENDING = /([^چ]ی|زاده|پور|نژاد|یان|i|zadeh)$/;
const SURNAME_TITLES = new Set(splitWords('آقای mr mrs ms'));

export function hasSurnameEnding(word: string): boolean {
  return SURNAME_ENDING.test(word);
}

/** Whether the word after `word` is probably a surname. */
export function precedesSurname(word: string | undefined): boolean {
  return word !== undefined && (GIVEN_NAMES.has(word) || SURNAME_TITLES.has(word));
}
