import type {EpochMs} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {describeAge} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {Text} from '../text/Text';

export function LastCallLabel({calledAt}: {calledAt: EpochMs}): ReactElement {
  const {t} = useLocale();
  const age = describeAge(t, useNow() - calledAt);
  return (
    <Text variant="label" color="textSecondary">
      {t('directory.lastCall', {age})}
    </Text>
  );
}
