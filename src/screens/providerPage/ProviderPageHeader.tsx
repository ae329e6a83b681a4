import type {ListingEntry} from '@havali/domain';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/controls/IconButton';
import {BackButton} from '../../components/layout/Header';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';
import {MOTION_DURATION_MS, SPACE, createThemedStyles} from '../../theme';
import {ProviderMenu} from './ProviderMenu';
import {SaveButton} from './SaveButton';

interface ProviderPageHeaderProps {
  entry: ListingEntry | undefined;
  isListed: boolean;
  /** True once the cover has scrolled away. The header is then opaque, and shows the name. */
  isCollapsed: boolean;
  hasCoverPhoto: boolean;
}

/** Excludes the status bar. */
export const PAGE_HEADER_HEIGHT = 60;

/** Positioned absolutely, so that the cover extends behind it. */
export function ProviderPageHeader({
  entry,
  isListed,
  isCollapsed,
  hasCoverPhoto,
}: ProviderPageHeaderProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const shareProvider = useShareProvider();
  const isFocused = useIsFocused();
  const isOwner = useOwnProviderId() === entry?.id;
  const variant = isCollapsed ? 'plain' : 'surface';
  return (
    <View style={[styles.header, {paddingTop: useSafeAreaInsets().top}]}>
      {isFocused && hasCoverPhoto && !isCollapsed && <StatusBar barStyle="light-content" />}
      {isCollapsed && (
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      <Row gap="sm" style={styles.bar}>
        <BackButton variant={variant} />
        <Column fill>
          {isCollapsed && entry && (
            <Text variant="heading" numberOfLines={1}>
              {entry.displayName}
            </Text>
          )}
        </Column>
        {entry && isListed && (isOwner || !isCollapsed) && (
          <IconButton
            variant={variant}
            icon="share-variant-outline"
            label={t('providerPage.share')}
            onPress={() => shareProvider(entry)}
          />
        )}
        {entry && !isOwner && (
          <>
            <SaveButton entry={entry} variant={variant} />
            <ProviderMenu entry={entry} variant={variant} />
          </>
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none'},
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {height: PAGE_HEADER_HEIGHT, paddingHorizontal: SPACE.md, pointerEvents: 'box-none'},
}));
