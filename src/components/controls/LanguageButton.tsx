import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {updateSettings} from '../../store/settingsStore';
import {Chip} from './Chip';

/** Switches to the other language, which it names in that language. */
export function LanguageButton(): ReactElement {
  const {t, language} = useLocale();
  const otherLanguage = language === 'fa' ? 'en' : 'fa';
  return (
    <Chip
      icon="translate"
      label={t(`common.languageNames.${otherLanguage}`)}
      onPress={() => updateSettings({language: otherLanguage})}
    />
  );
}
