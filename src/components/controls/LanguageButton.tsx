import type {ReactElement} from 'react';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import {useLocale} from '../../hooks/useLocale';
import {Chip} from './Chip';

/** Selects the other language. Its label is that language's native name. */
export function LanguageButton(): ReactElement {
  const {t, language} = useLocale();
  const {setLanguage} = usePreferenceActions();
  const otherLanguage = language === 'fa' ? 'en' : 'fa';
  return (
    <Chip
      icon="translate"
      label={t(`common.languageNames.${otherLanguage}`)}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
