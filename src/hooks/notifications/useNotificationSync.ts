import {useAlarmSync} from './useAlarmSync';
import {useMessageDelivery} from './useMessageDelivery';

export function useNotificationSync(): void {
  useAlarmSync();
  useMessageDelivery();
}
