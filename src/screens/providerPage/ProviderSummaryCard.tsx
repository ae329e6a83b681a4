import {formatNumber, getListingDistanceKm, type ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/media/Avatar';
import {Card, Divider} from '../../components/layout/Card';
import {Icon} from '../../components/art/Icon';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useDevicePosition} from '../../hooks/directory/useDevicePosition';
import {useLocale} from '../../hooks/useLocale';
import {VerifiedBadge} from './VerifiedBadge';

interface ProviderSummaryCardProps {
  entry: ListingEntry;
  isVerified: boolean;
  /** Undefined until the profile has loaded. */
  doneFollowUpCount: number | undefined;
}

function Statistic({
  value,
  label,
  hasStar,
}: {
  value: string;
  label: string;
  hasStar?: boolean;
}): ReactElement {
  return (
    <Column fill accessible style={styles.statistic}>
      <Row gap="xs">
        <Text variant="heading" align="center" numberOfLines={2}>
          {value}
        </Text>
        {hasStar && <Icon name="star" size={18} color="star" />}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function ProviderSummaryCard({
  entry,
  isVerified,
  doneFollowUpCount,
}: ProviderSummaryCardProps): ReactElement {
  const {t, language} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const distanceKm = getListingDistanceKm(entry, useDevicePosition().position);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={entry.displayName} photoKey={entry.photoKey} size={80} />
        <Column fill>
          <Text role="heading" variant="title">
            {entry.displayName}
          </Text>
          <Text variant="label" color="textSecondary">
            {getSkillNames(entry.categoryIds)}
          </Text>
          {isVerified && <VerifiedBadge />}
        </Column>
      </Row>
      <Divider />
      <Row gap="sm" style={styles.statistics}>
        {entry.reviewCount > 0 ? (
          <Statistic
            hasStar
            value={formatNumber(entry.ratingAvg, language, 1)}
            label={t('directory.reviewCount', {count: entry.reviewCount})}
          />
        ) : (
          <Statistic value={t('directory.newProvider')} label={t('providerPage.notRated')} />
        )}
        <Statistic
          value={doneFollowUpCount === undefined ? '…' : formatNumber(doneFollowUpCount, language)}
          label={t('providerPage.followUpsDone', {count: doneFollowUpCount ?? 0})}
        />
        {distanceKm !== null && (
          <Statistic
            value={formatNumber(distanceKm, language, 1)}
            label={t('providerPage.kmAway')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: {alignItems: 'flex-start'},
  statistic: {alignItems: 'center'},
});
