import {useState, type ReactElement} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {BackButton, SkyHeader} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {usePortfolio} from '../../hooks/directory/usePortfolio';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {SPACE, THEMES, ThemeContext} from '../../theme';
import {ZoomablePhoto} from './ZoomablePhoto';

/** A full-screen viewer for a portfolio, dark in both themes. */
export function GalleryScreen({route}: RootScreenProps<'Gallery'>): ReactElement {
  const {t} = useLocale();
  const {query, loadedItems, totalCount} = usePortfolio(route.params.providerId);
  const [selectedIndex, setSelectedIndex] = useState(route.params.initialIndex);
  const index = Math.min(selectedIndex, totalCount - 1);
  const item = loadedItems.at(index);
  const paddingBottom = useBottomInset() + SPACE.lg;

  function changePage(step: number): void {
    setSelectedIndex(Math.max(0, index + step));
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar barStyle="light-content" />
      <Screen
        header={
          <SkyHeader
            trailing={
              <Text weight="bold">
                {t('common.fraction', {value: index + 1, total: totalCount})}
              </Text>
            }>
            <BackButton kind="close" variant="surface" />
          </SkyHeader>
        }>
        {item ? (
          <ZoomablePhoto key={item.id} item={item} onSwipe={changePage} />
        ) : (
          <View style={styles.status}>
            {query.isFetching ? (
              <Spinner />
            ) : (
              <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
            )}
          </View>
        )}
        <Row gap="md" style={[styles.controls, {paddingBottom}]}>
          <IconButton
            variant="surface"
            icon="chevron-left"
            label={t('providerPage.previousPhoto')}
            disabled={index <= 0}
            onPress={() => changePage(-1)}
          />
          <ScrollView style={styles.caption} contentContainerStyle={styles.captionContent}>
            <Text align="center" aria-live="polite">
              {item?.caption}
            </Text>
          </ScrollView>
          <IconButton
            variant="surface"
            icon="chevron-right"
            label={t('providerPage.nextPhoto')}
            disabled={index === totalCount - 1}
            onPress={() => changePage(1)}
          />
        </Row>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  status: {flex: 1, justifyContent: 'center', padding: SPACE.lg},
  controls: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
  caption: {flex: 1, height: 120},
  captionContent: {flexGrow: 1, justifyContent: 'center'},
});
