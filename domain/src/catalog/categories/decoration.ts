import type {GroupDefinition} from './definition';

export const DECORATION: GroupDefinition = {
  id: 'decoration',
  name: {fa: 'نقاشی و دکوراسیون', en: 'Decorating'},
  iconKey: 'format-paint',
  synonyms: {
    fa: 'دکور، تزئینات داخلی',
    en: 'decoration, decor, decorator',
  },
  skills: [
    {
      id: 'house-painting',
      name: {fa: 'نقاشی ساختمان', en: 'House painting'},
      iconKey: 'format-paint',
      synonyms: {
        fa: 'نقاش، رنگ دیوار، رنگ زدن خانه، رنگ‌آمیزی اتاق، رنگ سقف، رنگ روغنی و پلاستیک، رنگ‌کار',
        en: 'painter, paint walls, repaint room, paint ceiling, paint apartment, paint bedroom, naghashi',
      },
    },
    {
      id: 'decorative-painting',
      name: {fa: 'پتینه و میکروسمنت', en: 'Decorative wall finishes'},
      iconKey: 'palette',
      synonyms: {
        fa: 'بلکا، کنیتکس، ورق طلا، نقاشی دیواری، مولتی‌کالر',
        en: 'patina, microcement, mural, textured paint',
      },
    },
    {
      id: 'metal-painting',
      name: {fa: 'رنگ در و نرده فلزی', en: 'Metal painting'},
      iconKey: 'spray',
      synonyms: {
        fa: 'ضدزنگ، رنگ در پارکینگ، رنگ آهن، زنگ‌زدگی',
        en: 'paint railings, rust, paint gate',
      },
    },
    {
      id: 'wallpapering',
      name: {fa: 'نصب کاغذ دیواری', en: 'Wallpapering'},
      iconKey: 'wallpaper',
      synonyms: {
        fa: 'پوستر دیواری، کندن کاغذ دیواری',
        en: 'hang wallpaper, wallpaper removal',
      },
    },
    {
      id: 'laminate-flooring',
      name: {fa: 'نصب پارکت و لمینت', en: 'Parquet and laminate flooring'},
      iconKey: 'floor-plan',
      synonyms: {
        fa: 'پارکت‌کار، تعمیر پارکت، لمینیت، ساب پارکت',
        en: 'wood floor, hardwood, floor sanding',
      },
    },
    {
      id: 'vinyl-flooring',
      name: {fa: 'نصب کف‌پوش', en: 'Vinyl flooring'},
      iconKey: 'texture',
      synonyms: {
        fa: 'کف‌پوش پی‌وی‌سی، کف‌پوش رولی، تاتامی',
        en: 'PVC floor, linoleum',
      },
    },
    {
      id: 'epoxy-flooring',
      name: {fa: 'کف‌پوش اپوکسی', en: 'Epoxy flooring'},
      iconKey: 'layers',
      synonyms: {
        fa: 'رزین کف، کف سه‌بعدی',
        en: 'resin floor',
      },
    },
    {
      id: 'carpet-fitting',
      name: {fa: 'نصب موکت', en: 'Carpet fitting'},
      iconKey: 'rug',
      synonyms: {
        fa: 'موکت‌کار، برش و چسباندن موکت',
        en: 'lay carpet, moquette installation',
      },
    },
    {
      id: 'false-ceiling',
      name: {fa: 'کناف و سقف کاذب', en: 'Drywall and false ceilings'},
      iconKey: 'view-dashboard',
      synonyms: {
        fa: 'کناف‌کار، سقف کشسان، تایل سقف، آسمان مجازی',
        en: 'Knauf, plasterboard, suspended ceiling, gypsum board',
      },
    },
    {
      id: 'wall-panels',
      name: {fa: 'نصب دیوارپوش', en: 'Wall panelling'},
      iconKey: 'view-column',
      synonyms: {
        fa: 'ماربل‌شیت، پنل سه‌بعدی، دیوارکوب چوبی',
        en: 'wall panels, marble sheet',
      },
    },
    {
      id: 'skirting',
      name: {fa: 'نصب قرنیز', en: 'Skirting boards'},
      iconKey: 'border-bottom-variant',
      synonyms: {
        fa: 'قرنیز چوبی، تعویض قرنیز',
        en: 'baseboard',
      },
    },
    {
      id: 'curtain-installation',
      name: {fa: 'نصب پرده', en: 'Curtain installation'},
      iconKey: 'curtains',
      synonyms: {
        fa: 'میل پرده، چوب‌پرده، ریل پرده',
        en: 'curtain rod, hang curtains, curtain rail',
      },
    },
    {
      id: 'blind-service',
      name: {fa: 'نصب و تعمیر پرده زبرا و کرکره‌ای', en: 'Window blind service'},
      iconKey: 'blinds',
      synonyms: {
        fa: 'پرده شید، پرده برقی، لوردراپه، زنجیر پرده',
        en: 'zebra blinds, roller shade, venetian',
      },
    },
    {
      id: 'wall-mounting',
      name: {fa: 'دریل‌کاری و نصب تابلو', en: 'Picture and shelf hanging'},
      iconKey: 'image-frame',
      synonyms: {
        fa: 'نصب شلف، نصب قاب و ساعت، سوراخ‌کاری دیوار، نصب جاحوله‌ای، بند رخت، خرده‌کاری، آچار فرانسه',
        en: 'handyman, drilling, hang pictures, mount shelf, odd jobs',
      },
    },
    {
      id: 'mirror-work',
      name: {fa: 'نصب آینه و آینه‌کاری', en: 'Mirror installation'},
      iconKey: 'mirror-rectangle',
      synonyms: {
        fa: 'آینه دکوراتیو، آینه قدی، آینه دستشویی',
        en: 'hang mirror, mirror wall',
      },
    },
    {
      id: 'interior-design',
      name: {fa: 'طراحی داخلی', en: 'Interior design'},
      iconKey: 'lamp',
      synonyms: {
        fa: 'طراح دکوراسیون، چیدمان منزل، دیزاین، دیزاینر',
        en: 'interior designer, home styling',
      },
    },
    {
      id: 'partition-installation',
      name: {fa: 'نصب پارتیشن', en: 'Partition installation'},
      iconKey: 'view-split-vertical',
      synonyms: {
        fa: 'پارتیشن اداری، دیوار جداکننده',
        en: 'room divider, office partition',
      },
    },
  ],
};
