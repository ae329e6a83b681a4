import type {Lexicon} from './models';

export const ENGLISH: Lexicon = {
  stopWords: `
    a an the and or but of to in on at for from with by into about as so if that this there it
    its i im me my we our us you your is are was were be been am has have had do does did done
    will can could would should not no isnt arent wont dont doesnt cant cannot need needs needed
    want looking find get gets getting got keeps please someone somebody anyone some any all
    very too who what how when where near nearby nearest around best good cheap urgent urgently
    asap now today tomorrow price cost professional specialist expert come coming goes makes
    anymore son daughter comes use just only still really again every lot like something put
    inside over tonight immediately`,
  genericWords: `
    repair installation replacement service making work home system machine private new old up
    down out off under low bad small big open close closing room kitchen removal control help
    hire water bedroom hallway unit female male`,
  symptomsByAction: {
    repair: `
      broken leak noisy error stuck jammed cracked burnt dead loose torn stopped working turn
      turning start sparks`,
    cleaning: 'dirty stain greasy dusty',
    installation: 'new replacement add extra',
  },
  detailsBySubject: {
    car: 'Peugeot Pride Samand Tiba Renault Kia Hyundai Toyota',
    tree: 'pine cypress walnut mulberry fig sapling branches',
    plants: 'leaves ficus cactus orchid monstera',
  },
  equivalentWords: [
    'repair fix repairman technician mend',
    'broken broke faulty damaged problem',
    'installation install installer fit fitting setup mount mounting hang hanging',
    'replacement replace change',
    'service maintenance',
    'making make build made',
    'cleaning clean wash',
    'lessons lesson tutoring tutor teacher teach class course learn instructor coach',
    'home house',
    'faucet tap',
    'refrigerator fridge',
    'sofa couch settee',
    'carpet rug',
    'tv television',
    'lift elevator',
    'tyre tire',
    'car vehicle',
    'child children kid kids toddler',
    'leak leaking leaky dripping',
    'blocked clogged clog blockage',
    'noisy noise loud rattling',
    'smell smelly stink odour odor',
    'hot warm',
    'renovation renovate remodel redo refurbish',
    'removal remove rid',
  ],
  suffixes: 's es e ed er ers ing y ies',
};
