import type {GroupDefinition} from './definition';

export const PETS: GroupDefinition = {
  id: 'pets',
  name: {fa: 'حیوانات خانگی', en: 'Pets'},
  iconKey: 'paw',
  synonyms: {
    fa: 'حیوان خانگی، پت',
    en: 'animals',
  },
  skills: [
    {
      id: 'home-vet',
      name: {fa: 'دامپزشک در منزل', en: 'Home vet'},
      iconKey: 'medical-bag',
      synonyms: {
        fa: 'واکسن سگ و گربه، دامپزشکی، گربه یا سگ مریض، دکتر حیوانات',
        en: 'veterinarian, pet vaccination, sick cat or dog',
      },
    },
    {
      id: 'pet-grooming',
      name: {fa: 'آرایش و شستشوی حیوانات', en: 'Pet grooming'},
      iconKey: 'dog',
      synonyms: {
        fa: 'اصلاح موی سگ و گربه، گرومینگ',
        en: 'dog grooming, cat haircut, dog wash',
      },
    },
    {
      id: 'pet-sitting',
      name: {fa: 'نگهداری از حیوانات', en: 'Pet sitting'},
      iconKey: 'cat',
      synonyms: {
        fa: 'پانسیون سگ و گربه، گرداندن سگ',
        en: 'dog walker, cat sitter, boarding',
      },
    },
    {
      id: 'dog-training',
      name: {fa: 'تربیت سگ', en: 'Dog training'},
      iconKey: 'dog-service',
      synonyms: {
        fa: 'مربی سگ، آموزش توله',
        en: 'puppy trainer, obedience',
      },
    },
    {
      id: 'aquarium-service',
      name: {fa: 'ساخت و سرویس آکواریوم', en: 'Aquarium service'},
      iconKey: 'fishbowl',
      synonyms: {
        fa: 'نظافت آکواریوم، ماهی زینتی',
        en: 'fish tank cleaning',
      },
    },
  ],
};
