import type {Category} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {CategoryIcon} from '../../components/directory/CategoryIcon';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/controls/Touchable';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

interface CategoryGridProps {
  categories: Category[];
  onSelect: (categoryId: string) => void;
}

export const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

export function CategoryGrid({categories, onSelect}: CategoryGridProps): ReactElement {
  const {language} = useLocale();
  const width = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {categories.map(category => (
        <Touchable
          key={category.id}
          aria-label={category.name[language]}
          onPress={() => onSelect(category.id)}
          style={[styles.cell, {width}]}>
          <CategoryIcon category={category} size={58} />
          <Text variant="caption" align="center" style={styles.label}>
            {category.name[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.md,
    marginBottom: SPACE.xs,
  },
  cell: {alignItems: 'center', gap: 6},
  label: {alignSelf: 'stretch'},
});
