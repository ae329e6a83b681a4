import type {GroupDefinition} from './definition';

export const MUSIC: GroupDefinition = {
  id: 'music',
  name: {fa: 'آموزش موسیقی', en: 'Music lessons'},
  iconKey: 'music',
  synonyms: {
    fa: 'آموزش ساز، کلاس موزیک، نوازندگی',
    en: 'musical instrument lessons',
  },
  skills: [
    {
      id: 'piano-lessons',
      name: {fa: 'آموزش پیانو', en: 'Piano lessons'},
      iconKey: 'piano',
      synonyms: {
        fa: 'پیانو کلاسیک، پیانو ایرانی',
        en: 'classical piano, pianist',
      },
    },
    {
      id: 'keyboard-lessons',
      name: {fa: 'آموزش کیبورد و ارگ', en: 'Keyboard lessons'},
      iconKey: 'piano',
      synonyms: {
        fa: 'ارگ‌نوازی، سینتی‌سایزر',
        en: 'organ, synthesizer',
      },
    },
    {
      id: 'guitar-lessons',
      name: {fa: 'آموزش گیتار', en: 'Guitar lessons'},
      iconKey: 'guitar-acoustic',
      synonyms: {
        fa: 'گیتار پاپ، گیتار کلاسیک، فلامنکو',
        en: 'acoustic guitar, flamenco, ukulele',
      },
    },
    {
      id: 'electric-guitar-lessons',
      name: {fa: 'آموزش گیتار الکتریک و بیس', en: 'Electric and bass guitar lessons'},
      iconKey: 'guitar-electric',
      synonyms: {
        fa: 'گیتار برقی، گیتار باس',
        en: 'rock guitar',
      },
    },
    {
      id: 'violin-lessons',
      name: {fa: 'آموزش ویولن', en: 'Violin lessons'},
      iconKey: 'violin',
      synonyms: {
        fa: 'ویولون، ویالون، ویولنسل',
        en: 'viola, cello',
      },
    },
    {
      id: 'setar-lessons',
      name: {fa: 'آموزش سه‌تار', en: 'Setar lessons'},
      iconKey: 'guitar-pick',
      synonyms: {
        fa: 'سه‌تارنوازی، ردیف سه‌تار',
        en: 'sehtar',
      },
    },
    {
      id: 'tar-lessons',
      name: {fa: 'آموزش تار', en: 'Tar lessons'},
      iconKey: 'guitar-pick-outline',
      synonyms: {
        fa: 'تارنوازی، ردیف تار',
        en: 'Persian lute',
      },
    },
    {
      id: 'santur-lessons',
      name: {fa: 'آموزش سنتور', en: 'Santur lessons'},
      iconKey: 'music-clef-treble',
      synonyms: {
        fa: 'سنتورنوازی',
        en: 'santoor, dulcimer',
      },
    },
    {
      id: 'daf-lessons',
      name: {fa: 'آموزش دف', en: 'Daf lessons'},
      iconKey: 'circle-double',
      synonyms: {
        fa: 'دف‌نوازی، دایره',
        en: 'frame drum',
      },
    },
    {
      id: 'tombak-lessons',
      name: {fa: 'آموزش تنبک', en: 'Tombak lessons'},
      iconKey: 'music-circle',
      synonyms: {
        fa: 'تمبک، ضرب',
        en: 'tonbak, zarb',
      },
    },
    {
      id: 'kamancheh-lessons',
      name: {fa: 'آموزش کمانچه', en: 'Kamancheh lessons'},
      iconKey: 'violin',
      synonyms: {
        fa: 'قیچک',
        en: 'spike fiddle',
      },
    },
    {
      id: 'ney-lessons',
      name: {fa: 'آموزش نی', en: 'Ney lessons'},
      iconKey: 'music-note',
      synonyms: {
        fa: 'نی‌نوازی',
        en: 'reed flute',
      },
    },
    {
      id: 'oud-lessons',
      name: {fa: 'آموزش عود و تنبور', en: 'Oud and tanbur lessons'},
      iconKey: 'music-note-eighth',
      synonyms: {
        fa: 'بربط، دوتار',
        en: 'barbat, dotar',
      },
    },
    {
      id: 'wind-instrument-lessons',
      name: {fa: 'آموزش سازهای بادی', en: 'Wind instrument lessons'},
      iconKey: 'saxophone',
      synonyms: {
        fa: 'فلوت، ساکسیفون، کلارینت، سازدهنی، ترومپت',
        en: 'flute, saxophone, clarinet, harmonica, trumpet',
      },
    },
    {
      id: 'drum-lessons',
      name: {fa: 'آموزش درام و پرکاشن', en: 'Drum and percussion lessons'},
      iconKey: 'metronome',
      synonyms: {
        fa: 'درامز، کاخن، هنگ‌درام، هندپن',
        en: 'cajon, handpan',
      },
    },
    {
      id: 'singing-lessons',
      name: {fa: 'آموزش آواز', en: 'Singing lessons'},
      iconKey: 'microphone-variant',
      synonyms: {
        fa: 'خوانندگی، صداسازی، آواز سنتی و پاپ',
        en: 'vocal coach, voice lessons',
      },
    },
    {
      id: 'music-theory-lessons',
      name: {fa: 'سلفژ و تئوری موسیقی', en: 'Music theory and solfège'},
      iconKey: 'music-box-multiple',
      synonyms: {
        fa: 'آموزش نت‌خوانی، هارمونی، آهنگسازی',
        en: 'sight reading, composition lessons',
      },
    },
    {
      id: 'children-music-lessons',
      name: {fa: 'موسیقی کودک', en: 'Music for children'},
      iconKey: 'music-box',
      synonyms: {
        fa: 'آموزش ارف، بلز',
        en: 'Orff, kids music class',
      },
    },
    {
      id: 'instrument-repair',
      name: {fa: 'کوک و تعمیر ساز', en: 'Instrument tuning and repair'},
      iconKey: 'tune-vertical',
      synonyms: {
        fa: 'کوک پیانو، کوک سنتور، تعمیر گیتار، تعویض سیم ساز',
        en: 'piano tuner, guitar repair, restring',
      },
    },
  ],
};
