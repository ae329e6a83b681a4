import {isVisualGroup, type Category, type ListingEntry} from '@havali/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {SPACE, useFontScale} from '../../theme';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {CallableCard} from './CallableCard';
import {ProviderCardFooter} from './ProviderCardFooter';
import {RatingLabel} from './RatingLabel';
import {WorkPhotoStrip} from './WorkPhotoStrip';

interface ProviderCardProps {
  entry: ListingEntry;
  distanceKm?: number | null;
  /**
   * The listed skill or group, which selects the price and whether work photos show. Unless it is a
   * skill, the card names the provider's skills.
   */
  category?: Category;
  /** Called when the user opens the provider's page or calls. */
  onSelect?: () => void;
}

/** The provider's skills in `group`, or all of them without one. */
function SkillNames({entry, group}: {entry: ListingEntry; group?: Category}): ReactElement {
  const {categoriesById} = useCatalog();
  const {getSkillNames} = useCatalogNames();
  const lineCount = Math.ceil(useFontScale());
  const skillIds = entry.categoryIds.filter(
    id => !group || categoriesById.get(id)?.parentId === group.id,
  );
  return (
    <Text variant="label" color="textSecondary" numberOfLines={lineCount}>
      {getSkillNames(skillIds)}
    </Text>
  );
}

export const ProviderCard = memo(function ProviderCard({
  entry,
  distanceKm = null,
  category,
  onSelect,
}: ProviderCardProps): ReactElement {
  const {t} = useLocale();
  const {getAreaName} = useCatalogNames();
  const hasPhotos =
    category && isVisualGroup(category.parentId ?? category.id) && entry.workPhotoKeys.length > 0;
  return (
    <CallableCard
      entry={entry}
      onSelect={onSelect}
      details={
        <Row wrap style={styles.details}>
          <RatingLabel isCompact ratingAvg={entry.ratingAvg} reviewCount={entry.reviewCount} />
          <Text variant="label" color="textSecondary">
            <Text variant="label" color="textSecondary">
              {getAreaName(entry.cityId, entry.baseDistrictId)}
            </Text>
            {distanceKm !== null && (
              <>
                {t('common.listSeparator')}
                <Text variant="label">{t('directory.distance', {distanceKm})}</Text>
              </>
            )}
          </Text>
        </Row>
      }>
      {!category?.parentId && <SkillNames entry={entry} group={category} />}
      {hasPhotos && <WorkPhotoStrip photoKeys={entry.workPhotoKeys} />}
      <ProviderCardFooter entry={entry} category={category} />
    </CallableCard>
  );
});

const styles = StyleSheet.create({details: {columnGap: SPACE.sm}});
