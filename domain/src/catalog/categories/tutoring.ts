import type {GroupDefinition} from './definition';

export const TUTORING: GroupDefinition = {
  id: 'tutoring',
  name: {fa: 'تدریس خصوصی', en: 'Tutoring'},
  iconKey: 'school',
  synonyms: {
    fa: 'معلم خصوصی، معلم سرخانه، آموزش، کلاس تقویتی، درس',
    en: 'academic tutor, private teacher, lessons',
  },
  skills: [
    {
      id: 'primary-tutoring',
      name: {fa: 'تدریس دروس ابتدایی', en: 'Primary school tutoring'},
      iconKey: 'human-male-board',
      synonyms: {
        fa: 'معلم دبستان، کلاس اول تا ششم، تکالیف و مشق، دیکته، خواندن و نوشتن',
        en: 'elementary, homework help, first grade',
      },
    },
    {
      id: 'math-tutoring',
      name: {fa: 'تدریس ریاضی', en: 'Maths tutoring'},
      iconKey: 'calculator-variant',
      synonyms: {
        fa: 'ریاضیات، حسابان، هندسه، جبر، ریاضی دبیرستان',
        en: 'math, mathematics, algebra, calculus, geometry',
      },
    },
    {
      id: 'physics-tutoring',
      name: {fa: 'تدریس فیزیک', en: 'Physics tutoring'},
      iconKey: 'atom',
      synonyms: {
        fa: 'فیزیک دبیرستان، فیزیک کنکور',
        en: 'high school physics',
      },
    },
    {
      id: 'chemistry-tutoring',
      name: {fa: 'تدریس شیمی', en: 'Chemistry tutoring'},
      iconKey: 'flask',
      synonyms: {
        fa: 'شیمی کنکور، شیمی آلی',
        en: 'organic chemistry',
      },
    },
    {
      id: 'biology-tutoring',
      name: {fa: 'تدریس زیست و علوم', en: 'Biology and science tutoring'},
      iconKey: 'dna',
      synonyms: {
        fa: 'زیست‌شناسی، علوم تجربی',
        en: 'life science',
      },
    },
    {
      id: 'persian-tutoring',
      name: {fa: 'تدریس ادبیات فارسی', en: 'Persian language and literature'},
      iconKey: 'book-open-page-variant',
      synonyms: {
        fa: 'زبان فارسی، انشا و نگارش، عروض',
        en: 'Farsi lessons, Persian tutor',
      },
    },
    {
      id: 'arabic-tutoring',
      name: {fa: 'تدریس عربی', en: 'Arabic tutoring'},
      iconKey: 'abjad-arabic',
      synonyms: {
        fa: 'مکالمه عربی، قواعد زبان عربی',
        en: 'Arabic grammar',
      },
    },
    {
      id: 'humanities-tutoring',
      name: {fa: 'تدریس علوم انسانی', en: 'Humanities tutoring'},
      iconKey: 'earth',
      synonyms: {
        fa: 'تاریخ، جغرافیا، فلسفه و منطق، اقتصاد',
        en: 'history, geography, philosophy, economics',
      },
    },
    {
      id: 'english-tutoring',
      name: {fa: 'آموزش زبان انگلیسی', en: 'English lessons'},
      iconKey: 'alphabetical-variant',
      synonyms: {
        fa: 'معلم زبان، مکالمه انگلیسی، زبان کودکان، گرامر',
        en: 'English conversation, English speaking',
      },
    },
    {
      id: 'ielts-preparation',
      name: {fa: 'آمادگی آیلتس و تافل', en: 'IELTS and TOEFL preparation'},
      iconKey: 'certificate',
      synonyms: {
        fa: 'کلاس آیلتس، آزمون زبان، دولینگو',
        en: 'IELTS tutor, PTE, GRE',
      },
    },
    {
      id: 'german-tutoring',
      name: {fa: 'آموزش زبان آلمانی', en: 'German lessons'},
      iconKey: 'translate',
      synonyms: {
        fa: 'مکالمه آلمانی، آزمون گوته',
        en: 'Deutsch, Goethe',
      },
    },
    {
      id: 'french-tutoring',
      name: {fa: 'آموزش زبان فرانسه', en: 'French lessons'},
      iconKey: 'eiffel-tower',
      synonyms: {
        fa: 'مکالمه فرانسوی',
        en: 'TCF, DELF',
      },
    },
    {
      id: 'turkish-tutoring',
      name: {fa: 'آموزش ترکی استانبولی', en: 'Turkish lessons'},
      iconKey: 'translate-variant',
      synonyms: {
        fa: 'زبان ترکی',
        en: 'TOMER',
      },
    },
    {
      id: 'spanish-italian-tutoring',
      name: {fa: 'آموزش اسپانیایی و ایتالیایی', en: 'Spanish and Italian lessons'},
      iconKey: 'forum',
      synonyms: {
        fa: 'زبان اسپانیایی، زبان ایتالیایی',
        en: 'DELE, CILS',
      },
    },
    {
      id: 'konkur-counseling',
      name: {fa: 'مشاوره تحصیلی و کنکور', en: 'Konkur and study counselling'},
      iconKey: 'school-outline',
      synonyms: {
        fa: 'مشاور کنکور، انتخاب رشته، برنامه‌ریزی درسی',
        en: 'university entrance exam, study plan, academic advisor',
      },
    },
    {
      id: 'gifted-exam-preparation',
      name: {fa: 'آمادگی تیزهوشان و المپیاد', en: 'Gifted school exam preparation'},
      iconKey: 'trophy',
      synonyms: {
        fa: 'کلاس تیزهوشان، نمونه دولتی، هوش و استعداد',
        en: 'olympiad',
      },
    },
    {
      id: 'university-tutoring',
      name: {fa: 'تدریس دروس دانشگاهی', en: 'University course tutoring'},
      iconKey: 'sigma',
      synonyms: {
        fa: 'آمار، معادلات دیفرانسیل، استاتیک، دروس مهندسی',
        en: 'statistics, engineering, college',
      },
    },
    {
      id: 'accounting-tutoring',
      name: {fa: 'آموزش حسابداری', en: 'Accounting lessons'},
      iconKey: 'finance',
      synonyms: {
        fa: 'نرم‌افزار هلو، سپیدار',
        en: 'bookkeeping',
      },
    },
    {
      id: 'programming-tutoring',
      name: {fa: 'آموزش برنامه‌نویسی', en: 'Programming lessons'},
      iconKey: 'code-braces',
      synonyms: {
        fa: 'پایتون، کدنویسی، طراحی سایت، اسکرچ، رباتیک',
        en: 'coding, Python, JavaScript',
      },
    },
    {
      id: 'computer-tutoring',
      name: {fa: 'آموزش کامپیوتر', en: 'Computer lessons'},
      iconKey: 'monitor-account',
      synonyms: {
        fa: 'اکسل، ورد، فتوشاپ، آموزش کار با گوشی',
        en: 'ICDL, Excel, Photoshop',
      },
    },
    {
      id: 'quran-tutoring',
      name: {fa: 'آموزش قرآن', en: 'Quran lessons'},
      iconKey: 'book-open-variant',
      synonyms: {
        fa: 'تجوید، روخوانی، حفظ قرآن',
        en: 'Koran, tajweed',
      },
    },
    {
      id: 'drawing-lessons',
      name: {fa: 'آموزش نقاشی و طراحی', en: 'Drawing and painting lessons'},
      iconKey: 'draw',
      synonyms: {
        fa: 'نقاشی کودک، سیاه‌قلم، آبرنگ',
        en: 'art teacher, sketching, watercolour',
      },
    },
    {
      id: 'calligraphy-lessons',
      name: {fa: 'آموزش خوشنویسی', en: 'Calligraphy lessons'},
      iconKey: 'fountain-pen-tip',
      synonyms: {
        fa: 'خطاطی، نستعلیق، خط تحریری',
        en: 'handwriting',
      },
    },
    {
      id: 'chess-lessons',
      name: {fa: 'آموزش شطرنج', en: 'Chess lessons'},
      iconKey: 'chess-knight',
      synonyms: {
        fa: 'مربی شطرنج',
        en: 'chess coach',
      },
    },
  ],
};
