import {formatNumber} from '@havali/domain';
import type {ReactElement} from 'react';
import {Chip} from '../../components/controls/Chip';
import {useLocale} from '../../hooks/useLocale';

interface FilterChipProps {
  title: string;
  /** The length of the list with this filter applied; undefined until the list has loaded. */
  matchCount: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

/** Disabled when `matchCount` is 0, unless it is selected. */
export function FilterChip({
  title,
  matchCount,
  isSelected,
  onPress,
}: FilterChipProps): ReactElement {
  const {language} = useLocale();
  return (
    <Chip
      role="checkbox"
      icon={isSelected ? 'check' : undefined}
      label={matchCount ? `${title} (${formatNumber(matchCount, language)})` : title}
      isSelected={isSelected}
      disabled={matchCount === 0 && !isSelected}
      onPress={onPress}
    />
  );
}
