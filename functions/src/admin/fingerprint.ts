import {createHash} from 'node:crypto';
import {AppError, REVIEWED_FIELD_NAMES, type License, type ReviewedFields} from '@havali/domain';

const FINGERPRINT_LENGTH = 32;

/** What an admin judges: a provider's reviewed fields, or a license. */
type JudgedFields = Partial<ReviewedFields & Pick<License, 'type' | 'title' | 'fileKey'>>;

const JUDGED_FIELD_NAMES = [...REVIEWED_FIELD_NAMES, 'type', 'title', 'fileKey'] as const;

export function computeFingerprint(fields: JudgedFields): string {
  const values = JSON.stringify(JUDGED_FIELD_NAMES.map(name => fields[name] ?? null));
  return createHash('sha256').update(values).digest('hex').slice(0, FINGERPRINT_LENGTH);
}

/** Throws `staleRevision` unless `fields` are the values that the admin saw. */
export function requireFingerprint(fields: JudgedFields, fingerprint: string): void {
  if (computeFingerprint(fields) !== fingerprint) {
    throw new AppError(
      'staleRevision',
      `fingerprint ${fingerprint} does not match the current values; list pending approvals again`,
    );
  }
}
