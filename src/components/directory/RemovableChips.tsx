import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';
import {Chip} from '../controls/Chip';

export interface RemovableChip {
  label: string;
  onRemove: () => void;
}

/** The row of applied filters or search preferences below a header. */
export function RemovableChips({chips}: {chips: RemovableChip[]}): ReactElement | null {
  const {t} = useLocale();
  if (chips.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {chips.map(({label, onRemove}) => (
        <Chip
          key={label}
          isSelected
          trailingIcon="close"
          label={label}
          aria-label={t('search.removePreference', {label})}
          onPress={onRemove}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
});
