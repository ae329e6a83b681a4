import type {ReactElement} from 'react';
import {Icon} from '../art/Icon';
import {ListRow, type ListRowProps} from '../layout/ListRow';
import {Text} from '../text/Text';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
}

const SELECTED_ICONS = {checkbox: 'checkbox-marked', radio: 'radiobox-marked'} as const;
const UNSELECTED_ICONS = {checkbox: 'checkbox-blank-outline', radio: 'radiobox-blank'} as const;

export function ChoiceRow({isSelected, value, ...props}: ChoiceRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name={SELECTED_ICONS[props.role]} color="primary" size={24} />
  ) : (
    <Icon name={UNSELECTED_ICONS[props.role]} color="textSecondary" size={24} />
  );
  return (
    <ListRow
      {...props}
      aria-label={[props.title, props.subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      trailing={
        <>
          {value ? (
            <Text variant="label" color="textSecondary">
              {value}
            </Text>
          ) : null}
          {indicator}
        </>
      }
    />
  );
}
