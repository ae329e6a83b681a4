import type {GroupDefinition} from './definition';

export const PEST_CONTROL: GroupDefinition = {
  id: 'pest-control',
  name: {fa: 'سم‌پاشی', en: 'Pest control'},
  iconKey: 'bug',
  synonyms: `
    سم‌پاش، دفع آفات، جانور موذی
    exterminator, pests`,
  skills: {
    'home-fumigation': {
      name: {fa: 'سم‌پاشی منزل و ساختمان', en: 'Home fumigation'},
      iconKey: 'spray',
      synonyms: `
        سم‌پاشی حشرات، حشره، سم‌پاشی پارکینگ و انباری
        insect spraying, bugs, fumigate`,
    },
    'cockroach-control': {
      name: {fa: 'سم‌پاشی سوسک', en: 'Cockroach control'},
      iconKey: 'bug',
      synonyms: `
        سوسک ریز کابینت، سوسک آشپزخانه، سوسک فاضلاب، سوسک حمام، سوسک آلمانی
        roaches, cockroaches in kitchen`,
    },
    'bedbug-control': {
      name: {fa: 'سم‌پاشی ساس', en: 'Bedbug control'},
      iconKey: 'bed-empty',
      synonyms: `
        ساس تخت و تشک، کک، گزیدگی، نیش حشره، خارش و جای نیش
        bed bugs, fleas, ticks, bites, itchy bites, mattress bugs`,
    },
    'rodent-control': {
      name: {fa: 'دفع موش', en: 'Rodent control'},
      iconKey: 'rodent',
      synonyms: `
        طعمه‌گذاری، تله موش، موش‌کشی، فضله موش
        mice, mouse, rats`,
    },
    'termite-control': {
      name: {fa: 'دفع موریانه و بید', en: 'Termite and moth control'},
      iconKey: 'bug-outline',
      synonyms: `
        چوب‌خوار، بیدزدگی، بید لباس و فرش
        woodworm`,
    },
    'ant-control': {
      name: {fa: 'دفع مورچه', en: 'Ant control'},
      iconKey: 'bug-stop',
      synonyms: `
        لانه مورچه، سم مورچه
        ants nest`,
    },
    'flying-insect-control': {
      name: {fa: 'دفع پشه، مگس و زنبور', en: 'Mosquito, fly and wasp control'},
      iconKey: 'bee',
      synonyms: `
        لانه زنبور، کندو
        flies, bees, hornet nest`,
    },
    'reptile-control': {
      name: {fa: 'دفع مار، عقرب و مارمولک', en: 'Snake, scorpion and lizard control'},
      iconKey: 'snake',
      synonyms: `
        مارگیر، رتیل، عنکبوت
        spiders, gecko`,
    },
    'bird-proofing': {
      name: {fa: 'دفع کبوتر و پرندگان', en: 'Bird proofing'},
      iconKey: 'bird',
      synonyms: `
        کفتر، خار ضد پرنده، فضله کبوتر بالکن
        pigeons, bird spikes`,
    },
  },
};
