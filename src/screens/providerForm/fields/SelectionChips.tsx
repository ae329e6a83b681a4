import type {ReactElement} from 'react';
import {Chip} from '../../../components/controls/Chip';
import {Row} from '../../../components/layout/Layout';
import {useLocale} from '../../../hooks/useLocale';

interface SelectionChipsProps {
  ids: string[];
  getName: (id: string) => string;
  onRemove: (id: string) => void;
}

export function SelectionChips({ids, getName, onRemove}: SelectionChipsProps): ReactElement | null {
  const {t} = useLocale();
  if (ids.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="sm">
      {ids.map(id => (
        <Chip
          key={id}
          isSelected
          label={getName(id)}
          aria-label={t('providerForm.removeItem', {name: getName(id)})}
          trailingIcon="close"
          onPress={() => onRemove(id)}
        />
      ))}
    </Row>
  );
}
