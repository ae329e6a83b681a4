import type {ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Banner} from './Banner';

/** Explains a control that is disabled while the phone is offline. */
export function OfflineBanner({message}: {message: string}): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="warning" icon="wifi-off" message={message} />;
}
