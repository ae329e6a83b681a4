import type {GroupDefinition} from './definition';

export const CONSTRUCTION: GroupDefinition = {
  id: 'construction',
  name: {fa: 'بنایی و بازسازی', en: 'Construction'},
  iconKey: 'wall',
  synonyms: `
    ساختمانی، ساخت و ساز، تعمیرات ساختمان
    builder, building work`,
  skills: {
    'home-renovation': {
      name: {fa: 'بازسازی خانه', en: 'Home renovation'},
      iconKey: 'home-edit',
      synonyms: `
        نوسازی آپارتمان، پیمانکار بازسازی، بازسازی کامل خانه قدیمی
        remodel apartment, contractor, refurbishment, renovate`,
    },
    'bathroom-renovation': {
      name: {fa: 'بازسازی حمام و آشپزخانه', en: 'Bathroom and kitchen renovation'},
      iconKey: 'bathtub-outline',
      synonyms: `
        بازسازی سرویس بهداشتی، بازسازی دستشویی، بازسازی حمام و دستشویی
        bathroom remodel, kitchen remodel`,
    },
    masonry: {
      name: {fa: 'بنایی و دیوارچینی', en: 'Masonry'},
      iconKey: 'wall',
      synonyms: `
        بنا، آجرچینی، تیغه‌کشی، دیوارکشی، هبلکس، خرده‌کاری بنایی، اوستا بنا، استادکار، بلوک‌چینی
        دیوار حیاط
        bricklayer, mason, build a wall, brickwork`,
    },
    tiling: {
      name: {fa: 'کاشی‌کاری و سرامیک', en: 'Tiling'},
      iconKey: 'view-grid',
      synonyms: `
        کاشی‌کار، نصب سرامیک کف، سرامیک‌کار، کاشی لق و شکسته، کاشی حمام، موزاییک، بین‌کابینتی
        بلند شدن سرامیک، افتادن کاشی، تعویض کاشی، پرسلان، ریختن کاشی
        tiler, ceramic floor tiles, bathroom tiles, backsplash, loose tiles, cracked tile
        porcelain`,
    },
    grouting: {
      name: {fa: 'بندکشی', en: 'Grouting'},
      iconKey: 'grid',
      synonyms: `
        بندکشی کاشی و سرامیک، درز کاشی، دوغاب، سیاهی لای کاشی، بند سرامیک
        regrout, tile grout, caulking`,
    },
    plastering: {
      name: {fa: 'گچ‌کاری', en: 'Plastering'},
      iconKey: 'format-paint',
      synonyms: `
        گچ‌کار، سفیدکاری، ترک دیوار، لکه‌گیری گچ، ریختن گچ سقف، طبله، باد کردن گچ، سوراخ دیوار
        ترک سقف، بتونه‌کاری
        plasterer, wall crack, plaster patch, hole in wall, ceiling crack, crumbling plaster`,
    },
    'decorative-plaster': {
      name: {fa: 'گچ‌بری و ابزار سقف', en: 'Decorative plasterwork'},
      iconKey: 'pillar',
      synonyms: `
        ابزارزنی، گلویی، قاب‌بندی دیوار
        cornice, moulding, coving`,
    },
    'cement-work': {
      name: {fa: 'سیمان‌کاری و بتن‌ریزی', en: 'Cement and concrete work'},
      iconKey: 'bucket-outline',
      synonyms: `
        سیمان‌کار، کف‌سازی، شیب‌بندی، آرماتوربندی، سیمان سفید، سیمان دیوار و کف، پلاستر، ملات
        screed, rendering, pour concrete, mortar, concrete slab`,
    },
    stonework: {
      name: {fa: 'سنگ‌کاری', en: 'Stonework'},
      iconKey: 'cube-outline',
      synonyms: `
        سنگ‌کار، نصب سنگ پله، سنگ‌فرش، سنگ اسلب، سنگ آنتیک، سنگ کف و دیوار، گرانیت، مرمر، تراورتن
        stone laying, paving, marble, granite, travertine, stone steps`,
    },
    'isogam-roofing': {
      name: {fa: 'ایزوگام و قیرگونی', en: 'Isogam roofing'},
      iconKey: 'home-roof',
      synonyms: `
        عایق پشت‌بام، چکه سقف در باران، نشتی پشت‌بام، نم بام، قیر، عایق‌کاری بام، پارگی ایزوگام
        نم سقف طبقه آخر
        roof leak, roofer, bitumen, roof waterproofing, rain leak`,
    },
    waterproofing: {
      name: {fa: 'آب‌بندی و عایق رطوبتی', en: 'Waterproofing'},
      iconKey: 'water-off',
      synonyms: `
        عایق نانو، آب‌بندی کف حمام، آب‌بندی استخر، رفع نم بدون تخریب، آب‌بندی سرویس و بالکن
        عایق کف دستشویی
        damp proofing, seal bathroom floor, nano coating`,
    },
    insulation: {
      name: {fa: 'عایق صوتی و حرارتی', en: 'Sound and heat insulation'},
      iconKey: 'home-thermometer',
      synonyms: `
        عایق صدا، صداگیری دیوار، آکوستیک، پشم سنگ، صدای همسایه
        soundproofing, thermal insulation, acoustic`,
    },
    'asphalt-paving': {
      name: {fa: 'آسفالت‌کاری', en: 'Asphalt paving'},
      iconKey: 'road-variant',
      synonyms: `
        آسفالت حیاط و بام، لکه‌گیری آسفالت
        tarmac, driveway`,
    },
    demolition: {
      name: {fa: 'تخریب و کنده‌کاری', en: 'Demolition'},
      iconKey: 'hammer',
      synonyms: `
        برداشتن دیوار، پیکور، کرگیری، برش بتن، خراب کردن دیوار، اپن کردن آشپزخانه، کندن کاشی
        knock down wall, remove wall, core drilling, tear down`,
    },
    'facade-work': {
      name: {fa: 'اجرا و ترمیم نما', en: 'Facade work'},
      iconKey: 'office-building-outline',
      synonyms: `
        نماکاری، نمای کامپوزیت، نمای رومی، آجر نما، ریختن نمای ساختمان
        cladding, facade repair`,
    },
    'rope-access': {
      name: {fa: 'کار در ارتفاع و پیچ سنگ نما', en: 'Rope access'},
      iconKey: 'carabiner',
      synonyms: `
        راپل، پیچ و رولپلاک نما، افتادن سنگ نما، طناب
        abseiling, facade stone anchoring`,
    },
    scaffolding: {
      name: {fa: 'نصب داربست', en: 'Scaffolding'},
      iconKey: 'ladder',
      synonyms: `
        اجاره داربست فلزی، زیرپایی
        scaffold hire`,
    },
    welding: {
      name: {fa: 'جوشکاری و آهنگری', en: 'Welding and ironwork'},
      iconKey: 'soldering-iron',
      synonyms: `
        جوشکار سیار، آهنگر، جوش در آهنی، اسکلت فلزی، جوش نرده و لولا، در فلزی حیاط، آهن‌کشی
        welder, metalwork, blacksmith, weld gate, iron gate, steel frame`,
    },
    'pitched-roofing': {
      name: {fa: 'سقف شیروانی و پوشش حیاط‌خلوت', en: 'Pitched and patio roofing'},
      iconKey: 'home-variant',
      synonyms: `
        سقف پاسیو، پلی‌کربنات، ایرانیت، آردواز، ناودان، نورگیر، سایبان حیاط و پارکینگ، سقف تراس
        ساندویچ‌پنل
        gutter, polycarbonate roof, skylight, awning, canopy, carport`,
    },
    'general-labor': {
      name: {fa: 'کارگر ساختمانی', en: 'Construction labourer'},
      iconKey: 'account-hard-hat',
      synonyms: `
        کارگر ساده، کارگر روزمزد، حمل مصالح، بیل و کلنگ، کیسه گچ و سیمان
        day laborer, manual worker, digging`,
    },
    'building-design': {
      name: {fa: 'نقشه‌کشی و کارشناسی ساختمان', en: 'Building plans and surveys'},
      iconKey: 'ruler-square-compass',
      synonyms: `
        معمار، مهندس ناظر، نقشه‌برداری، نشست ساختمان، مقاوم‌سازی
        architect, structural engineer, surveyor, floor plan`,
    },
  },
};
