import type {GroupDefinition} from './definition';

export const BUILDING_SERVICES: GroupDefinition = {
  id: 'building-services',
  name: {fa: 'آسانسور و امور ساختمان', en: 'Lifts and building care'},
  iconKey: 'elevator-passenger',
  synonyms: {
    fa: 'خدمات مجتمع، نگهداری ساختمان',
    en: 'facilities, building services',
  },
  skills: [
    {
      id: 'elevator-repair',
      name: {fa: 'تعمیر آسانسور', en: 'Lift repair'},
      iconKey: 'elevator',
      synonyms: {
        fa: 'آسانسور گیر کرده، در آسانسور، سیم‌بکسل، موتور آسانسور',
        en: 'elevator repair, stuck elevator',
      },
    },
    {
      id: 'elevator-maintenance',
      name: {fa: 'سرویس و نگهداری آسانسور', en: 'Lift maintenance'},
      iconKey: 'elevator-passenger',
      synonyms: {
        fa: 'سرویس ماهانه آسانسور، استاندارد آسانسور',
        en: 'elevator service, elevator inspection',
      },
    },
    {
      id: 'elevator-installation',
      name: {fa: 'نصب آسانسور و بالابر', en: 'Lift installation'},
      iconKey: 'elevator-up',
      synonyms: {
        fa: 'بالابر هیدرولیک، بازسازی کابین آسانسور، پله‌پیما',
        en: 'elevator installation, stairlift',
      },
    },
    {
      id: 'building-management',
      name: {fa: 'مدیریت ساختمان', en: 'Building management'},
      iconKey: 'clipboard-list',
      synonyms: {
        fa: 'مدیر ساختمان، حساب شارژ مجتمع',
        en: 'property manager, service charge',
      },
    },
    {
      id: 'caretaker',
      name: {fa: 'سرایداری و نگهبانی', en: 'Caretaker and guard'},
      iconKey: 'account-key',
      synonyms: {
        fa: 'سرایدار، نگهبان، لابی‌من',
        en: 'doorman, concierge, security guard',
      },
    },
    {
      id: 'snow-removal',
      name: {fa: 'برف‌روبی', en: 'Snow removal'},
      iconKey: 'snowflake-melt',
      synonyms: {
        fa: 'پارو کردن برف پشت‌بام، یخ‌زدایی',
        en: 'shovel snow, de-icing',
      },
    },
  ],
};
