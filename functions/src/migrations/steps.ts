import {convertFormat1License, convertFormat1Provider} from '@havali/domain';
import {CITY_REQUEST_STEP} from './format2/cityRequests';
import {DISPLAY_NAME_STEPS} from './format2/displayNames';
import {DONE_FOLLOW_UP_COUNT_STEP} from './format2/doneFollowUpCounts';
import {IMAGE_STEP, STAGING_OBJECT_STEP} from './format2/images';
import {LISTING_ROW_STEP, NAME_LISTING_STEP, SHARD_STEP} from './format2/listings';
import {PORTFOLIO_COUNT_STEP} from './format2/portfolioCounts';
import {NOTIFICATION_STEPS} from './format2/notifications';
import {OPEN_FOLLOW_UP_STEPS} from './format2/openFollowUps';
import {POSITION_STEPS} from './format2/positions';
import {defineConversionStep, type MigrationStep} from './migrationStep';

export const CURRENT_FORMAT = 2;

/** In the order in which they run. */
export const MIGRATION_STEPS: MigrationStep[] = [
  DONE_FOLLOW_UP_COUNT_STEP,
  defineConversionStep('format2/providers', 'providers', convertFormat1Provider),
  defineConversionStep('format2/licenses', 'licenses', convertFormat1License),
  NAME_LISTING_STEP,
  SHARD_STEP,
  PORTFOLIO_COUNT_STEP,
  IMAGE_STEP,
  STAGING_OBJECT_STEP,
  CITY_REQUEST_STEP,
  ...DISPLAY_NAME_STEPS,
  ...POSITION_STEPS,
  LISTING_ROW_STEP,
  ...NOTIFICATION_STEPS,
  ...OPEN_FOLLOW_UP_STEPS,
];
