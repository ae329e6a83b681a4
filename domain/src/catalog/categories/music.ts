import type {GroupDefinition} from './definition';

export const MUSIC: GroupDefinition = {
  id: 'music',
  name: {fa: 'آموزش موسیقی', en: 'Music lessons'},
  iconKey: 'music',
  synonyms: `
    آموزش ساز، کلاس موزیک، نوازندگی
    musical instrument lessons`,
  skills: {
    'piano-lessons': {
      name: {fa: 'آموزش پیانو', en: 'Piano lessons'},
      iconKey: 'piano',
      synonyms: `
        پیانو کلاسیک، پیانو ایرانی
        classical piano, pianist`,
    },
    'keyboard-lessons': {
      name: {fa: 'آموزش کیبورد و ارگ', en: 'Keyboard lessons'},
      iconKey: 'piano',
      synonyms: `
        ارگ‌نوازی، سینتی‌سایزر
        organ, synthesizer`,
    },
    'guitar-lessons': {
      name: {fa: 'آموزش گیتار', en: 'Guitar lessons'},
      iconKey: 'guitar-acoustic',
      synonyms: `
        گیتار پاپ، گیتار کلاسیک، فلامنکو
        acoustic guitar, flamenco, ukulele`,
    },
    'electric-guitar-lessons': {
      name: {fa: 'آموزش گیتار الکتریک و بیس', en: 'Electric and bass guitar lessons'},
      iconKey: 'guitar-electric',
      synonyms: `
        گیتار برقی، گیتار باس
        rock guitar`,
    },
    'violin-lessons': {
      name: {fa: 'آموزش ویولن', en: 'Violin lessons'},
      iconKey: 'violin',
      synonyms: `
        ویولون، ویالون، ویولنسل
        viola, cello`,
    },
    'setar-lessons': {
      name: {fa: 'آموزش سه‌تار', en: 'Setar lessons'},
      iconKey: 'guitar-pick',
      synonyms: `
        سه‌تارنوازی، ردیف سه‌تار
        sehtar`,
    },
    'tar-lessons': {
      name: {fa: 'آموزش تار', en: 'Tar lessons'},
      iconKey: 'guitar-pick-outline',
      synonyms: `
        تارنوازی، ردیف تار
        Persian lute`,
    },
    'santur-lessons': {
      name: {fa: 'آموزش سنتور', en: 'Santur lessons'},
      iconKey: 'music-clef-treble',
      synonyms: `
        سنتورنوازی
        santoor, dulcimer`,
    },
    'daf-lessons': {
      name: {fa: 'آموزش دف', en: 'Daf lessons'},
      iconKey: 'circle-double',
      synonyms: `
        دف‌نوازی، دایره
        frame drum`,
    },
    'tombak-lessons': {
      name: {fa: 'آموزش تنبک', en: 'Tombak lessons'},
      iconKey: 'music-circle',
      synonyms: `
        تمبک، ضرب
        tonbak, zarb`,
    },
    'kamancheh-lessons': {
      name: {fa: 'آموزش کمانچه', en: 'Kamancheh lessons'},
      iconKey: 'violin',
      synonyms: `
        قیچک
        spike fiddle`,
    },
    'ney-lessons': {
      name: {fa: 'آموزش نی', en: 'Ney lessons'},
      iconKey: 'music-note',
      synonyms: `
        نی‌نوازی
        reed flute`,
    },
    'oud-lessons': {
      name: {fa: 'آموزش عود و تنبور', en: 'Oud and tanbur lessons'},
      iconKey: 'music-note-eighth',
      synonyms: `
        بربط، دوتار
        barbat, dotar`,
    },
    'wind-instrument-lessons': {
      name: {fa: 'آموزش سازهای بادی', en: 'Wind instrument lessons'},
      iconKey: 'saxophone',
      synonyms: `
        فلوت، ساکسیفون، کلارینت، سازدهنی، ترومپت
        flute, saxophone, clarinet, harmonica, trumpet`,
    },
    'drum-lessons': {
      name: {fa: 'آموزش درام و پرکاشن', en: 'Drum and percussion lessons'},
      iconKey: 'metronome',
      synonyms: `
        درامز، کاخن، هنگ‌درام، هندپن
        cajon, handpan`,
    },
    'singing-lessons': {
      name: {fa: 'آموزش آواز', en: 'Singing lessons'},
      iconKey: 'microphone-variant',
      synonyms: `
        خوانندگی، صداسازی، آواز سنتی و پاپ، آواز خواندن، تحریر
        vocal coach, voice lessons, sing`,
    },
    'music-theory-lessons': {
      name: {fa: 'سلفژ و تئوری موسیقی', en: 'Music theory and solfège'},
      iconKey: 'music-box-multiple',
      synonyms: `
        آموزش نت‌خوانی، هارمونی، آهنگسازی
        sight reading, composition lessons`,
    },
    'children-music-lessons': {
      name: {fa: 'موسیقی کودک', en: 'Music for children'},
      iconKey: 'music-box',
      synonyms: `
        آموزش ارف، بلز
        Orff, kids music class`,
    },
    'instrument-repair': {
      name: {fa: 'کوک و تعمیر ساز', en: 'Instrument tuning and repair'},
      iconKey: 'tune-vertical',
      synonyms: `
        کوک پیانو، کوک سنتور، تعمیر گیتار، تعویض سیم ساز، پارگی سیم تار و سه‌تار، تعمیر ویولن
        پوست دف و تنبک
        piano tuner, guitar repair, restring, violin repair`,
    },
  },
};
