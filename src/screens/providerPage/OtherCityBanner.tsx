import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import {useSettingsStore} from '../../store/settingsStore';

/** Renders nothing when `cityId` is the selected city, or no city is selected. */
export function OtherCityBanner({cityId}: {cityId: string}): ReactElement | null {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  const providerCity = citiesById.get(cityId);
  const selectedCity = citiesById.get(useSettingsStore(settings => settings.cityId) ?? cityId);
  if (!providerCity || !selectedCity || providerCity === selectedCity) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="map-marker-alert-outline"
      message={t('providerPage.otherCity', {
        providerCity: providerCity.name[language],
        selectedCity: selectedCity.name[language],
      })}
    />
  );
}
