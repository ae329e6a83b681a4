import type {ValidationRule} from '@havali/domain';
import type {TFunction} from 'i18next';
import type {z} from 'zod';

/** Returns the text shown beside a form field that failed its schema. */
export function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'custom':
      return t(`validation.${issue.params?.rule as ValidationRule}`);
    case 'too_small':
      return t(issue.origin === 'array' ? 'validation.tooFew' : 'validation.tooShort', {
        limit: Number(issue.minimum),
      });
    case 'too_big':
      return t(issue.origin === 'array' ? 'validation.tooMany' : 'validation.tooLong', {
        limit: Number(issue.maximum),
      });
    default:
      return t('validation.required');
  }
}
