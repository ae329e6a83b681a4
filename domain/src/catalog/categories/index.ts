import type {Category} from '../models';
import {APPLIANCES} from './appliances';
import {BEAUTY} from './beauty';
import {BUILDING_SERVICES} from './buildingServices';
import {CARE} from './care';
import {CARPENTRY} from './carpentry';
import {CLEANING} from './cleaning';
import {COMPUTERS} from './computers';
import {CONSTRUCTION} from './construction';
import {COOLING} from './cooling';
import {DECORATION} from './decoration';
import {flattenGroup} from './definition';
import {DOORS_WINDOWS} from './doorsWindows';
import {ELECTRICAL} from './electrical';
import {EVENTS} from './events';
import {GARDENING} from './gardening';
import {HEATING} from './heating';
import {MOVING} from './moving';
import {MUSIC} from './music';
import {PEST_CONTROL} from './pestControl';
import {PETS} from './pets';
import {PLUMBING} from './plumbing';
import {SECURITY} from './security';
import {SEWING} from './sewing';
import {TUTORING} from './tutoring';
import {VEHICLES} from './vehicles';

/** The shipped catalogue in display order: each group, followed by its skills. */
export const CATEGORIES: Category[] = [
  CLEANING,
  PLUMBING,
  ELECTRICAL,
  COOLING,
  HEATING,
  APPLIANCES,
  CARPENTRY,
  GARDENING,
  CONSTRUCTION,
  DECORATION,
  DOORS_WINDOWS,
  MOVING,
  COMPUTERS,
  VEHICLES,
  TUTORING,
  MUSIC,
  PEST_CONTROL,
  SECURITY,
  BUILDING_SERVICES,
  CARE,
  BEAUTY,
  EVENTS,
  SEWING,
  PETS,
].flatMap(flattenGroup);
