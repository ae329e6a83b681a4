import {ENGLISH_DELETION_SECTION, ENGLISH_PRIVACY_POLICY} from './en';
import {PERSIAN_DELETION_SECTION, PERSIAN_PRIVACY_POLICY} from './fa';

export * from './models';

/** Shown by the app and by the public privacy page. */
export const PRIVACY_POLICY = {fa: PERSIAN_PRIVACY_POLICY, en: ENGLISH_PRIVACY_POLICY};

/** The section of PRIVACY_POLICY that the public account-deletion page repeats. */
export const DELETION_SECTION = {fa: PERSIAN_DELETION_SECTION, en: ENGLISH_DELETION_SECTION};
