import type {GroupDefinition} from './definition';

export const SECURITY: GroupDefinition = {
  id: 'security',
  name: {fa: 'ایمنی و حفاظت', en: 'Security'},
  iconKey: 'cctv',
  synonyms: {
    fa: 'سیستم امنیتی، حفاظتی',
    en: 'safety',
  },
  skills: [
    {
      id: 'cctv-installation',
      name: {fa: 'نصب دوربین مداربسته', en: 'CCTV installation'},
      iconKey: 'cctv',
      synonyms: {
        fa: 'دوربین امنیتی، انتقال تصویر، داهوا، هایک‌ویژن، دوربین مداربسته',
        en: 'security camera, surveillance, CCTV',
      },
    },
    {
      id: 'cctv-repair',
      name: {fa: 'تعمیر دوربین مداربسته', en: 'CCTV repair'},
      iconKey: 'cctv-off',
      synonyms: {
        fa: 'قطعی تصویر دوربین، دی‌وی‌آر، دوربین ضبط نمی‌کند',
        en: 'DVR, camera not recording',
      },
    },
    {
      id: 'burglar-alarm',
      name: {fa: 'نصب و تعمیر دزدگیر اماکن', en: 'Burglar alarm service'},
      iconKey: 'alarm-light',
      synonyms: {
        fa: 'دزدگیر منزل، دزدگیر مغازه، آژیر',
        en: 'home alarm, intruder alarm',
      },
    },
    {
      id: 'fire-alarm',
      name: {fa: 'سیستم اعلام حریق', en: 'Fire alarm systems'},
      iconKey: 'smoke-detector',
      synonyms: {
        fa: 'دتکتور دود، حسگر گاز، هشدار آتش‌سوزی',
        en: 'smoke detector, gas detector',
      },
    },
    {
      id: 'fire-extinguisher-service',
      name: {fa: 'شارژ کپسول آتش‌نشانی', en: 'Fire extinguisher service'},
      iconKey: 'fire-extinguisher',
      synonyms: {
        fa: 'اطفای حریق، جعبه آتش‌نشانی',
        en: 'extinguisher refill',
      },
    },
    {
      id: 'access-control',
      name: {fa: 'کنترل تردد و حضور و غیاب', en: 'Access control'},
      iconKey: 'fingerprint',
      synonyms: {
        fa: 'اکسس کنترل، تگ ورود، دستگاه ساعت‌زنی',
        en: 'card reader, attendance system',
      },
    },
    {
      id: 'safe-service',
      name: {fa: 'تعمیر و باز کردن گاوصندوق', en: 'Safe opening and repair'},
      iconKey: 'safe',
      synonyms: {
        fa: 'رمز گاوصندوق، قفل گاوصندوق',
        en: 'safe combination, vault',
      },
    },
  ],
};
