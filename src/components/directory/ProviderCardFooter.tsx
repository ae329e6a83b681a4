import {isPriceExpired, type Category, type ListingEntry, type StartingPrice} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLastCallTime} from '../../hooks/contacts/useLastCallTime';
import {useAvailabilityText} from '../../hooks/directory/useAvailabilityText';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {SPACE} from '../../theme';
import {Badge} from '../feedback/Badge';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {AvailabilityLabel} from './AvailabilityLabel';
import {LastCallLabel} from './LastCallLabel';
import {PriceLabel} from './PriceLabel';

interface ProviderCardFooterProps {
  entry: ListingEntry;
  category?: Category;
}

/** The first unexpired price of a skill in `category`, or of any skill without one. */
function useListedPrice({prices}: ListingEntry, category?: Category): StartingPrice | undefined {
  const {categoriesById} = useCatalog();
  const now = useNow();
  return prices
    .filter(price => !isPriceExpired(price, now))
    .find(
      ({skillId}) =>
        !category || [skillId, categoriesById.get(skillId)?.parentId].includes(category.id),
    );
}

function useBadgeLabels({isLicensed, licenseTypes}: ListingEntry): string[] {
  const {t} = useLocale();
  const labels = licenseTypes.map(type => t(`licenseTypes.${type}`));
  const hasOnlyOtherLicense = isLicensed && licenseTypes.every(type => type === 'criminalRecord');
  return hasOnlyOtherLicense ? [t('providerList.licensed'), ...labels] : labels;
}

/** Availability, the last call, license badges and the price; null when there is none of them. */
export function ProviderCardFooter({
  entry,
  category,
}: ProviderCardFooterProps): ReactElement | null {
  const {getSkillNames} = useCatalogNames();
  const hasAvailability = useAvailabilityText(entry) !== null;
  const price = useListedPrice(entry, category);
  const badgeLabels = useBadgeLabels(entry);
  const calledAt = useLastCallTime(entry.id);
  const hasStatus = hasAvailability || calledAt !== null || badgeLabels.length > 0;
  if (!hasStatus && !price) {
    return null;
  }
  return (
    <Row wrap style={[styles.items, styles.footer]}>
      {hasStatus && (
        <Row wrap style={styles.items}>
          <AvailabilityLabel provider={entry} />
          {badgeLabels.map(label => (
            <Badge key={label} tone="info" label={label} />
          ))}
          {calledAt !== null && <LastCallLabel calledAt={calledAt} />}
        </Row>
      )}
      {price && (
        <Row wrap style={styles.price}>
          {price.skillId !== category?.id && entry.categoryIds.length > 1 && (
            <Text
              variant="label"
              color="textSecondary">{`${getSkillNames([price.skillId])}:`}</Text>
          )}
          <PriceLabel isAttributed price={price} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  items: {columnGap: SPACE.sm, rowGap: SPACE.xs},
  footer: {justifyContent: 'space-between', rowGap: SPACE.sm},
  price: {columnGap: SPACE.xs},
});
