import type {PortfolioItem} from '@havali/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {usePortfolioOrder} from '../../hooks/provider/usePortfolioOrder';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';
import {PortfolioTile} from './PortfolioTile';
import {PortfolioTileActions} from './PortfolioTileActions';

interface PortfolioGridProps {
  items: PortfolioItem[];
  /** Shows the buttons that move and delete an item. */
  isEditing: boolean;
}

/** Memoized, because the screen renders at every change of the outbox. */
export const PortfolioGrid = memo(function PortfolioGrid({
  items,
  isEditing,
}: PortfolioGridProps): ReactElement {
  const {t} = useLocale();
  const {orderedItems, moveItem} = usePortfolioOrder(items);
  return (
    <>
      <Text variant="label" color="textSecondary">
        {t(isEditing ? 'portfolioManager.editingHint' : 'portfolioManager.hint')}
      </Text>
      <View style={styles.grid}>
        {orderedItems.map((item, index) => (
          <PortfolioTile key={item.id} item={item} index={index}>
            {isEditing && (
              <PortfolioTileActions
                itemId={item.id}
                index={index}
                isLast={index === items.length - 1}
                onMove={moveItem}
              />
            )}
          </PortfolioTile>
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.md},
});
