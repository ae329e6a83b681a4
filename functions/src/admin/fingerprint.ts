import {createHash} from 'node:crypto';
import {AppError, REVIEWED_FIELD_NAMES, type License, type ReviewedFields} from '@havali/domain';

const FINGERPRINT_LENGTH = 32;

/** A provider's reviewed fields, an identity document's image, or a license. */
type FingerprintedFields = Partial<ReviewedFields & Pick<License, 'type' | 'title' | 'fileKey'>>;

const FINGERPRINTED_FIELD_NAMES = [...REVIEWED_FIELD_NAMES, 'type', 'title', 'fileKey'] as const;

export function computeFingerprint(fields: FingerprintedFields): string {
  const values = JSON.stringify(FINGERPRINTED_FIELD_NAMES.map(name => fields[name] ?? null));
  return createHash('sha256').update(values).digest('hex').slice(0, FINGERPRINT_LENGTH);
}

/** Throws `staleRevision` unless `fields` have the values that were listed with `fingerprint`. */
export function assertFingerprint(fields: FingerprintedFields, fingerprint: string): void {
  if (computeFingerprint(fields) !== fingerprint) {
    throw new AppError(
      'staleRevision',
      `fingerprint ${fingerprint} does not match the current values; list pending approvals again`,
    );
  }
}
