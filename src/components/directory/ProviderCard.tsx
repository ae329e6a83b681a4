import type {ListingEntry} from '@havali/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useOpenProviderPage} from '../../hooks/directory/useProviderEntry';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';
import {Avatar} from '../media/Avatar';
import {Badge} from '../feedback/Badge';
import {Card} from '../layout/Card';
import {Icon} from '../art/Icon';
import {IconButton} from '../controls/IconButton';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {Touchable} from '../controls/Touchable';
import {AvailabilityLabel} from './AvailabilityLabel';
import {RatingLabel} from './RatingLabel';
import {VerifiedName} from './VerifiedName';

interface ProviderCardProps {
  entry: ListingEntry;
  distanceKm?: number | null;
  /** For a list that mixes skills. */
  showsSkills?: boolean;
  /** Called when the user opens the provider's page. */
  onOpen?: () => void;
}

export const ProviderCard = memo(function ProviderCard({
  entry,
  distanceKm = null,
  showsSkills,
  onOpen,
}: ProviderCardProps): ReactElement {
  const {t} = useLocale();
  const {getAreaName, getSkillNames} = useCatalogNames();
  const openProviderPage = useOpenProviderPage();
  const callProvider = useCallProvider();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => {
          onOpen?.();
          openProviderPage(entry);
        }}
        style={styles.summary}>
        <Avatar name={entry.displayName} photoKey={entry.photoKey} size={60} />
        <Column fill style={styles.details}>
          <VerifiedName name={entry.displayName} variant="heading" />
          {showsSkills && (
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {getSkillNames(entry.categoryIds)}
            </Text>
          )}
          <Row wrap style={styles.metadataRow}>
            <RatingLabel ratingAvg={entry.ratingAvg} reviewCount={entry.reviewCount} />
            <AvailabilityLabel provider={entry} />
          </Row>
          <Row wrap style={styles.metadataRow}>
            <Row gap="xs">
              <Icon name="map-marker-outline" size={16} color="textSecondary" />
              <Text variant="label" color="textSecondary" numberOfLines={1}>
                {getAreaName(entry.cityId, entry.baseDistrictId)}
              </Text>
            </Row>
            {distanceKm !== null && (
              <Badge tone="info" label={t('directory.distance', {distanceKm})} />
            )}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="phone"
        variant="tinted"
        label={t('directory.callProvider', {name: entry.displayName})}
        onPress={() => callProvider(entry)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingStart: 0,
    paddingEnd: SPACE.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingEnd: SPACE.xs,
  },
  details: {gap: 2},
  metadataRow: {columnGap: SPACE.sm, rowGap: 2},
});
