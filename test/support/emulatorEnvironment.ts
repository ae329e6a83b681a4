import {EMULATOR_ENVIRONMENT} from '../../dev/ports';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
