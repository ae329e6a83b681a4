import type {ReactElement} from 'react';
import type {IconName} from '../../components/art/Icon';
import {ListRow} from '../../components/layout/ListRow';
import {OptionSheet} from '../../components/overlays/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet to choose another. */
export function OptionRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow icon={icon} title={title} value={getLabel(selectedValue)} onPress={sheet.onOpen} />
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
