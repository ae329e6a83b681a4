import type {GroupDefinition} from './definition';

export const EVENTS: GroupDefinition = {
  id: 'events',
  name: {fa: 'مراسم و پذیرایی', en: 'Events'},
  iconKey: 'party-popper',
  synonyms: `
    تشریفات، مجالس، برگزاری جشن، مهمانی
    party, event planner, ceremony`,
  skills: {
    'home-cooking': {
      name: {fa: 'آشپز در منزل', en: 'Home cook'},
      iconKey: 'chef-hat',
      synonyms: `
        آشپزی مهمانی، پخت نذری، غذای خانگی، پختن غذا
        private chef, cooking, cook meals`,
    },
    catering: {
      name: {fa: 'کترینگ و فینگرفود', en: 'Catering'},
      iconKey: 'food-turkey',
      synonyms: `
        غذای مراسم، سفارش شام و ناهار، مزه و دسر، غذا برای مهمانی، غذای نذری، افطاری
        finger food, party food, buffet, dinner for guests, lunch`,
    },
    'waiting-staff': {
      name: {fa: 'مهماندار مراسم', en: 'Waiting staff'},
      iconKey: 'room-service',
      synonyms: `
        پذیرایی مهمانی، گارسون، نیروی پذیرایی
        waiter, waitress, party server`,
    },
    'cake-baking': {
      name: {fa: 'کیک و شیرینی خانگی', en: 'Cakes and pastries'},
      iconKey: 'cake-variant',
      synonyms: `
        سفارش کیک تولد، قناد، کاپ‌کیک، کوکی
        birthday cake, baker, cupcakes, cookies`,
    },
    'party-decoration': {
      name: {fa: 'بادکنک‌آرایی و تزئین جشن', en: 'Party decoration'},
      iconKey: 'balloon',
      synonyms: `
        تم تولد، دیزاین تولد، تزیین تولد، میز یلدا، جشن تعیین جنسیت، سیسمونی
        balloons, birthday decoration, baby shower`,
    },
    floristry: {
      name: {fa: 'گل‌آرایی', en: 'Floristry'},
      iconKey: 'flower-tulip-outline',
      synonyms: `
        دسته‌گل، ماشین عروس، تاج گل
        florist, bouquet, wedding flowers`,
    },
    'wedding-table': {
      name: {fa: 'سفره عقد', en: 'Wedding table setting'},
      iconKey: 'ring',
      synonyms: `
        خنچه، بله‌برون، جایگاه عروس، نامزدی
        sofreh aghd, engagement`,
    },
    photography: {
      name: {fa: 'عکاسی', en: 'Photography'},
      iconKey: 'camera',
      synonyms: `
        عکاس عروسی، عکاس تولد، آتلیه، عکس کودک
        wedding photographer, photo shoot, portrait`,
    },
    videography: {
      name: {fa: 'فیلم‌برداری و تدوین', en: 'Videography'},
      iconKey: 'video',
      synonyms: `
        فیلم‌بردار عروسی، کلیپ، هلی‌شات
        videographer, video editing, filming`,
    },
    'live-music': {
      name: {fa: 'دی‌جی و موسیقی زنده', en: 'DJ and live music'},
      iconKey: 'music-note-plus',
      synonyms: `
        خواننده مراسم، نوازنده، گروه موسیقی عروسی، اجاره باند
        wedding band, musician, singer`,
    },
    'event-rental': {
      name: {fa: 'کرایه ظروف و صندلی', en: 'Event equipment rental'},
      iconKey: 'table-furniture',
      synonyms: `
        اجاره میز و صندلی، ظروف کرایه
        rent chairs and tables, tableware hire`,
    },
    'memorial-service': {
      name: {fa: 'خدمات مراسم ترحیم', en: 'Memorial services'},
      iconKey: 'candle',
      synonyms: `
        ختم، مداح، حلوا و خرما
        funeral`,
    },
  },
};
