import {convertFormat1Provider} from '@havali/domain';
import {DISPLAY_NAME_STEP} from './format2/displayNames';
import {defineConversionStep, type MigrationStep} from './migrationStep';

export const CURRENT_FORMAT = 2;

/** In the order in which they run. */
export const MIGRATION_STEPS: MigrationStep[] = [
  defineConversionStep('format2/providers', 'providers', convertFormat1Provider),
  DISPLAY_NAME_STEP,
];
