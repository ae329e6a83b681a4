import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import type {DevicePosition} from '../../hooks/directory/useDevicePosition';
import {useLocale} from '../../hooks/useLocale';
import {useOpenAppSettings} from '../../hooks/useSystem';

export function LocationBanner({
  devicePosition,
}: {
  devicePosition: DevicePosition;
}): ReactElement | null {
  const {t} = useLocale();
  const openAppSettings = useOpenAppSettings();
  const {status, requestPosition} = devicePosition;
  if (status === 'pending' || status === 'located') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="crosshairs-gps"
      message={t(`location.${status}.message`)}
      action={{
        label: t(`location.${status}.action`),
        onPress: status === 'blocked' ? () => openAppSettings() : requestPosition,
      }}
    />
  );
}
