import {createHash} from 'node:crypto';
import {AppError, REVIEWED_FIELD_NAMES, type ReviewedFields} from '@havali/domain';

const FINGERPRINT_LENGTH = 32;

export function computeFingerprint(fields: Partial<ReviewedFields>): string {
  const values = JSON.stringify(REVIEWED_FIELD_NAMES.map(name => fields[name] ?? null));
  return createHash('sha256').update(values).digest('hex').slice(0, FINGERPRINT_LENGTH);
}

/** Throws `staleRevision` unless `fields` are the values that the admin saw. */
export function requireFingerprint(fields: Partial<ReviewedFields>, fingerprint: string): void {
  if (computeFingerprint(fields) !== fingerprint) {
    throw new AppError(
      'staleRevision',
      `fingerprint ${fingerprint} does not match the current values; list pending approvals again`,
    );
  }
}
