import {getAvailability, isVisualGroup, type Category, type ListingEntry} from '@havali/domain';
import {memo, type ReactElement} from 'react';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useOpenProviderPage} from '../../hooks/directory/useProviderEntry';
import {useLocale} from '../../hooks/useLocale';
import {useTehranTime} from '../../store/clockStore';
import {SIZE, SPACE, createThemedStyles} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Touchable} from '../controls/Touchable';
import {Card} from '../layout/Card';
import {Column, Row} from '../layout/Layout';
import {Avatar} from '../media/Avatar';
import {Text} from '../text/Text';
import {ProviderCardFooter} from './ProviderCardFooter';
import {RatingLabel} from './RatingLabel';
import {VerifiedName} from './VerifiedName';
import {WorkPhotoStrip} from './WorkPhotoStrip';

const AVATAR_SIZE = 56;

interface ProviderCardProps {
  entry: ListingEntry;
  distanceKm?: number | null;
  /** The listed skill or group, which selects the price and whether work photos show. */
  category?: Category;
  /** For a list that mixes skills. */
  showsSkills?: boolean;
  /** Called when the user opens the provider's page. */
  onOpen?: () => void;
}

/** Muted, but still enabled, while the provider is closed or away. */
function CallButton({entry}: {entry: ListingEntry}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const callProvider = useCallProvider();
  const {kind} = getAvailability(entry, useTehranTime());
  const isMuted = kind === 'closed' || kind === 'away';
  return (
    <IconButton
      icon="phone"
      variant="filled"
      color={isMuted ? 'textSecondary' : 'onPrimary'}
      label={t('directory.callProvider', {name: entry.displayName})}
      onPress={() => callProvider(entry)}
      style={[styles.call, isMuted && styles.mutedCall]}
    />
  );
}

export const ProviderCard = memo(function ProviderCard({
  entry,
  distanceKm = null,
  category,
  showsSkills,
  onOpen,
}: ProviderCardProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const {getAreaName, getSkillNames} = useCatalogNames();
  const openProviderPage = useOpenProviderPage();
  const showsPhotos =
    category && isVisualGroup(category.parentId ?? category.id) && entry.workPhotoKeys.length > 0;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => {
          onOpen?.();
          openProviderPage(entry);
        }}
        style={styles.content}>
        <Row gap="md" style={styles.summary}>
          <Avatar name={entry.displayName} photoKey={entry.photoKey} size={AVATAR_SIZE} />
          <Column fill>
            <VerifiedName name={entry.displayName} variant="heading" />
            <Row wrap style={styles.metadata}>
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
          </Column>
        </Row>
        {showsSkills && (
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {getSkillNames(entry.categoryIds)}
          </Text>
        )}
        {showsPhotos && <WorkPhotoStrip photoKeys={entry.workPhotoKeys} />}
        <ProviderCardFooter entry={entry} category={category} />
      </Touchable>
      <CallButton entry={entry} />
    </Card>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {padding: 0},
  content: {gap: SPACE.sm, padding: SPACE.md},
  summary: {paddingEnd: SIZE.control + SPACE.xs},
  metadata: {columnGap: SPACE.sm},
  call: {position: 'absolute', top: SPACE.md + (AVATAR_SIZE - SIZE.control) / 2, end: SPACE.md},
  mutedCall: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
