import {useState, type ReactElement} from 'react';
import {ScrollView, StatusBar, StyleSheet} from 'react-native';
import {BackButton, SkyHeader} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {useProviderPage} from '../../hooks/directory/useProviderPage';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {SPACE, THEMES, ThemeContext} from '../../theme';
import {ZoomablePhoto} from './ZoomablePhoto';

/** A full-screen viewer for a portfolio, dark in both themes. */
export function GalleryScreen({route}: RootScreenProps<'Gallery'>): ReactElement {
  const {t} = useLocale();
  const items = useProviderPage(route.params.providerId).portfolio ?? [];
  const [selectedIndex, setSelectedIndex] = useState(route.params.initialIndex);
  const index = Math.min(selectedIndex, items.length - 1);
  const item = items.at(index);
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
                {t('common.fraction', {value: index + 1, total: items.length})}
              </Text>
            }>
            <BackButton kind="close" variant="surface" />
          </SkyHeader>
        }>
        {item && <ZoomablePhoto key={item.id} item={item} onSwipe={changePage} />}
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
            disabled={index === items.length - 1}
            onPress={() => changePage(1)}
          />
        </Row>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
  caption: {flex: 1, height: 120},
  captionContent: {flexGrow: 1, justifyContent: 'center'},
});
