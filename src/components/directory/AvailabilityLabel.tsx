import type {ProviderSchedule} from '@havali/domain';
import type {ReactElement} from 'react';
import {useAvailabilityText} from '../../hooks/directory/useAvailabilityText';
import {Text} from '../text/Text';

const COLORS = {open: 'primary', closed: 'textSecondary', away: 'warning'} as const;

export function AvailabilityLabel({provider}: {provider: ProviderSchedule}): ReactElement | null {
  const availability = useAvailabilityText(provider);
  return (
    availability && (
      <Text variant="label" weight="bold" color={COLORS[availability.kind]}>
        {availability.text}
      </Text>
    )
  );
}
