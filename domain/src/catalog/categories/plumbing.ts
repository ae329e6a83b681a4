import type {GroupDefinition} from './definition';

export const PLUMBING: GroupDefinition = {
  id: 'plumbing',
  name: {fa: 'لوله‌کشی', en: 'Plumbing'},
  iconKey: 'pipe-wrench',
  synonyms: `
    لوله‌کش، تأسیسات، تأسیساتی
    plumber, pipes, pipework`,
  skills: {
    'faucet-installation': {
      name: {fa: 'نصب شیرآلات', en: 'Faucet installation'},
      iconKey: 'faucet',
      synonyms: `
        تعویض شیر آب، نصب شیر ظرفشویی، نصب شیر توکار، شیر اهرمی، قهرمان، شودر
        تعویض شیر حمام و دستشویی، شیر جدید، شیر چشمی
        tap installation, replace tap, new mixer tap`,
    },
    'faucet-repair': {
      name: {fa: 'تعمیر شیرآلات', en: 'Faucet repair'},
      iconKey: 'water-pump',
      synonyms: `
        چکه شیر آب، شیر حمام، شیر آشپزخانه، شیر دستشویی، مغزی و واشر شیر، شیر فلکه، شیر مخلوط
        شیر هرز و شل، شیر سفت، شیر بسته نمی‌شود، شیر دوش، شیر روشویی، علمک، اهرم، کارتریج شیر
        شلنگ توالت، پیسوار
        dripping tap, leaking faucet, kitchen tap, tap cartridge, stop valve, loose tap handle
        tap will not shut off, mixer repair`,
    },
    'drain-unblocking': {
      name: {fa: 'لوله‌بازکنی', en: 'Drain unblocking'},
      iconKey: 'pipe',
      synonyms: `
        گرفتگی لوله، گرفتگی چاه توالت، گرفتگی سینک، گرفتگی دستشویی، چاه‌بازکن، فنر زدن
        بالا زدن فاضلاب، راه‌آب حمام، کف‌شور، آب پایین نمی‌رود، فنرزن، جمع شدن آب در حمام
        افتادن وسیله در چاه، تراکم هوا، گرفتگی فاضلاب آشپزخانه، گرفتگی ناودان، برگشت آب
        گرفتگی توالت فرنگی، گرفتگی ظرفشویی
        clogged drain, blocked toilet, blocked sink, unclog, sewer backup, shower not draining
        slow drain, toilet overflowing, drain snake, blocked pipe, standing water
        water not going down`,
    },
    'pipe-descaling': {
      name: {fa: 'رسوب‌زدایی لوله', en: 'Pipe descaling'},
      iconKey: 'water-opacity',
      synonyms: `
        جرم‌گیری لوله، اسیدشویی لوله آب، رسوب لوله، آب زرد
        limescale, pipe flushing, rusty water`,
    },
    'leak-detection': {
      name: {fa: 'نشت‌یابی', en: 'Leak detection'},
      iconKey: 'water-alert',
      synonyms: `
        تشخیص ترکیدگی لوله با دستگاه، نم دیوار، نم سقف، نشتی آب، رطوبت، چکه سقف همسایه طبقه پایین
        سقف خیس، دیوار خیس، قبض آب زیاد، لکه زرد سقف، شوره دیوار، نم‌یابی، چرخیدن کنتور آب
        نم حمام
        damp wall, water leak, wet ceiling, hidden leak, moisture, ceiling water stain
        high water bill, leak to downstairs neighbour, ceiling leak`,
    },
    'burst-pipe-repair': {
      name: {fa: 'رفع ترکیدگی لوله', en: 'Burst pipe repair'},
      iconKey: 'pipe-leak',
      synonyms: `
        لوله ترکیده، سوراخ لوله، نشتی لوله، یخ‌زدگی لوله، پوسیدگی لوله، لوله شکسته، آب‌گرفتگی خانه
        leaking pipe, broken pipe, frozen pipe, flooding, drilled into pipe`,
    },
    'water-piping': {
      name: {fa: 'لوله‌کشی آب', en: 'Water piping'},
      iconKey: 'pipe-valve',
      synonyms: `
        لوله سبز، لوله پنج‌لایه، نیوپایپ، لوله‌کشی روکار، تعویض لوله، لوله آب گرم و سرد، انشعاب آب
        لوله گالوانیزه، لوله سفید
        repiping, water pipe installation, supply line, new pipes`,
    },
    'sewer-piping': {
      name: {fa: 'لوله‌کشی فاضلاب', en: 'Sewer piping'},
      iconKey: 'pipe-disconnected',
      synonyms: `
        پلیکا، پوش‌فیت، اتصال به اگو، فاضلاب شهری، لوله فاضلاب، تعویض لوله چدنی
        waste pipe, sewage connection, drainage, sewer line`,
    },
    'gas-piping': {
      name: {fa: 'لوله‌کشی گاز', en: 'Gas piping'},
      iconKey: 'meter-gas',
      synonyms: `
        گازکشی، نشتی گاز، بوی گاز، جابه‌جایی شیر گاز، تأییدیه گاز، کنتور گاز، انشعاب گاز، لوله گاز
        رگلاتور
        gas leak, gas smell, gas line, gas fitter, gas pipe, gas meter`,
    },
    'toilet-installation': {
      name: {fa: 'نصب توالت فرنگی و ایرانی', en: 'Toilet installation'},
      iconKey: 'toilet',
      synonyms: `
        تبدیل توالت ایرانی به فرنگی، تعویض کاسه توالت، سنگ توالت، وال‌هنگ، بیده، توالت فرنگی جدید
        کاسه توالت شکسته
        squat toilet, wall-hung toilet, bidet, replace toilet, western toilet`,
    },
    'toilet-repair': {
      name: {fa: 'تعمیر توالت فرنگی', en: 'Toilet repair'},
      iconKey: 'toilet',
      synonyms: `
        نشتی توالت فرنگی، دستشویی فرنگی، لقی و درب توالت
        leaking toilet, toilet seat, WC`,
    },
    'flush-tank-repair': {
      name: {fa: 'نصب و تعمیر فلاش‌تانک', en: 'Flush tank repair'},
      iconKey: 'water-sync',
      synonyms: `
        سیفون توالت، سیفون دستشویی، فلوتر، فلاش‌تانک توکار، سیفون، دکمه سیفون، سیفون پر نمی‌شود
        طناب سیفون
        toilet cistern, running toilet, toilet flush, flush button, tank not filling`,
    },
    'sink-installation': {
      name: {fa: 'نصب سینک و روشویی', en: 'Sink and basin installation'},
      iconKey: 'countertop-outline',
      synonyms: `
        سیفون سینک ظرفشویی، نشتی زیر سینک، روشویی کابینتی، کاسه روشویی، چسب دور سینک، زیرآب
        خرطومی سینک
        washbasin, vanity unit, sink trap, leak under sink, kitchen sink, cracked basin`,
    },
    'shower-installation': {
      name: {fa: 'نصب دوش و کابین دوش', en: 'Shower installation'},
      iconKey: 'shower-head',
      synonyms: `
        علم دوش، دوش حمام، سردوش، زیردوشی، دور دوشی، دوش یونیورست، شلنگ دوش، پارتیشن حمام
        shower head, shower cabin, shower enclosure, shower screen, shower hose, shower tray`,
    },
    'bathtub-service': {
      name: {fa: 'نصب و تعمیر وان و جکوزی', en: 'Bathtub and jacuzzi service'},
      iconKey: 'bathtub',
      synonyms: `
        وان حمام، موتور جکوزی، سونا
        hot tub, bath, sauna, whirlpool`,
    },
    'water-pump-service': {
      name: {fa: 'نصب و تعمیر پمپ آب', en: 'Water pump service'},
      iconKey: 'pump',
      synonyms: `
        فشار کم آب، افت فشار آب، پمپ ساختمان، ست کنترل، صدای پمپ، پنتاکس، آب به طبقات بالا نمی‌رسد
        آب ضعیف، پمپ یکسره، کلید اتوماتیک پمپ، منبع تحت فشار، کف‌کش
        low water pressure, booster pump, weak water flow upstairs, top floor water, sump pump`,
    },
    'water-tank-installation': {
      name: {fa: 'نصب منبع آب', en: 'Water tank installation'},
      iconKey: 'storage-tank-outline',
      synonyms: `
        مخزن ذخیره آب، تانکر آب، شناور مخزن، قطعی آب
        water storage tank, reservoir`,
    },
    'water-purifier-service': {
      name: {fa: 'نصب و سرویس تصفیه آب', en: 'Water purifier service'},
      iconKey: 'cup-water',
      synonyms: `
        تعویض فیلتر دستگاه تصفیه آب، آب‌شیرین‌کن، سختی‌گیر، مزه بد آب، آب آشامیدنی، ممبران تصفیه
        water filter, reverse osmosis, water softener, drinking water taste`,
    },
    'septic-emptying': {
      name: {fa: 'تخلیه چاه', en: 'Septic tank emptying'},
      iconKey: 'tanker-truck',
      synonyms: `
        چاه پر شده، لجن‌کشی، لایروبی چاه فاضلاب، سپتیک، تانکر فاضلاب، چاه فاضلاب پر
        cesspit, cesspool full, sewage pumping`,
    },
    'well-digging': {
      name: {fa: 'حفر و ترمیم چاه', en: 'Well digging'},
      iconKey: 'shovel',
      synonyms: `
        مقنی، چاه‌کن، ریزش چاه، طوقه‌چینی، کندن چاه، نشست چاه، چاه جذبی، کول‌گذاری، پیدا کردن چاه
        dig a well, soakaway, well collapse, sinkhole`,
    },
    'sewer-odor-removal': {
      name: {fa: 'رفع بوی فاضلاب', en: 'Sewer odour removal'},
      iconKey: 'scent-off',
      synonyms: `
        بوی بد چاه، بوی دستشویی و حمام، بوی توالت، چاه‌بست
        drain smell, bathroom odor, sewage stink`,
    },
    'water-meter-installation': {
      name: {fa: 'نصب کنتور فرعی آب', en: 'Water submeter installation'},
      iconKey: 'counter',
      synonyms: `
        تفکیک کنتور آب، جابه‌جایی کنتور آب
        separate water meter`,
    },
  },
};
