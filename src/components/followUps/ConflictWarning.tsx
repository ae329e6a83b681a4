import type {AgendaItem, EpochMs} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {describeConflict} from '../../i18n/describeSchedule';
import {Icon} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface ConflictWarningProps {
  scheduledAt: EpochMs;
  conflictingItem: AgendaItem | undefined;
}

export function ConflictWarning({
  scheduledAt,
  conflictingItem,
}: ConflictWarningProps): ReactElement | null {
  const {t} = useLocale();
  return conflictingItem ? (
    <Row gap="sm" aria-live="polite">
      <Icon name="alert-outline" size={18} color="warning" />
      <Text variant="label" weight="bold" color="warning">
        {describeConflict(t, scheduledAt, conflictingItem)}
      </Text>
    </Row>
  ) : null;
}
