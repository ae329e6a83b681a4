import type {GroupDefinition} from './definition';

export const BUILDING_SERVICES: GroupDefinition = {
  id: 'building-services',
  name: {fa: 'آسانسور و امور ساختمان', en: 'Lifts and building care'},
  iconKey: 'elevator-passenger',
  synonyms: `
    خدمات مجتمع، نگهداری ساختمان
    facilities, building services`,
  skills: {
    'elevator-repair': {
      name: {fa: 'تعمیر آسانسور', en: 'Lift repair'},
      iconKey: 'elevator',
      synonyms: `
        آسانسور گیر کرده، در آسانسور، سیم‌بکسل، موتور آسانسور، آسانسور، توقف آسانسور بین طبقات
        صدای آسانسور
        elevator repair, stuck elevator, lift, lift out of order`,
    },
    'elevator-maintenance': {
      name: {fa: 'سرویس و نگهداری آسانسور', en: 'Lift maintenance'},
      iconKey: 'elevator-passenger',
      synonyms: `
        سرویس ماهانه آسانسور، استاندارد آسانسور
        elevator service, elevator inspection`,
    },
    'elevator-installation': {
      name: {fa: 'نصب آسانسور و بالابر', en: 'Lift installation'},
      iconKey: 'elevator-up',
      synonyms: `
        بالابر هیدرولیک، بازسازی کابین آسانسور، پله‌پیما
        elevator installation, stairlift`,
    },
    'building-management': {
      name: {fa: 'مدیریت ساختمان', en: 'Building management'},
      iconKey: 'clipboard-list',
      synonyms: `
        مدیر ساختمان، حساب شارژ مجتمع
        property manager, service charge`,
    },
    caretaker: {
      name: {fa: 'سرایداری و نگهبانی', en: 'Caretaker and guard'},
      iconKey: 'account-key',
      synonyms: `
        سرایدار، نگهبان، لابی‌من
        doorman, concierge, security guard`,
    },
    'snow-removal': {
      name: {fa: 'برف‌روبی', en: 'Snow removal'},
      iconKey: 'snowflake-melt',
      synonyms: `
        پارو کردن برف پشت‌بام، یخ‌زدایی
        shovel snow, de-icing`,
    },
  },
};
