import type {GroupDefinition} from './definition';

export const PLUMBING: GroupDefinition = {
  id: 'plumbing',
  name: {fa: 'لوله‌کشی', en: 'Plumbing'},
  iconKey: 'pipe-wrench',
  synonyms: {
    fa: 'لوله‌کش، تأسیسات، تأسیساتی',
    en: 'plumber, pipes, pipework, lule keshi, loole keshi',
  },
  skills: [
    {
      id: 'faucet-installation',
      name: {fa: 'نصب شیرآلات', en: 'Faucet installation'},
      iconKey: 'faucet',
      synonyms: {
        fa: 'تعویض شیر آب، نصب شیر ظرفشویی، نصب شیر توکار، شیر اهرمی، قهرمان، شودر',
        en: 'tap installation, replace tap, new mixer tap',
      },
    },
    {
      id: 'faucet-repair',
      name: {fa: 'تعمیر شیرآلات', en: 'Faucet repair'},
      iconKey: 'water-pump',
      synonyms: {
        fa: 'چکه شیر آب، شیر حمام، شیر آشپزخانه، شیر دستشویی، مغزی و واشر شیر، شیر فلکه، شیر مخلوط',
        en: 'dripping tap, leaking faucet, kitchen tap, tap cartridge, stop valve',
      },
    },
    {
      id: 'drain-unblocking',
      name: {fa: 'لوله‌بازکنی', en: 'Drain unblocking'},
      iconKey: 'pipe',
      synonyms: {
        fa: 'گرفتگی لوله، گرفتگی چاه توالت، گرفتگی سینک، گرفتگی دستشویی، چاه‌بازکن، فنر زدن، بالا زدن فاضلاب، راه‌آب حمام، کف‌شور، آب پایین نمی‌رود',
        en: 'clogged drain, blocked toilet, blocked sink, unclog, sewer backup, shower not draining',
      },
    },
    {
      id: 'pipe-descaling',
      name: {fa: 'رسوب‌زدایی لوله', en: 'Pipe descaling'},
      iconKey: 'water-opacity',
      synonyms: {
        fa: 'جرم‌گیری لوله، اسیدشویی لوله آب، رسوب لوله، آب زرد',
        en: 'limescale, pipe flushing, rusty water',
      },
    },
    {
      id: 'leak-detection',
      name: {fa: 'نشت‌یابی', en: 'Leak detection'},
      iconKey: 'water-alert',
      synonyms: {
        fa: 'تشخیص ترکیدگی لوله با دستگاه، نم دیوار، نم سقف، نشتی آب، رطوبت، چکه سقف همسایه طبقه پایین',
        en: 'damp wall, water leak, wet ceiling, hidden leak, moisture',
      },
    },
    {
      id: 'burst-pipe-repair',
      name: {fa: 'رفع ترکیدگی لوله', en: 'Burst pipe repair'},
      iconKey: 'pipe-leak',
      synonyms: {
        fa: 'لوله ترکیده، سوراخ لوله، نشتی لوله، یخ‌زدگی لوله، پوسیدگی لوله',
        en: 'leaking pipe, broken pipe, frozen pipe',
      },
    },
    {
      id: 'water-piping',
      name: {fa: 'لوله‌کشی آب', en: 'Water piping'},
      iconKey: 'pipe-valve',
      synonyms: {
        fa: 'لوله سبز، لوله پنج‌لایه، نیوپایپ، لوله‌کشی روکار، تعویض لوله',
        en: 'repiping, water pipe installation, supply line',
      },
    },
    {
      id: 'sewer-piping',
      name: {fa: 'لوله‌کشی فاضلاب', en: 'Sewer piping'},
      iconKey: 'pipe-disconnected',
      synonyms: {
        fa: 'پلیکا، پوش‌فیت، اتصال به اگو، فاضلاب شهری',
        en: 'waste pipe, sewage connection, drainage',
      },
    },
    {
      id: 'gas-piping',
      name: {fa: 'لوله‌کشی گاز', en: 'Gas piping'},
      iconKey: 'meter-gas',
      synonyms: {
        fa: 'گازکشی، نشتی گاز، بوی گاز، جابه‌جایی شیر گاز، تأییدیه گاز، کنتور گاز',
        en: 'gas leak, gas smell, gas line, gas fitter',
      },
    },
    {
      id: 'toilet-installation',
      name: {fa: 'نصب توالت فرنگی و ایرانی', en: 'Toilet installation'},
      iconKey: 'toilet',
      synonyms: {
        fa: 'تبدیل توالت ایرانی به فرنگی، تعویض کاسه توالت، سنگ توالت، وال‌هنگ، بیده',
        en: 'squat toilet, wall-hung toilet, bidet, replace toilet',
      },
    },
    {
      id: 'toilet-repair',
      name: {fa: 'تعمیر توالت فرنگی', en: 'Toilet repair'},
      iconKey: 'toilet',
      synonyms: {
        fa: 'نشتی توالت فرنگی، دستشویی فرنگی، لقی و درب توالت',
        en: 'leaking toilet, toilet seat, WC',
      },
    },
    {
      id: 'flush-tank-repair',
      name: {fa: 'نصب و تعمیر فلاش‌تانک', en: 'Flush tank repair'},
      iconKey: 'water-sync',
      synonyms: {
        fa: 'سیفون توالت، سیفون دستشویی، فلوتر، فلاش‌تانک توکار',
        en: 'toilet cistern, running toilet, toilet flush',
      },
    },
    {
      id: 'sink-installation',
      name: {fa: 'نصب سینک و روشویی', en: 'Sink and basin installation'},
      iconKey: 'countertop-outline',
      synonyms: {
        fa: 'سیفون سینک ظرفشویی، نشتی زیر سینک، روشویی کابینتی',
        en: 'washbasin, vanity unit, sink trap, leak under sink',
      },
    },
    {
      id: 'shower-installation',
      name: {fa: 'نصب دوش و کابین دوش', en: 'Shower installation'},
      iconKey: 'shower-head',
      synonyms: {
        fa: 'علم دوش، دوش حمام، سردوش، زیردوشی، دور دوشی',
        en: 'shower head, shower cabin, shower enclosure',
      },
    },
    {
      id: 'bathtub-service',
      name: {fa: 'نصب و تعمیر وان و جکوزی', en: 'Bathtub and jacuzzi service'},
      iconKey: 'bathtub',
      synonyms: {
        fa: 'وان حمام، موتور جکوزی، سونا',
        en: 'hot tub, bath, sauna, whirlpool',
      },
    },
    {
      id: 'water-pump-service',
      name: {fa: 'نصب و تعمیر پمپ آب', en: 'Water pump service'},
      iconKey: 'pump',
      synonyms: {
        fa: 'فشار کم آب، افت فشار آب، پمپ ساختمان، ست کنترل، صدای پمپ، پنتاکس',
        en: 'low water pressure, booster pump',
      },
    },
    {
      id: 'water-tank-installation',
      name: {fa: 'نصب منبع آب', en: 'Water tank installation'},
      iconKey: 'storage-tank-outline',
      synonyms: {
        fa: 'مخزن ذخیره آب، تانکر آب، شناور مخزن، قطعی آب',
        en: 'water storage tank, reservoir',
      },
    },
    {
      id: 'water-purifier-service',
      name: {fa: 'نصب و سرویس تصفیه آب', en: 'Water purifier service'},
      iconKey: 'cup-water',
      synonyms: {
        fa: 'تعویض فیلتر دستگاه تصفیه آب، آب‌شیرین‌کن، سختی‌گیر',
        en: 'water filter, reverse osmosis, water softener',
      },
    },
    {
      id: 'septic-emptying',
      name: {fa: 'تخلیه چاه', en: 'Septic tank emptying'},
      iconKey: 'tanker-truck',
      synonyms: {
        fa: 'چاه پر شده، لجن‌کشی، لایروبی چاه فاضلاب، سپتیک',
        en: 'cesspit, cesspool full, sewage pumping',
      },
    },
    {
      id: 'well-digging',
      name: {fa: 'حفر و ترمیم چاه', en: 'Well digging'},
      iconKey: 'shovel',
      synonyms: {
        fa: 'مقنی، چاه‌کن، ریزش چاه، طوقه‌چینی، کندن چاه',
        en: 'dig a well, soakaway, well collapse',
      },
    },
    {
      id: 'sewer-odor-removal',
      name: {fa: 'رفع بوی فاضلاب', en: 'Sewer odour removal'},
      iconKey: 'scent-off',
      synonyms: {
        fa: 'بوی بد چاه، بوی دستشویی و حمام، بوی توالت، چاه‌بست',
        en: 'drain smell, bathroom odor, sewage stink',
      },
    },
    {
      id: 'water-meter-installation',
      name: {fa: 'نصب کنتور فرعی آب', en: 'Water submeter installation'},
      iconKey: 'counter',
      synonyms: {
        fa: 'تفکیک کنتور آب، جابه‌جایی کنتور آب',
        en: 'separate water meter',
      },
    },
  ],
};
