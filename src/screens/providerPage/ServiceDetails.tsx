import {
  createListingEntry,
  formatPhoneNumber,
  getWeekdayName,
  type DailyHours,
  type ProviderProfile,
  type WorkingHours,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ExpandableRow} from '../../components/layout/ExpandableRow';
import {Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {Text} from '../../components/text/Text';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {describeDailyHours} from '../../i18n/describeTime';
import {useTehranTime} from '../../store/clockStore';
import {useOwnProviderId} from '../../store/sessionStore';
import {SPACE} from '../../theme';
import {PageSection} from './PageSection';

const MAX_INLINE_AREA_COUNT = 8;

function WorkingDay({
  weekdayIndex,
  hours,
}: {
  weekdayIndex: number;
  hours: DailyHours | null;
}): ReactElement {
  const {t, language} = useLocale();
  const weight = useTehranTime().weekdayIndex === weekdayIndex ? 'bold' : 'regular';
  return (
    <Row gap="sm" accessible style={styles.day}>
      <Text weight={weight}>{getWeekdayName(weekdayIndex, language)}</Text>
      <Text weight={weight} color={hours ? 'text' : 'textSecondary'}>
        {describeDailyHours(t, language, hours)}
      </Text>
    </Row>
  );
}

function WorkingHoursRow({workingHours}: {workingHours: WorkingHours}): ReactElement {
  const {t, language} = useLocale();
  const hours = describeDailyHours(t, language, workingHours[useTehranTime().weekdayIndex]);
  return (
    <ExpandableRow
      icon="clock-outline"
      title={t('availability.workingHours')}
      subtitle={t('providerPage.hoursToday', {hours})}>
      {workingHours.map((dailyHours, weekdayIndex) => (
        <WorkingDay key={weekdayIndex} weekdayIndex={weekdayIndex} hours={dailyHours} />
      ))}
    </ExpandableRow>
  );
}

function ServiceAreaRow({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const {getAreaName, getAreaNames} = useCatalogNames();
  const {cityId, baseDistrictId, districts} = provider;
  const icon = 'map-marker-radius-outline';
  const title = t('providerPage.basedIn', {district: getAreaName(cityId, baseDistrictId)});
  const areas = getAreaNames(cityId, districts);
  if (districts.length <= MAX_INLINE_AREA_COUNT) {
    return <ListRow icon={icon} title={title} subtitle={t('providerPage.serviceAreas', {areas})} />;
  }
  return (
    <ExpandableRow
      icon={icon}
      title={title}
      subtitle={t('providerPage.serviceAreaCount', {total: districts.length})}>
      <Text color="textSecondary">{areas}</Text>
    </ExpandableRow>
  );
}

export function ServiceDetails({provider}: {provider: ProviderProfile}): ReactElement {
  const {t, language} = useLocale();
  const callProvider = useCallProvider();
  const isOwner = useOwnProviderId() === provider.id;
  const {workingHours, contactPhone, gender} = provider;
  return (
    <PageSection title={t('providerPage.details')}>
      <ListRow
        icon="phone-outline"
        title={formatPhoneNumber(contactPhone, language)}
        subtitle={t('providerPage.directNumber')}
        onPress={isOwner ? undefined : () => callProvider(createListingEntry(provider))}
      />
      {workingHours && <WorkingHoursRow workingHours={workingHours} />}
      {provider.acceptsNightCalls && !provider.isAway && (
        <ListRow icon="weather-night" title={t('providerPage.acceptsNightCalls')} />
      )}
      <ServiceAreaRow provider={provider} />
      {gender && (
        <ListRow
          icon="account-outline"
          title={t(`providerPage.genders.${gender}`)}
          subtitle={t('providerPage.statedByProvider')}
        />
      )}
    </PageSection>
  );
}

const styles = StyleSheet.create({
  day: {justifyContent: 'space-between', paddingVertical: SPACE.xs},
});
