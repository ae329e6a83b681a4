import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChoiceRow} from '../controls/ChoiceRow';
import {Sheet, type SheetState} from './Sheet';

interface OptionSheetProps<Value> extends SheetState {
  title: string;
  options: {value: Value; label: string; detail?: string; description?: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A sheet of radio rows that closes on selection. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({value, label, detail, description}) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            subtitle={description}
            value={detail}
            isSelected={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
