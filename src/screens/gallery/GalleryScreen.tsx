import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {BackButton, Header, SkyHeader} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {usePortfolio} from '../../hooks/directory/usePortfolio';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {MAX_PINNED_FONT_SCALE, SPACE, THEMES, ThemeContext} from '../../theme';
import {EmptyGallery} from './EmptyGallery';
import {ZoomablePhoto} from './ZoomablePhoto';

const PLACEHOLDER_HEIGHT = 240;

/** A full-screen viewer for a portfolio, dark in both themes. */
export function GalleryScreen({route}: RootScreenProps<'Gallery'>): ReactElement {
  const {t} = useLocale();
  const {query, loadedItems, totalCount} = usePortfolio(route.params.providerId);
  const [selectedIndex, setSelectedIndex] = useState(route.params.initialIndex);
  const index = Math.min(selectedIndex, totalCount - 1);
  const item = loadedItems.at(index);
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset() + SPACE.lg;

  function stepIndex(step: number): void {
    setSelectedIndex(Math.max(0, index + step));
  }

  if (totalCount === 0) {
    return (
      <ScrollScreen header={<Header backButton="close" title={t('providerPage.portfolio')} />}>
        <EmptyGallery />
      </ScrollScreen>
    );
  }
  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        header={
          <SkyHeader>
            <BackButton kind="close" variant="surface" />
          </SkyHeader>
        }>
        {item ? (
          <ZoomablePhoto key={item.id} item={item} onSwipe={stepIndex} />
        ) : (
          <View style={styles.status}>
            {query.isFetching ? (
              <Skeleton>
                <SkeletonBlock height={PLACEHOLDER_HEIGHT} />
              </Skeleton>
            ) : (
              <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
            )}
          </View>
        )}
        <ScrollView style={styles.caption} contentContainerStyle={styles.captionContent}>
          <Text align="center" aria-live="polite">
            {item?.caption}
          </Text>
        </ScrollView>
        <Row gap="md" style={[styles.controls, {paddingBottom}]}>
          <IconButton
            variant="surface"
            icon="chevron-left"
            label={t('providerPage.previousPhoto')}
            disabled={index === 0}
            onPress={() => stepIndex(-1)}
          />
          <Text weight="bold" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('common.fraction', {value: index + 1, total: totalCount})}
          </Text>
          <IconButton
            variant="surface"
            icon="chevron-right"
            label={t('providerPage.nextPhoto')}
            disabled={index === totalCount - 1}
            onPress={() => stepIndex(1)}
          />
        </Row>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  status: {flex: 1, justifyContent: 'center', padding: SPACE.lg},
  // A fixed height keeps the photo in position when the caption changes.
  caption: {flexGrow: 0, height: 96},
  captionContent: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.lg},
  controls: {justifyContent: 'space-between', paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm},
});
