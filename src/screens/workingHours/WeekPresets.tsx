import type {WorkingHours} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/controls/Chip';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {WEEK_PRESETS} from './weeklyHours';

export function WeekPresets({onSelect}: {onSelect: (week: WorkingHours) => void}): ReactElement {
  const {t} = useLocale();
  return (
    <Column gap="sm">
      <Text role="heading" weight="bold">
        {t('workingHours.quickFill')}
      </Text>
      <Row wrap gap="sm">
        {WEEK_PRESETS.map(({name, week}) => (
          <Chip
            key={name}
            label={t(`workingHours.presets.${name}`)}
            onPress={() => onSelect(week)}
            style={styles.chip}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 1}});
