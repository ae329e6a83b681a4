import type {GroupDefinition} from './definition';

export const CARE: GroupDefinition = {
  id: 'care',
  name: {fa: 'پرستاری و مراقبت', en: 'Care and nursing'},
  iconKey: 'hand-heart',
  synonyms: `
    پرستار، مراقب، خدمات درمانی در منزل
    nurse, carer, caregiver`,
  skills: {
    'elderly-care': {
      name: {fa: 'مراقبت از سالمند', en: 'Elderly care'},
      iconKey: 'human-cane',
      synonyms: `
        پرستار سالمند، نگهداری از پدر و مادر پیر، مادربزرگ، پدربزرگ، آلزایمر، همدم، مسن
        پرستار مادر یا پدر، پیرمرد، پیرزن، پارکینسون، سالخورده
        senior care, old mother or father, grandmother, grandfather, dementia, grandma, grandpa
        aged parents, mom or dad, Alzheimer`,
    },
    'child-care': {
      name: {fa: 'پرستار کودک', en: 'Child care'},
      iconKey: 'baby-carriage',
      synonyms: `
        نگهداری از بچه، مادریار، دایه، بی‌بی‌سیتر
        babysitter, nanny, look after kids, childminder`,
    },
    'newborn-care': {
      name: {fa: 'مراقبت از مادر و نوزاد', en: 'Newborn care'},
      iconKey: 'baby-bottle',
      synonyms: `
        پرستار نوزاد، بعد از زایمان، ماما، شیردهی، زائو، زردی نوزاد
        baby nurse, postpartum, midwife, infant, breastfeeding`,
    },
    'patient-care': {
      name: {fa: 'مراقبت از بیمار', en: 'Patient care'},
      iconKey: 'bed-outline',
      synonyms: `
        پرستار بیمار، همراه بیمار در بیمارستان، بعد از عمل جراحی، مریض، بهیار، معلول
        home nurse, after surgery, hospital companion, disability`,
    },
    'home-injection': {
      name: {fa: 'تزریقات و سرم در منزل', en: 'Injections at home'},
      iconKey: 'needle',
      synonyms: `
        آمپول، وصل کردن سرم، تزریق، سرم‌تراپی، تزریقاتی، انسولین، پنی‌سیلین
        IV drip, shot, infusion, insulin`,
    },
    'wound-care': {
      name: {fa: 'پانسمان و مراقبت از زخم', en: 'Wound care'},
      iconKey: 'bandage',
      synonyms: `
        کشیدن بخیه، زخم بستر، تعویض سوند، زخم دیابتی، پانسمان سوختگی
        dressing, stitches, bedsore, catheter, bandage`,
    },
    'home-doctor': {
      name: {fa: 'ویزیت پزشک در منزل', en: 'Doctor home visit'},
      iconKey: 'doctor',
      synonyms: `
        دکتر در خانه، پزشک عمومی، نوار قلب، دکتر، تب و سرماخوردگی، معاینه، فشار خون
        GP, physician, house call, fever, flu`,
    },
    'home-lab-test': {
      name: {fa: 'آزمایش در منزل', en: 'Lab tests at home'},
      iconKey: 'test-tube',
      synonyms: `
        نمونه‌گیری، آزمایش خون، خون‌گیری، چکاپ، آزمایش قند و تیروئید، آزمایشگاه، تست
        blood test, sample collection, urine test, checkup`,
    },
    physiotherapy: {
      name: {fa: 'فیزیوتراپی در منزل', en: 'Physiotherapy'},
      iconKey: 'human-handsup',
      synonyms: `
        فیزیوتراپ، توان‌بخشی، کمردرد، زانودرد، سکته، درد کمر و گردن، درد زانو، دیسک کمر
        ورزش‌درمانی، آرتروز، سیاتیک، درد شانه
        physio, physical therapy, rehabilitation, back pain, knee pain, neck pain, stroke
        sciatica, shoulder pain, injury`,
    },
    'speech-therapy': {
      name: {fa: 'گفتاردرمانی و کاردرمانی', en: 'Speech and occupational therapy'},
      iconKey: 'account-voice',
      synonyms: `
        لکنت، تأخیر گفتار، اوتیسم، دیر حرف زدن کودک، تلفظ، صحبت کردن
        stutter, autism, speech therapist, late talker, lisp`,
    },
    housekeeper: {
      name: {fa: 'خدمتکار و کمک‌کار خانه', en: 'Housekeeper'},
      iconKey: 'home-account',
      synonyms: `
        مستخدم، امور منزل، خانه‌دار
        domestic help, live-in maid`,
    },
  },
};
