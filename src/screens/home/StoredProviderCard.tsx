import type {ListingEntry} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AvailabilityLabel} from '../../components/directory/AvailabilityLabel';
import {CallableCard} from '../../components/directory/CallableCard';
import {LastCallLabel} from '../../components/directory/LastCallLabel';
import {RatingLabel} from '../../components/directory/RatingLabel';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLastCallTime} from '../../hooks/contacts/useLastCallTime';
import {useAvailabilityText} from '../../hooks/directory/useAvailabilityText';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {SPACE} from '../../theme';

interface StoredProviderCardProps {
  entry: ListingEntry;
  actions?: ReactNode;
}

/** Omits the prices, licenses and distance by which a list compares providers. */
export function StoredProviderCard({entry, actions}: StoredProviderCardProps): ReactElement {
  const {getSkillNames} = useCatalogNames();
  const calledAt = useLastCallTime(entry.id);
  const hasAvailability = useAvailabilityText(entry) !== null;
  return (
    <CallableCard
      entry={entry}
      actions={actions}
      details={
        <Row wrap style={styles.details}>
          <RatingLabel isCompact ratingAvg={entry.ratingAvg} reviewCount={entry.reviewCount} />
          <Text variant="label">{getSkillNames(entry.categoryIds.slice(0, 1))}</Text>
        </Row>
      }>
      {(hasAvailability || calledAt !== null) && (
        <Row wrap style={styles.status}>
          <AvailabilityLabel provider={entry} />
          {calledAt !== null && <LastCallLabel calledAt={calledAt} />}
        </Row>
      )}
    </CallableCard>
  );
}

const styles = StyleSheet.create({
  details: {columnGap: SPACE.sm},
  status: {justifyContent: 'space-between', columnGap: SPACE.md},
});
