import type {FollowUp} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {Badge} from '../feedback/Badge';
import {STATE_APPEARANCES, getFollowUpStatus} from './appearance';

export function StatusBadge({followUp}: {followUp: FollowUp}): ReactElement {
  const {t} = useLocale();
  const status = getFollowUpStatus(followUp, useNow());
  const isNewRequest = status === 'Pending' && getOwnRole(followUp) === 'provider';
  return (
    <Badge
      {...STATE_APPEARANCES[status]}
      label={t(isNewRequest ? 'followUps.newRequest' : `followUps.states.${status}`)}
    />
  );
}
