import type {Language} from '@havali/domain';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useSettingsStore} from '../store/settingsStore';

interface Locale {
  t: TFunction;
  language: Language;
}

export function useLocale(): Locale {
  const language = useSettingsStore(settings => settings.language);
  const {t} = useTranslation('translation', {lng: language});
  return {t, language};
}

export function useIsRtl(): boolean {
  return useSettingsStore(settings => settings.language === 'fa');
}
