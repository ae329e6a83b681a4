import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {SwitchRow} from '../controls/SwitchRow';

interface AwaySwitchProps {
  isOn: boolean;
  onChange: (isAway: boolean) => void;
  disabled?: boolean;
}

export function AwaySwitch(props: AwaySwitchProps): ReactElement {
  const {t} = useLocale();
  return (
    <SwitchRow
      {...props}
      icon="pause-circle-outline"
      title={t('workingHours.away')}
      subtitle={t('workingHours.awayHint')}
    />
  );
}
