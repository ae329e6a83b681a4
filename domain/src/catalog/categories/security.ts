import type {GroupDefinition} from './definition';

export const SECURITY: GroupDefinition = {
  id: 'security',
  name: {fa: 'ایمنی و حفاظت', en: 'Security'},
  iconKey: 'cctv',
  synonyms: `
    سیستم امنیتی، حفاظتی
    safety`,
  skills: {
    'cctv-installation': {
      name: {fa: 'نصب دوربین مداربسته', en: 'CCTV installation'},
      iconKey: 'cctv',
      synonyms: `
        دوربین امنیتی، انتقال تصویر، داهوا، هایک‌ویژن، دوربین مداربسته
        security camera, surveillance, CCTV`,
    },
    'cctv-repair': {
      name: {fa: 'تعمیر دوربین مداربسته', en: 'CCTV repair'},
      iconKey: 'cctv-off',
      synonyms: `
        قطعی تصویر دوربین، دی‌وی‌آر، دوربین ضبط نمی‌کند، دید در شب، هارد دوربین، تصویر تار دوربین
        DVR, camera not recording, night vision`,
    },
    'burglar-alarm': {
      name: {fa: 'نصب و تعمیر دزدگیر اماکن', en: 'Burglar alarm service'},
      iconKey: 'alarm-light',
      synonyms: `
        دزدگیر منزل، دزدگیر مغازه، آژیر
        home alarm, intruder alarm`,
    },
    'fire-alarm': {
      name: {fa: 'سیستم اعلام حریق', en: 'Fire alarm systems'},
      iconKey: 'smoke-detector',
      synonyms: `
        دتکتور دود، حسگر گاز، هشدار آتش‌سوزی، سنسور دود، آژیر حریق
        smoke detector, gas detector, smoke alarm`,
    },
    'fire-extinguisher-service': {
      name: {fa: 'شارژ کپسول آتش‌نشانی', en: 'Fire extinguisher service'},
      iconKey: 'fire-extinguisher',
      synonyms: `
        اطفای حریق، جعبه آتش‌نشانی
        extinguisher refill`,
    },
    'access-control': {
      name: {fa: 'کنترل تردد و حضور و غیاب', en: 'Access control'},
      iconKey: 'fingerprint',
      synonyms: `
        اکسس کنترل، تگ ورود، دستگاه ساعت‌زنی
        card reader, attendance system`,
    },
    'safe-service': {
      name: {fa: 'تعمیر و باز کردن گاوصندوق', en: 'Safe opening and repair'},
      iconKey: 'safe',
      synonyms: `
        رمز گاوصندوق، قفل گاوصندوق
        safe combination, vault`,
    },
  },
};
