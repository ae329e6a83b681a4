import type {ReactElement} from 'react';
import {
  useAvailabilityText,
  type ProviderSchedule,
} from '../../hooks/directory/useAvailabilityText';
import {Icon} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

const APPEARANCES = {
  open: {icon: 'clock-check-outline', color: 'primary'},
  closed: {icon: 'clock-outline', color: 'textSecondary'},
  away: {icon: 'pause-circle-outline', color: 'warning'},
} as const;

export function AvailabilityLabel({provider}: {provider: ProviderSchedule}): ReactElement | null {
  const availability = useAvailabilityText(provider);
  if (!availability) {
    return null;
  }
  const {icon, color} = APPEARANCES[availability.kind];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {availability.text}
      </Text>
    </Row>
  );
}
