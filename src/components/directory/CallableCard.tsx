import {getAvailability, type ListingEntry} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useOpenProviderPage} from '../../hooks/directory/useProviderEntry';
import {useLocale} from '../../hooks/useLocale';
import {useTehranTime} from '../../store/clockStore';
import {SIZE, SPACE, createThemedStyles, useFontScale} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Touchable} from '../controls/Touchable';
import {Card} from '../layout/Card';
import {Column, Row} from '../layout/Layout';
import {Avatar} from '../media/Avatar';
import {VerifiedName} from './VerifiedName';

export const CARD_AVATAR_SIZE = 56;
// Thresholds of the window width divided by the font scale.
const MIN_WIDTH_FOR_HEADING_NAME = 360;
const MIN_WIDTH_FOR_INLINE_DETAILS = 270;
const MIN_WIDTH_FOR_INLINE_NAME = 220;

interface CallableCardProps {
  entry: ListingEntry;
  /** Beside the avatar, or below it when the font is large. */
  details: ReactNode;
  /** Controls below the area that opens the provider's page. */
  actions?: ReactNode;
  /** Called when the user opens the page or calls. */
  onSelect?: () => void;
  children: ReactNode;
}

/** Muted, but still enabled, while the provider is closed or away. */
function CallButton({entry, onPress}: {entry: ListingEntry; onPress: () => void}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const {kind} = getAvailability(entry, useTehranTime());
  const isMuted = kind === 'closed' || kind === 'away';
  return (
    <IconButton
      icon="phone"
      variant="filled"
      color={isMuted ? 'textSecondary' : 'onPrimary'}
      label={t('directory.callProvider', {name: entry.displayName})}
      onPress={onPress}
      style={[styles.call, isMuted && styles.mutedCall]}
    />
  );
}

/** The frame of a provider's card: the avatar, the name, Call, and a link to the provider's page. */
export function CallableCard({
  entry,
  details,
  actions,
  onSelect,
  children,
}: CallableCardProps): ReactElement {
  const styles = useStyles();
  const openProviderPage = useOpenProviderPage();
  const callProvider = useCallProvider();
  const scaledWidth = useWindowDimensions().width / useFontScale();
  const hasInlineDetails = scaledWidth >= MIN_WIDTH_FOR_INLINE_DETAILS;
  const hasInlineName = scaledWidth >= MIN_WIDTH_FOR_INLINE_NAME;
  const name = (
    <VerifiedName
      name={entry.displayName}
      variant={scaledWidth >= MIN_WIDTH_FOR_HEADING_NAME ? 'heading' : 'body'}
    />
  );
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => {
          onSelect?.();
          openProviderPage(entry);
        }}
        style={styles.content}>
        <Row gap="md" style={styles.summary}>
          <Avatar name={entry.displayName} photoKey={entry.photoKey} size={CARD_AVATAR_SIZE} />
          <Column fill style={styles.identity}>
            {hasInlineName && name}
            {hasInlineDetails && details}
          </Column>
        </Row>
        {!hasInlineName && name}
        {!hasInlineDetails && details}
        {children}
      </Touchable>
      <CallButton
        entry={entry}
        onPress={() => {
          onSelect?.();
          callProvider(entry);
        }}
      />
      {actions}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: 0, padding: 0},
  content: {gap: SPACE.sm, padding: SPACE.md},
  summary: {alignItems: 'flex-start', paddingEnd: SIZE.control + SPACE.xs},
  identity: {justifyContent: 'center', minHeight: CARD_AVATAR_SIZE},
  call: {
    position: 'absolute',
    top: SPACE.md + (CARD_AVATAR_SIZE - SIZE.control) / 2,
    end: SPACE.md,
  },
  mutedCall: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
