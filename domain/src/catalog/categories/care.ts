import type {GroupDefinition} from './definition';

export const CARE: GroupDefinition = {
  id: 'care',
  name: {fa: 'پرستاری و مراقبت', en: 'Care and nursing'},
  iconKey: 'hand-heart',
  synonyms: {
    fa: 'پرستار، مراقب، خدمات درمانی در منزل',
    en: 'nurse, carer, caregiver',
  },
  skills: [
    {
      id: 'elderly-care',
      name: {fa: 'مراقبت از سالمند', en: 'Elderly care'},
      iconKey: 'human-cane',
      synonyms: {
        fa: 'پرستار سالمند، نگهداری از پدر و مادر پیر، مادربزرگ، پدربزرگ، آلزایمر، همدم، مسن، پرستار مادر یا پدر',
        en: 'senior care, old mother or father, grandmother, grandfather, dementia',
      },
    },
    {
      id: 'child-care',
      name: {fa: 'پرستار کودک', en: 'Child care'},
      iconKey: 'baby-carriage',
      synonyms: {
        fa: 'نگهداری از بچه، مادریار، دایه',
        en: 'babysitter, nanny, look after kids',
      },
    },
    {
      id: 'newborn-care',
      name: {fa: 'مراقبت از مادر و نوزاد', en: 'Newborn care'},
      iconKey: 'baby-bottle',
      synonyms: {
        fa: 'پرستار نوزاد، بعد از زایمان، ماما، شیردهی',
        en: 'baby nurse, postpartum, midwife',
      },
    },
    {
      id: 'patient-care',
      name: {fa: 'مراقبت از بیمار', en: 'Patient care'},
      iconKey: 'bed-outline',
      synonyms: {
        fa: 'پرستار بیمار، همراه بیمار در بیمارستان، بعد از عمل جراحی، مریض، بهیار، معلول',
        en: 'home nurse, after surgery, hospital companion, disability',
      },
    },
    {
      id: 'home-injection',
      name: {fa: 'تزریقات و سرم در منزل', en: 'Injections at home'},
      iconKey: 'needle',
      synonyms: {
        fa: 'آمپول، وصل کردن سرم، تزریق، سرم‌تراپی',
        en: 'IV drip, shot, infusion',
      },
    },
    {
      id: 'wound-care',
      name: {fa: 'پانسمان و مراقبت از زخم', en: 'Wound care'},
      iconKey: 'bandage',
      synonyms: {
        fa: 'کشیدن بخیه، زخم بستر، تعویض سوند',
        en: 'dressing, stitches, bedsore, catheter',
      },
    },
    {
      id: 'home-doctor',
      name: {fa: 'ویزیت پزشک در منزل', en: 'Doctor home visit'},
      iconKey: 'doctor',
      synonyms: {
        fa: 'دکتر در خانه، پزشک عمومی، نوار قلب',
        en: 'GP, physician, house call',
      },
    },
    {
      id: 'home-lab-test',
      name: {fa: 'آزمایش در منزل', en: 'Lab tests at home'},
      iconKey: 'test-tube',
      synonyms: {
        fa: 'نمونه‌گیری، آزمایش خون، خون‌گیری، چکاپ',
        en: 'blood test, sample collection',
      },
    },
    {
      id: 'physiotherapy',
      name: {fa: 'فیزیوتراپی در منزل', en: 'Physiotherapy'},
      iconKey: 'human-handsup',
      synonyms: {
        fa: 'فیزیوتراپ، توان‌بخشی، کمردرد، زانودرد، سکته',
        en: 'physio, physical therapy, rehabilitation, back pain',
      },
    },
    {
      id: 'speech-therapy',
      name: {fa: 'گفتاردرمانی و کاردرمانی', en: 'Speech and occupational therapy'},
      iconKey: 'account-voice',
      synonyms: {
        fa: 'لکنت، تأخیر گفتار، اوتیسم',
        en: 'stutter, autism, speech therapist',
      },
    },
    {
      id: 'housekeeper',
      name: {fa: 'خدمتکار و کمک‌کار خانه', en: 'Housekeeper'},
      iconKey: 'home-account',
      synonyms: {
        fa: 'مستخدم، امور منزل، خانه‌دار',
        en: 'domestic help, live-in maid',
      },
    },
  ],
};
