import type {GroupDefinition} from './definition';

export const EVENTS: GroupDefinition = {
  id: 'events',
  name: {fa: 'مراسم و پذیرایی', en: 'Events'},
  iconKey: 'party-popper',
  synonyms: {
    fa: 'تشریفات، مجالس، برگزاری جشن، مهمانی',
    en: 'party, event planner, ceremony',
  },
  skills: [
    {
      id: 'home-cooking',
      name: {fa: 'آشپز در منزل', en: 'Home cook'},
      iconKey: 'chef-hat',
      synonyms: {
        fa: 'آشپزی مهمانی، پخت نذری، غذای خانگی',
        en: 'private chef, cooking',
      },
    },
    {
      id: 'catering',
      name: {fa: 'کترینگ و فینگرفود', en: 'Catering'},
      iconKey: 'food-turkey',
      synonyms: {
        fa: 'غذای مراسم، سفارش شام و ناهار، مزه و دسر',
        en: 'finger food, party food, buffet',
      },
    },
    {
      id: 'waiting-staff',
      name: {fa: 'مهماندار مراسم', en: 'Waiting staff'},
      iconKey: 'room-service',
      synonyms: {
        fa: 'پذیرایی مهمانی، گارسون، نیروی پذیرایی',
        en: 'waiter, waitress, party server',
      },
    },
    {
      id: 'cake-baking',
      name: {fa: 'کیک و شیرینی خانگی', en: 'Cakes and pastries'},
      iconKey: 'cake-variant',
      synonyms: {
        fa: 'سفارش کیک تولد، قناد',
        en: 'birthday cake, baker',
      },
    },
    {
      id: 'party-decoration',
      name: {fa: 'بادکنک‌آرایی و تزئین جشن', en: 'Party decoration'},
      iconKey: 'balloon',
      synonyms: {
        fa: 'تم تولد، دیزاین تولد، تزیین تولد',
        en: 'balloons, birthday decoration',
      },
    },
    {
      id: 'floristry',
      name: {fa: 'گل‌آرایی', en: 'Floristry'},
      iconKey: 'flower-tulip-outline',
      synonyms: {
        fa: 'دسته‌گل، ماشین عروس، تاج گل',
        en: 'florist, bouquet, wedding flowers',
      },
    },
    {
      id: 'wedding-table',
      name: {fa: 'سفره عقد', en: 'Wedding table setting'},
      iconKey: 'ring',
      synonyms: {
        fa: 'خنچه، بله‌برون، جایگاه عروس، نامزدی',
        en: 'sofreh aghd, engagement',
      },
    },
    {
      id: 'photography',
      name: {fa: 'عکاسی', en: 'Photography'},
      iconKey: 'camera',
      synonyms: {
        fa: 'عکاس عروسی، عکاس تولد، آتلیه، عکس کودک',
        en: 'wedding photographer, photo shoot, portrait',
      },
    },
    {
      id: 'videography',
      name: {fa: 'فیلم‌برداری و تدوین', en: 'Videography'},
      iconKey: 'video',
      synonyms: {
        fa: 'فیلم‌بردار عروسی، کلیپ، هلی‌شات',
        en: 'videographer, video editing, filming',
      },
    },
    {
      id: 'live-music',
      name: {fa: 'دی‌جی و موسیقی زنده', en: 'DJ and live music'},
      iconKey: 'music-note-plus',
      synonyms: {
        fa: 'خواننده مراسم، نوازنده، گروه موسیقی عروسی، اجاره باند',
        en: 'wedding band, musician, singer',
      },
    },
    {
      id: 'event-rental',
      name: {fa: 'کرایه ظروف و صندلی', en: 'Event equipment rental'},
      iconKey: 'table-furniture',
      synonyms: {
        fa: 'اجاره میز و صندلی، ظروف کرایه',
        en: 'rent chairs and tables, tableware hire',
      },
    },
    {
      id: 'memorial-service',
      name: {fa: 'خدمات مراسم ترحیم', en: 'Memorial services'},
      iconKey: 'candle',
      synonyms: {
        fa: 'ختم، مداح، حلوا و خرما',
        en: 'funeral',
      },
    },
  ],
};
