import type {TFunction} from 'i18next';

/** Joins the non-empty `texts` with the language's comma, in its reading order whatever their script. */
export function joinTexts(t: TFunction, texts: (string | null | undefined | false)[]): string {
  const [firstText = '', ...otherTexts] = texts.flatMap(text => text || []);
  return otherTexts.reduce((first, second) => t('followUps.textPair', {first, second}), firstText);
}
