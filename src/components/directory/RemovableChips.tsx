import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Chip} from '../controls/Chip';
import {Row} from '../layout/Layout';

export interface RemovableChip {
  label: string;
  onRemove: () => void;
}

/** The applied filters of a list, or the preferences of a search query. */
export function RemovableChips({chips}: {chips: RemovableChip[]}): ReactElement | null {
  const {t} = useLocale();
  if (chips.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="sm">
      {chips.map(({label, onRemove}) => (
        <Chip
          key={label}
          isTinted
          trailingIcon="close"
          label={label}
          aria-label={t('search.removePreference', {label})}
          onPress={onRemove}
        />
      ))}
    </Row>
  );
}
