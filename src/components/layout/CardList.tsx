import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {SPACE} from '../../theme';
import {Column} from './Layout';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** Banners and sections above the first card. */
  header?: ReactNode;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards with the page padding, which scrolls clear of the tab bar. */
export function CardList<Item>({header, ...props}: CardListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + SPACE.lg;
  const isFooterEmptyState = props.data?.length === 0 && !props.ListEmptyComponent;
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          {/* Adds a final gap only when `header` renders something. */}
          <View />
        </Column>
      }
      ListFooterComponentStyle={[styles.header, isFooterEmptyState && styles.growing]}
      // The default keeps the first visible card in view, which scrolls the list when it is re-sorted.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom}}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACE.md},
  growing: {flexGrow: 1},
  separator: {height: SPACE.md},
});
