import type {GroupDefinition} from './definition';

export const PETS: GroupDefinition = {
  id: 'pets',
  name: {fa: 'حیوانات خانگی', en: 'Pets'},
  iconKey: 'paw',
  synonyms: `
    حیوان خانگی، پت
    animals`,
  skills: {
    'home-vet': {
      name: {fa: 'دامپزشک در منزل', en: 'Home vet'},
      iconKey: 'medical-bag',
      synonyms: `
        واکسن سگ و گربه، دامپزشکی، گربه یا سگ مریض، دکتر حیوانات، واکسن هاری، عقیم‌سازی
        طوطی و پرنده مریض، خرگوش، سگ یا گربه غذا نمی‌خورد، استفراغ و اسهال حیوان
        veterinarian, pet vaccination, sick cat or dog, rabies, neutering, parrot, dog not eating
        cat vomiting`,
    },
    'pet-grooming': {
      name: {fa: 'آرایش و شستشوی حیوانات', en: 'Pet grooming'},
      iconKey: 'dog',
      synonyms: `
        اصلاح موی سگ و گربه، گرومینگ، ناخن گربه و سگ
        dog grooming, cat haircut, dog wash`,
    },
    'pet-sitting': {
      name: {fa: 'نگهداری از حیوانات', en: 'Pet sitting'},
      iconKey: 'cat',
      synonyms: `
        پانسیون سگ و گربه، گرداندن سگ
        dog walker, cat sitter, boarding`,
    },
    'dog-training': {
      name: {fa: 'تربیت سگ', en: 'Dog training'},
      iconKey: 'dog-service',
      synonyms: `
        مربی سگ، آموزش توله، پارس کردن، گاز گرفتن سگ
        puppy trainer, obedience, barking, puppy bites`,
    },
    'aquarium-service': {
      name: {fa: 'ساخت و سرویس آکواریوم', en: 'Aquarium service'},
      iconKey: 'fishbowl',
      synonyms: `
        نظافت آکواریوم، ماهی زینتی
        fish tank cleaning`,
    },
  },
};
