import type {GroupDefinition} from './definition';

export const DECORATION: GroupDefinition = {
  id: 'decoration',
  name: {fa: 'نقاشی و دکوراسیون', en: 'Decorating'},
  iconKey: 'format-paint',
  synonyms: `
    دکور، تزئینات داخلی
    decoration, decor, decorator`,
  skills: {
    'house-painting': {
      name: {fa: 'نقاشی ساختمان', en: 'House painting'},
      iconKey: 'format-paint',
      synonyms: `
        نقاش، رنگ دیوار، رنگ زدن خانه، رنگ‌آمیزی اتاق، رنگ سقف، رنگ روغنی و پلاستیک، رنگ‌کار
        نقاشی خانه، نقاشی آپارتمان و واحد، پوسته شدن رنگ، اکریلیک
        painter, paint walls, repaint room, paint ceiling, paint apartment, paint bedroom
        peeling paint, interior painting`,
    },
    'decorative-painting': {
      name: {fa: 'پتینه و میکروسمنت', en: 'Decorative wall finishes'},
      iconKey: 'palette',
      synonyms: `
        بلکا، کنیتکس، ورق طلا، نقاشی دیواری، مولتی‌کالر، رنگ دکوراتیو، تکسچر، استاکو
        patina, microcement, mural, textured paint, feature wall, stucco`,
    },
    'metal-painting': {
      name: {fa: 'رنگ در و نرده فلزی', en: 'Metal painting'},
      iconKey: 'spray',
      synonyms: `
        ضدزنگ، رنگ در پارکینگ، رنگ آهن، زنگ‌زدگی
        paint railings, rust, paint gate`,
    },
    wallpapering: {
      name: {fa: 'نصب کاغذ دیواری', en: 'Wallpapering'},
      iconKey: 'wallpaper',
      synonyms: `
        پوستر دیواری، کندن کاغذ دیواری
        hang wallpaper, wallpaper removal`,
    },
    'laminate-flooring': {
      name: {fa: 'نصب پارکت و لمینت', en: 'Parquet and laminate flooring'},
      iconKey: 'floor-plan',
      synonyms: `
        پارکت‌کار، تعمیر پارکت، لمینیت، ساب پارکت، باد کردن پارکت
        wood floor, hardwood, floor sanding`,
    },
    'vinyl-flooring': {
      name: {fa: 'نصب کف‌پوش', en: 'Vinyl flooring'},
      iconKey: 'texture',
      synonyms: `
        کف‌پوش پی‌وی‌سی، کف‌پوش رولی، تاتامی
        PVC floor, linoleum`,
    },
    'epoxy-flooring': {
      name: {fa: 'کف‌پوش اپوکسی', en: 'Epoxy flooring'},
      iconKey: 'layers',
      synonyms: `
        رزین کف، کف سه‌بعدی
        resin floor`,
    },
    'carpet-fitting': {
      name: {fa: 'نصب موکت', en: 'Carpet fitting'},
      iconKey: 'rug',
      synonyms: `
        موکت‌کار، برش و چسباندن موکت
        lay carpet, moquette installation`,
    },
    'false-ceiling': {
      name: {fa: 'کناف و سقف کاذب', en: 'Drywall and false ceilings'},
      iconKey: 'view-dashboard',
      synonyms: `
        کناف‌کار، سقف کشسان، تایل سقف، آسمان مجازی، باکس نور، رابیتس، سقف پی‌وی‌سی حمام
        Knauf, plasterboard, suspended ceiling, gypsum board, drop ceiling`,
    },
    'wall-panels': {
      name: {fa: 'نصب دیوارپوش', en: 'Wall panelling'},
      iconKey: 'view-column',
      synonyms: `
        ماربل‌شیت، پنل سه‌بعدی، دیوارکوب چوبی
        wall panels, marble sheet`,
    },
    skirting: {
      name: {fa: 'نصب قرنیز', en: 'Skirting boards'},
      iconKey: 'border-bottom-variant',
      synonyms: `
        قرنیز چوبی، تعویض قرنیز
        baseboard`,
    },
    'curtain-installation': {
      name: {fa: 'نصب پرده', en: 'Curtain installation'},
      iconKey: 'curtains',
      synonyms: `
        میل پرده، چوب‌پرده، ریل پرده
        curtain rod, hang curtains, curtain rail`,
    },
    'blind-service': {
      name: {fa: 'نصب و تعمیر پرده زبرا و کرکره‌ای', en: 'Window blind service'},
      iconKey: 'blinds',
      synonyms: `
        پرده شید، پرده برقی، لوردراپه، زنجیر پرده، نخ پرده، پرده کرکره
        zebra blinds, roller shade, venetian`,
    },
    'wall-mounting': {
      name: {fa: 'دریل‌کاری و نصب تابلو', en: 'Picture and shelf hanging'},
      iconKey: 'image-frame',
      synonyms: `
        نصب شلف، نصب قاب و ساعت، سوراخ‌کاری دیوار، نصب جاحوله‌ای، بند رخت، خرده‌کاری، آچار فرانسه
        آویزان کردن تابلو، پیچ و رولپلاک، اکسسوری حمام، بارفیکس
        handyman, drilling, hang pictures, mount shelf, odd jobs, hang painting, towel holder
        drill holes`,
    },
    'mirror-work': {
      name: {fa: 'نصب آینه و آینه‌کاری', en: 'Mirror installation'},
      iconKey: 'mirror-rectangle',
      synonyms: `
        آینه دکوراتیو، آینه قدی، آینه دستشویی
        hang mirror, mirror wall`,
    },
    'interior-design': {
      name: {fa: 'طراحی داخلی', en: 'Interior design'},
      iconKey: 'lamp',
      synonyms: `
        طراح دکوراسیون، چیدمان منزل، دیزاین، دیزاینر
        interior designer, home styling`,
    },
    'partition-installation': {
      name: {fa: 'نصب پارتیشن', en: 'Partition installation'},
      iconKey: 'view-split-vertical',
      synonyms: `
        پارتیشن اداری، دیوار جداکننده
        room divider, office partition`,
    },
  },
};
