import type {GroupDefinition} from './definition';

export const PEST_CONTROL: GroupDefinition = {
  id: 'pest-control',
  name: {fa: 'سم‌پاشی', en: 'Pest control'},
  iconKey: 'bug',
  synonyms: {
    fa: 'سم‌پاش، دفع آفات، جانور موذی',
    en: 'exterminator, pests',
  },
  skills: [
    {
      id: 'home-fumigation',
      name: {fa: 'سم‌پاشی منزل و ساختمان', en: 'Home fumigation'},
      iconKey: 'spray',
      synonyms: {
        fa: 'سم‌پاشی حشرات، حشره، سم‌پاشی پارکینگ و انباری',
        en: 'insect spraying, bugs, fumigate',
      },
    },
    {
      id: 'cockroach-control',
      name: {fa: 'سم‌پاشی سوسک', en: 'Cockroach control'},
      iconKey: 'bug',
      synonyms: {
        fa: 'سوسک ریز کابینت، سوسک آشپزخانه، سوسک فاضلاب',
        en: 'roaches, cockroaches in kitchen',
      },
    },
    {
      id: 'bedbug-control',
      name: {fa: 'سم‌پاشی ساس', en: 'Bedbug control'},
      iconKey: 'bed-empty',
      synonyms: {
        fa: 'ساس تخت و تشک، کک، گزیدگی',
        en: 'bed bugs, fleas, ticks, bites',
      },
    },
    {
      id: 'rodent-control',
      name: {fa: 'دفع موش', en: 'Rodent control'},
      iconKey: 'rodent',
      synonyms: {
        fa: 'طعمه‌گذاری، تله موش، موش‌کشی',
        en: 'mice, mouse, rats',
      },
    },
    {
      id: 'termite-control',
      name: {fa: 'دفع موریانه و بید', en: 'Termite and moth control'},
      iconKey: 'bug-outline',
      synonyms: {
        fa: 'چوب‌خوار، بیدزدگی',
        en: 'woodworm',
      },
    },
    {
      id: 'ant-control',
      name: {fa: 'دفع مورچه', en: 'Ant control'},
      iconKey: 'bug-stop',
      synonyms: {
        fa: 'لانه مورچه، سم مورچه',
        en: 'ants nest',
      },
    },
    {
      id: 'flying-insect-control',
      name: {fa: 'دفع پشه، مگس و زنبور', en: 'Mosquito, fly and wasp control'},
      iconKey: 'bee',
      synonyms: {
        fa: 'لانه زنبور، کندو',
        en: 'flies, bees, hornet nest',
      },
    },
    {
      id: 'reptile-control',
      name: {fa: 'دفع مار، عقرب و مارمولک', en: 'Snake, scorpion and lizard control'},
      iconKey: 'snake',
      synonyms: {
        fa: 'مارگیر، رتیل، عنکبوت',
        en: 'spiders, gecko',
      },
    },
    {
      id: 'bird-proofing',
      name: {fa: 'دفع کبوتر و پرندگان', en: 'Bird proofing'},
      iconKey: 'bird',
      synonyms: {
        fa: 'کفتر، خار ضد پرنده، فضله کبوتر بالکن',
        en: 'pigeons, bird spikes',
      },
    },
  ],
};
