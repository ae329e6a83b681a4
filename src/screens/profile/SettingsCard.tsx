import {LANGUAGES} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useCity} from '../../hooks/directory/useCatalog';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import {useLocale} from '../../hooks/useLocale';
import {useSessionStore} from '../../store/sessionStore';
import {APPEARANCES, updateSettings, useSettingsStore} from '../../store/settingsStore';
import {NotificationRow} from './NotificationRow';
import {OptionRow} from './OptionRow';

export function SettingsCard(): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const {setLanguage} = usePreferenceActions();
  const city = useCity();
  const appearance = useSettingsStore(settings => settings.appearance);
  const hasUser = useSessionStore(session => session.user !== null);
  return (
    <ListCard>
      <ListRow
        icon="map-marker-outline"
        title={t('profile.city')}
        value={city.name[language]}
        onPress={() => navigation.navigate('CityPicker')}
      />
      <OptionRow
        icon="translate"
        title={t('profile.language')}
        values={LANGUAGES}
        selectedValue={language}
        getLabel={value => t(`common.languageNames.${value}`)}
        onSelect={setLanguage}
      />
      <OptionRow
        icon="theme-light-dark"
        title={t('profile.appearance')}
        values={APPEARANCES}
        selectedValue={appearance}
        getLabel={value => t(`profile.appearances.${value}`)}
        onSelect={value => updateSettings({appearance: value})}
      />
      {hasUser && <NotificationRow />}
    </ListCard>
  );
}
