import type {GroupDefinition} from './definition';

export const TUTORING: GroupDefinition = {
  id: 'tutoring',
  name: {fa: 'تدریس خصوصی', en: 'Tutoring'},
  iconKey: 'school',
  synonyms: `
    معلم خصوصی، معلم سرخانه، آموزش، کلاس تقویتی، درس، امتحان، مدرسه، متوسطه
    academic tutor, private teacher, lessons, school exam`,
  skills: {
    'primary-tutoring': {
      name: {fa: 'تدریس دروس ابتدایی', en: 'Primary school tutoring'},
      iconKey: 'human-male-board',
      synonyms: `
        معلم دبستان، کلاس اول تا ششم، تکالیف و مشق، دیکته، خواندن و نوشتن، پایه دوم و سوم
        پایه چهارم و پنجم، پیش‌دبستانی
        elementary, homework help, first grade, reading and writing`,
    },
    'math-tutoring': {
      name: {fa: 'تدریس ریاضی', en: 'Maths tutoring'},
      iconKey: 'calculator-variant',
      synonyms: `
        ریاضیات، حسابان، هندسه، جبر، ریاضی دبیرستان، مثلثات، انتگرال و مشتق، احتمال، گسسته
        math, mathematics, algebra, calculus, geometry, trigonometry, fractions, probability`,
    },
    'physics-tutoring': {
      name: {fa: 'تدریس فیزیک', en: 'Physics tutoring'},
      iconKey: 'atom',
      synonyms: `
        فیزیک دبیرستان، فیزیک کنکور، الکتریسیته، حرکت‌شناسی
        high school physics, kinematics`,
    },
    'chemistry-tutoring': {
      name: {fa: 'تدریس شیمی', en: 'Chemistry tutoring'},
      iconKey: 'flask',
      synonyms: `
        شیمی کنکور، شیمی آلی
        organic chemistry`,
    },
    'biology-tutoring': {
      name: {fa: 'تدریس زیست و علوم', en: 'Biology and science tutoring'},
      iconKey: 'dna',
      synonyms: `
        زیست‌شناسی، علوم تجربی، ژنتیک، زمین‌شناسی
        life science, genetics, anatomy`,
    },
    'persian-tutoring': {
      name: {fa: 'تدریس ادبیات فارسی', en: 'Persian language and literature'},
      iconKey: 'book-open-page-variant',
      synonyms: `
        زبان فارسی، انشا و نگارش، عروض، شعر، آرایه ادبی، دستور زبان
        Farsi lessons, Persian tutor, poetry`,
    },
    'arabic-tutoring': {
      name: {fa: 'تدریس عربی', en: 'Arabic tutoring'},
      iconKey: 'abjad-arabic',
      synonyms: `
        مکالمه عربی، قواعد زبان عربی
        Arabic grammar`,
    },
    'humanities-tutoring': {
      name: {fa: 'تدریس علوم انسانی', en: 'Humanities tutoring'},
      iconKey: 'earth',
      synonyms: `
        تاریخ، جغرافیا، فلسفه و منطق، اقتصاد، جامعه‌شناسی، روان‌شناسی، مطالعات اجتماعی، دینی، حقوق
        history, geography, philosophy, economics, sociology, psychology, social studies, law`,
    },
    'english-tutoring': {
      name: {fa: 'آموزش زبان انگلیسی', en: 'English lessons'},
      iconKey: 'alphabetical-variant',
      synonyms: `
        معلم زبان، مکالمه انگلیسی، زبان کودکان، گرامر
        English conversation, English speaking`,
    },
    'ielts-preparation': {
      name: {fa: 'آمادگی آیلتس و تافل', en: 'IELTS and TOEFL preparation'},
      iconKey: 'certificate',
      synonyms: `
        کلاس آیلتس، آزمون زبان، دولینگو
        IELTS tutor, PTE, GRE`,
    },
    'german-tutoring': {
      name: {fa: 'آموزش زبان آلمانی', en: 'German lessons'},
      iconKey: 'translate',
      synonyms: `
        مکالمه آلمانی، آزمون گوته
        Deutsch, Goethe`,
    },
    'french-tutoring': {
      name: {fa: 'آموزش زبان فرانسه', en: 'French lessons'},
      iconKey: 'eiffel-tower',
      synonyms: `
        مکالمه فرانسوی
        TCF, DELF`,
    },
    'turkish-tutoring': {
      name: {fa: 'آموزش ترکی استانبولی', en: 'Turkish lessons'},
      iconKey: 'translate-variant',
      synonyms: `
        زبان ترکی
        TOMER`,
    },
    'spanish-italian-tutoring': {
      name: {fa: 'آموزش اسپانیایی و ایتالیایی', en: 'Spanish and Italian lessons'},
      iconKey: 'forum',
      synonyms: `
        زبان اسپانیایی، زبان ایتالیایی
        DELE, CILS`,
    },
    'konkur-counseling': {
      name: {fa: 'مشاوره تحصیلی و کنکور', en: 'Konkur and study counselling'},
      iconKey: 'school-outline',
      synonyms: `
        مشاور کنکور، انتخاب رشته، برنامه‌ریزی درسی، کنکور
        university entrance exam, study plan, academic advisor`,
    },
    'gifted-exam-preparation': {
      name: {fa: 'آمادگی تیزهوشان و المپیاد', en: 'Gifted school exam preparation'},
      iconKey: 'trophy',
      synonyms: `
        کلاس تیزهوشان، نمونه دولتی، هوش و استعداد
        olympiad`,
    },
    'university-tutoring': {
      name: {fa: 'تدریس دروس دانشگاهی', en: 'University course tutoring'},
      iconKey: 'sigma',
      synonyms: `
        آمار، معادلات دیفرانسیل، استاتیک، دروس مهندسی، ترمودینامیک، مقاومت مصالح، ریاضی عمومی
        متلب، کنکور ارشد
        statistics, engineering, college, thermodynamics, MATLAB`,
    },
    'accounting-tutoring': {
      name: {fa: 'آموزش حسابداری', en: 'Accounting lessons'},
      iconKey: 'finance',
      synonyms: `
        نرم‌افزار هلو، سپیدار، مالیات، دفترداری
        bookkeeping, tax`,
    },
    'programming-tutoring': {
      name: {fa: 'آموزش برنامه‌نویسی', en: 'Programming lessons'},
      iconKey: 'code-braces',
      synonyms: `
        پایتون، کدنویسی، طراحی سایت، اسکرچ، رباتیک، جاوا، جاوااسکریپت، هوش مصنوعی، وردپرس
        coding, Python, JavaScript, Java, web development, SQL`,
    },
    'computer-tutoring': {
      name: {fa: 'آموزش کامپیوتر', en: 'Computer lessons'},
      iconKey: 'monitor-account',
      synonyms: `
        اکسل، ورد، فتوشاپ، آموزش کار با گوشی، پاورپوینت، تایپ، آموزش اتوکد
        ICDL, Excel, Photoshop, PowerPoint, typing`,
    },
    'quran-tutoring': {
      name: {fa: 'آموزش قرآن', en: 'Quran lessons'},
      iconKey: 'book-open-variant',
      synonyms: `
        تجوید، روخوانی، حفظ قرآن
        Koran, tajweed`,
    },
    'drawing-lessons': {
      name: {fa: 'آموزش نقاشی و طراحی', en: 'Drawing and painting lessons'},
      iconKey: 'draw',
      synonyms: `
        نقاشی کودک، سیاه‌قلم، آبرنگ، رنگ روغن روی بوم، طراحی چهره، مدادرنگی
        art teacher, sketching, watercolour, oil painting class`,
    },
    'calligraphy-lessons': {
      name: {fa: 'آموزش خوشنویسی', en: 'Calligraphy lessons'},
      iconKey: 'fountain-pen-tip',
      synonyms: `
        خطاطی، نستعلیق، خط تحریری
        handwriting`,
    },
    'chess-lessons': {
      name: {fa: 'آموزش شطرنج', en: 'Chess lessons'},
      iconKey: 'chess-knight',
      synonyms: `
        مربی شطرنج
        chess coach`,
    },
  },
};
