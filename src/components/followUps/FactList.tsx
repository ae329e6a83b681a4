import {Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Divider} from '../layout/Card';
import {Column} from '../layout/Layout';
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
    <Column style={styles.list}>
      {facts
        .filter(fact => fact !== false)
        .map(({icon, value, label, trailing}, index) => (
          <Fragment key={icon}>
            {index > 0 && <Divider />}
            <ListRow
              leading={<Icon name={icon} size={24} color="textSecondary" />}
              title={value}
              subtitle={label}
              trailing={trailing}
            />
          </Fragment>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: SPACE.xs}});
