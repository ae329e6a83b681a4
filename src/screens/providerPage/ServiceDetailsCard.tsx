import {
  formatPhoneNumber,
  getWeekdayName,
  type DailyHours,
  type ProviderProfile,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/layout/Card';
import {ExpandableRow} from '../../components/layout/ExpandableRow';
import {IconTile} from '../../components/art/IconTile';
import {Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {Text} from '../../components/text/Text';
import {useAvailabilityText} from '../../hooks/directory/useAvailabilityText';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {describeDailyHours} from '../../i18n/describeTime';
import {useTehranTime} from '../../store/clockStore';
import {SPACE} from '../../theme';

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

/** When and where the provider works, and their number. */
export function ServiceDetailsCard({provider}: {provider: ProviderProfile}): ReactElement {
  const {t, language} = useLocale();
  const {getAreaName, getAreaNames} = useCatalogNames();
  const {cityId, baseDistrictId, districts, workingHours, isAway, contactPhone} = provider;
  const hoursRow = {
    leading: <IconTile icon="clock-outline" hue="violet" />,
    title: t('availability.workingHours'),
    subtitle: useAvailabilityText(provider)?.text,
  };
  return (
    <ListCard>
      {workingHours && (
        <ExpandableRow {...hoursRow}>
          {workingHours.map((hours, weekdayIndex) => (
            <WorkingDay key={weekdayIndex} weekdayIndex={weekdayIndex} hours={hours} />
          ))}
        </ExpandableRow>
      )}
      {!workingHours && isAway && <ListRow {...hoursRow} />}
      <ListRow
        leading={<IconTile icon="map-marker-radius" hue="blue" />}
        title={t('providerPage.basedIn', {district: getAreaName(cityId, baseDistrictId)})}
        subtitle={t('providerPage.serviceAreas', {areas: getAreaNames(cityId, districts)})}
      />
      <ListRow
        leading={<IconTile icon="phone" hue="green" />}
        title={formatPhoneNumber(contactPhone, language)}
        subtitle={t('providerPage.directNumber')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  day: {justifyContent: 'space-between', paddingVertical: SPACE.xs},
});
