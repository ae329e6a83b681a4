import {randomUUID} from 'node:crypto';
import {CITIES} from '@havali/domain';
import {backend} from './app';

/** Publishes a city with no providers, so that a test controls everything in its lists. */
export async function insertCity() {
  const id = randomUUID();
  const districts = CITIES[0].districts.filter(district => district.id === 'vanak');
  await backend.collections.cities.doc(id).set({
    id,
    name: {fa: 'شهر آزمایشی', en: 'Test City'},
    active: true,
    districts,
    updatedAt: Date.now(),
  });
  return id;
}
