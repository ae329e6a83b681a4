import type {GroupDefinition} from './definition';

export const CONSTRUCTION: GroupDefinition = {
  id: 'construction',
  name: {fa: 'بنایی و بازسازی', en: 'Construction'},
  iconKey: 'wall',
  synonyms: {
    fa: 'ساختمانی، ساخت و ساز، تعمیرات ساختمان',
    en: 'builder, building work',
  },
  skills: [
    {
      id: 'home-renovation',
      name: {fa: 'بازسازی خانه', en: 'Home renovation'},
      iconKey: 'home-edit',
      synonyms: {
        fa: 'نوسازی آپارتمان، پیمانکار بازسازی، بازسازی کامل خانه قدیمی',
        en: 'remodel apartment, contractor, refurbishment, renovate',
      },
    },
    {
      id: 'bathroom-renovation',
      name: {fa: 'بازسازی حمام و آشپزخانه', en: 'Bathroom and kitchen renovation'},
      iconKey: 'bathtub-outline',
      synonyms: {
        fa: 'بازسازی سرویس بهداشتی، بازسازی دستشویی',
        en: 'bathroom remodel, kitchen remodel',
      },
    },
    {
      id: 'masonry',
      name: {fa: 'بنایی و دیوارچینی', en: 'Masonry'},
      iconKey: 'wall',
      synonyms: {
        fa: 'بنا، آجرچینی، تیغه‌کشی، دیوارکشی، هبلکس، خرده‌کاری بنایی',
        en: 'bricklayer, mason, build a wall, brickwork',
      },
    },
    {
      id: 'tiling',
      name: {fa: 'کاشی‌کاری و سرامیک', en: 'Tiling'},
      iconKey: 'view-grid',
      synonyms: {
        fa: 'کاشی‌کار، نصب سرامیک کف، سرامیک‌کار، کاشی لق و شکسته، کاشی حمام، موزاییک، بین‌کابینتی',
        en: 'tiler, ceramic floor tiles, bathroom tiles, backsplash',
      },
    },
    {
      id: 'grouting',
      name: {fa: 'بندکشی', en: 'Grouting'},
      iconKey: 'grid',
      synonyms: {
        fa: 'بندکشی کاشی و سرامیک، درز کاشی، دوغاب',
        en: 'regrout, tile grout, caulking',
      },
    },
    {
      id: 'plastering',
      name: {fa: 'گچ‌کاری', en: 'Plastering'},
      iconKey: 'format-paint',
      synonyms: {
        fa: 'گچ‌کار، سفیدکاری، ترک دیوار، لکه‌گیری گچ، ریختن گچ سقف، طبله',
        en: 'plasterer, wall crack, plaster patch, hole in wall',
      },
    },
    {
      id: 'decorative-plaster',
      name: {fa: 'گچ‌بری و ابزار سقف', en: 'Decorative plasterwork'},
      iconKey: 'pillar',
      synonyms: {
        fa: 'ابزارزنی، گلویی، قاب‌بندی دیوار',
        en: 'cornice, moulding, coving',
      },
    },
    {
      id: 'cement-work',
      name: {fa: 'سیمان‌کاری و بتن‌ریزی', en: 'Cement and concrete work'},
      iconKey: 'bucket-outline',
      synonyms: {
        fa: 'سیمان‌کار، کف‌سازی، شیب‌بندی، آرماتوربندی',
        en: 'screed, rendering, pour concrete',
      },
    },
    {
      id: 'stonework',
      name: {fa: 'سنگ‌کاری', en: 'Stonework'},
      iconKey: 'cube-outline',
      synonyms: {
        fa: 'سنگ‌کار، نصب سنگ پله، سنگ‌فرش، سنگ اسلب، سنگ آنتیک',
        en: 'stone laying, paving, marble, granite',
      },
    },
    {
      id: 'isogam-roofing',
      name: {fa: 'ایزوگام و قیرگونی', en: 'Isogam roofing'},
      iconKey: 'home-roof',
      synonyms: {
        fa: 'عایق پشت‌بام، چکه سقف در باران، نشتی پشت‌بام، نم بام، قیر',
        en: 'roof leak, roofer, bitumen, roof waterproofing, rain leak',
      },
    },
    {
      id: 'waterproofing',
      name: {fa: 'آب‌بندی و عایق رطوبتی', en: 'Waterproofing'},
      iconKey: 'water-off',
      synonyms: {
        fa: 'عایق نانو، آب‌بندی کف حمام، آب‌بندی استخر، رفع نم بدون تخریب',
        en: 'damp proofing, seal bathroom floor, nano coating',
      },
    },
    {
      id: 'insulation',
      name: {fa: 'عایق صوتی و حرارتی', en: 'Sound and heat insulation'},
      iconKey: 'home-thermometer',
      synonyms: {
        fa: 'عایق صدا، صداگیری دیوار، آکوستیک، پشم سنگ، صدای همسایه',
        en: 'soundproofing, thermal insulation, acoustic',
      },
    },
    {
      id: 'asphalt-paving',
      name: {fa: 'آسفالت‌کاری', en: 'Asphalt paving'},
      iconKey: 'road-variant',
      synonyms: {
        fa: 'آسفالت حیاط و بام، لکه‌گیری آسفالت',
        en: 'tarmac, driveway',
      },
    },
    {
      id: 'demolition',
      name: {fa: 'تخریب و کنده‌کاری', en: 'Demolition'},
      iconKey: 'hammer',
      synonyms: {
        fa: 'برداشتن دیوار، پیکور، کرگیری، برش بتن',
        en: 'knock down wall, remove wall, core drilling',
      },
    },
    {
      id: 'facade-work',
      name: {fa: 'اجرا و ترمیم نما', en: 'Facade work'},
      iconKey: 'office-building-outline',
      synonyms: {
        fa: 'نماکاری، نمای کامپوزیت، نمای رومی، آجر نما',
        en: 'cladding, facade repair',
      },
    },
    {
      id: 'rope-access',
      name: {fa: 'کار در ارتفاع و پیچ سنگ نما', en: 'Rope access'},
      iconKey: 'carabiner',
      synonyms: {
        fa: 'راپل، پیچ و رولپلاک نما، افتادن سنگ نما، طناب',
        en: 'abseiling, facade stone anchoring',
      },
    },
    {
      id: 'scaffolding',
      name: {fa: 'نصب داربست', en: 'Scaffolding'},
      iconKey: 'ladder',
      synonyms: {
        fa: 'اجاره داربست فلزی، زیرپایی',
        en: 'scaffold hire',
      },
    },
    {
      id: 'welding',
      name: {fa: 'جوشکاری و آهنگری', en: 'Welding and ironwork'},
      iconKey: 'soldering-iron',
      synonyms: {
        fa: 'جوشکار سیار، آهنگر، جوش در آهنی، اسکلت فلزی',
        en: 'welder, metalwork, blacksmith, weld gate',
      },
    },
    {
      id: 'pitched-roofing',
      name: {fa: 'سقف شیروانی و پوشش حیاط‌خلوت', en: 'Pitched and patio roofing'},
      iconKey: 'home-variant',
      synonyms: {
        fa: 'سقف پاسیو، پلی‌کربنات، ایرانیت، آردواز، ناودان، نورگیر',
        en: 'gutter, polycarbonate roof, skylight',
      },
    },
    {
      id: 'general-labor',
      name: {fa: 'کارگر ساختمانی', en: 'Construction labourer'},
      iconKey: 'account-hard-hat',
      synonyms: {
        fa: 'کارگر ساده، کارگر روزمزد، حمل مصالح',
        en: 'day laborer, manual worker',
      },
    },
    {
      id: 'building-design',
      name: {fa: 'نقشه‌کشی و کارشناسی ساختمان', en: 'Building plans and surveys'},
      iconKey: 'ruler-square-compass',
      synonyms: {
        fa: 'معمار، مهندس ناظر، نقشه‌برداری، نشست ساختمان، مقاوم‌سازی',
        en: 'architect, structural engineer, surveyor, floor plan',
      },
    },
  ],
};
