import type {Category} from '../models';

export const CATEGORIES: Category[] = [
  {
    id: 'plumbing',
    name: {fa: 'لوله‌کشی', en: 'Plumbing'},
    synonyms: [],
    parentId: null,
    iconKey: 'pipe-wrench',
  },
  {
    id: 'faucet-installation',
    name: {fa: 'نصب شیرآلات', en: 'Faucet installation'},
    synonyms: [],
    parentId: 'plumbing',
    iconKey: 'faucet',
  },
  {
    id: 'drain-unblocking',
    name: {fa: 'لوله‌بازکنی', en: 'Drain unblocking'},
    synonyms: [],
    parentId: 'plumbing',
    iconKey: 'pipe',
  },
  {
    id: 'electrical',
    name: {fa: 'برق‌کاری', en: 'Electrical'},
    synonyms: [],
    parentId: null,
    iconKey: 'lightbulb-on',
  },
  {
    id: 'light-installation',
    name: {fa: 'نصب لوستر و چراغ', en: 'Light installation'},
    synonyms: [],
    parentId: 'electrical',
    iconKey: 'ceiling-light',
  },
  {
    id: 'heating',
    name: {fa: 'گرمایش', en: 'Heating'},
    synonyms: [],
    parentId: null,
    iconKey: 'water-boiler',
  },
  {
    id: 'wall-water-heater-repair',
    name: {fa: 'تعمیر آبگرمکن دیواری', en: 'Wall water heater repair'},
    synonyms: [],
    parentId: 'heating',
    iconKey: 'water-boiler',
  },
];
