import type {SystemService, TimePicker} from '../services/device';
import {useServices} from './useServices';

export function useCreateId(): SystemService['createId'] {
  return useServices().system.createId;
}

export function useCopyText(): SystemService['copyText'] {
  return useServices().system.copyText;
}

export function useOpenUrl(): SystemService['openUrl'] {
  return useServices().system.openUrl;
}

export function useOpenAppSettings(): SystemService['openAppSettings'] {
  return useServices().system.openAppSettings;
}

export function useTimePicker(): TimePicker {
  return useServices().TimePicker;
}
