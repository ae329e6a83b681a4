import {getListingDistanceKm, type ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {AvailabilityLabel} from '../../components/directory/AvailabilityLabel';
import {Column, Row} from '../../components/layout/Layout';
import {Avatar} from '../../components/media/Avatar';
import {Text} from '../../components/text/Text';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useDevicePosition} from '../../hooks/directory/useDevicePosition';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';
import {RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {VerificationBadge} from './VerificationBadge';

interface ProviderSummaryProps {
  entry: ListingEntry;
  isVerified: boolean;
}

const AVATAR_SIZE = 80;

/** Must be rendered directly after `ProviderCover`, which its photo overlaps. */
export function ProviderSummary({entry, isVerified}: ProviderSummaryProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const {getAreaName, getSkillNames} = useCatalogNames();
  const distanceKm = getListingDistanceKm(entry, useDevicePosition().position);
  const isOwner = useOwnProviderId() === entry.id;
  const district = getAreaName(entry.cityId, entry.baseDistrictId);
  return (
    <Column>
      <View style={styles.avatarFrame}>
        <Avatar name={entry.displayName} photoKey={entry.photoKey} size={AVATAR_SIZE} />
      </View>
      <Row wrap style={[styles.line, styles.nameLine]}>
        <Text role="heading" variant="title">
          {entry.displayName}
        </Text>
        {isVerified && <VerificationBadge subject="identity" />}
      </Row>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {getSkillNames(entry.categoryIds)}
        </Text>
        <Row wrap style={styles.line}>
          <AvailabilityLabel provider={entry} />
          <Row gap="xs">
            <Icon name="map-marker-outline" size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {distanceKm === null || isOwner
                ? district
                : t('providerPage.districtWithDistance', {district, distanceKm})}
            </Text>
          </Row>
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  avatarFrame: {
    alignSelf: 'flex-start',
    marginTop: -(AVATAR_SIZE / 2 + RADIUS.sheet + SPACE.lg),
    padding: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  line: {columnGap: SPACE.sm},
  nameLine: {minHeight: SIZE.touchTarget},
}));
