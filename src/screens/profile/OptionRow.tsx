import type {ReactElement} from 'react';
import {ListRow} from '../../components/layout/ListRow';
import {OptionSheet} from '../../components/overlays/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';

interface OptionRowProps<Value> {
  leading: ReactElement;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet to choose another. */
export function OptionRow<Value extends string>({
  leading,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        value={getLabel(selectedValue)}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={title}
        options={values.map(value => ({value, label: getLabel(value)}))}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </>
  );
}
