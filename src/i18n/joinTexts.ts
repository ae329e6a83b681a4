import type {TFunction} from 'i18next';

/** Joins the non-empty `texts` with the language's comma. */
export function joinTexts(t: TFunction, texts: (string | null | undefined | false)[]): string {
  return texts.filter(Boolean).join(t('common.listSeparator'));
}
