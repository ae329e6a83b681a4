import type {ReactElement, ReactNode} from 'react';
import type {IconName} from '../art/Icon';
import {PlainList} from '../layout/Card';
import {ListRow} from '../layout/ListRow';

export interface Fact {
  icon: IconName;
  value: string;
  label: string;
  trailing?: ReactNode;
}

/** Secondary facts on the screen's background, with dividers. */
export function FactList({facts}: {facts: (Fact | false)[]}): ReactElement {
  return (
    <PlainList>
      {facts
        .filter(fact => fact !== false)
        .map(({icon, value, label, trailing}) => (
          <ListRow key={icon} icon={icon} title={value} subtitle={label} trailing={trailing} />
        ))}
    </PlainList>
  );
}
