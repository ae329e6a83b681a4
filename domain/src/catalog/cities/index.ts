import type {City} from '../models';

export const CITIES: City[] = [
  {
    id: 'tehran',
    name: {fa: 'تهران', en: 'Tehran'},
    active: true,
    districts: [
      {
        id: 'vanak',
        name: {fa: 'ونک', en: 'Vanak'},
        zoneNumber: 3,
        center: {lat: 35.767, lng: 51.398},
      },
      {
        id: 'tajrish',
        name: {fa: 'تجریش', en: 'Tajrish'},
        zoneNumber: 1,
        center: {lat: 35.792, lng: 51.43},
      },
    ],
  },
  {
    id: 'karaj',
    name: {fa: 'کرج', en: 'Karaj'},
    active: true,
    districts: [
      {id: 'azimiyeh', name: {fa: 'عظیمیه', en: 'Azimiyeh'}, zoneNumber: null, center: null},
    ],
  },
];
