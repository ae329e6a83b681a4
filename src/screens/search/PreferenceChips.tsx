import type {SearchPreferences} from '@havali/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/controls/Chip';
import {useCity} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

interface PreferenceChipsProps {
  preferences: SearchPreferences;
  onRemove: (name: keyof SearchPreferences) => void;
}

export function PreferenceChips({
  preferences: {areaId, isUrgent, gender},
  onRemove,
}: PreferenceChipsProps): ReactElement | null {
  const {t} = useLocale();
  const city = useCity();
  const {getAreaName} = useCatalogNames();
  if (!areaId && !isUrgent && !gender) {
    return null;
  }

  function renderChip(name: keyof SearchPreferences, label: string): ReactElement {
    return (
      <Chip
        isSelected
        trailingIcon="close"
        label={label}
        aria-label={t('search.removePreference', {label})}
        onPress={() => onRemove(name)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {areaId && renderChip('areaId', getAreaName(city.id, areaId))}
      {isUrgent && renderChip('isUrgent', t('availability.open'))}
      {gender && renderChip('gender', t(`search.genders.${gender}`))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
});
