import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import {useSettingsStore} from '../../store/settingsStore';

/** Renders nothing for a provider in the chosen city, and before the user has chosen one. */
export function OtherCityBanner({cityId}: {cityId: string}): ReactElement | null {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  const providerCity = citiesById.get(cityId);
  const chosenCity = citiesById.get(useSettingsStore(settings => settings.cityId) ?? cityId);
  if (!providerCity || !chosenCity || providerCity === chosenCity) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="map-marker-alert-outline"
      message={t('providerPage.otherCity', {
        providerCity: providerCity.name[language],
        chosenCity: chosenCity.name[language],
      })}
    />
  );
}
