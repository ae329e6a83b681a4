import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useImagePicker} from '../../hooks/media/useImagePicker';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useOpenAppSettings} from '../../hooks/useSystem';
import {Banner} from '../feedback/Banner';
import {Button} from '../controls/Button';
import {Column, Row} from '../layout/Layout';
import {OfflineBanner} from '../feedback/OfflineBanner';

interface ImageSourceButtonsProps {
  maxCount: number;
  onPicked: (fileNames: string[]) => void;
}

const SOURCES = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'gallery', icon: 'image-multiple-outline'},
] as const;

/** The Camera and Gallery buttons, below the error of the last attempt. */
export function ImageSourceButtons({maxCount, onPicked}: ImageSourceButtonsProps): ReactElement {
  const {t} = useLocale();
  const openAppSettings = useOpenAppSettings();
  const isOnline = useIsOnline();
  const {status, activeSource, pickImages} = useImagePicker(maxCount, onPicked);
  const settingsAction = {label: t('common.openSettings'), onPress: () => openAppSettings()};
  return (
    <Column gap="md">
      <OfflineBanner message={t('media.offline')} />
      {(status === 'blocked' || status === 'unavailable' || status === 'unreadable') && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          message={t(`media.${status}`)}
          action={status === 'blocked' ? settingsAction : undefined}
        />
      )}
      <Row wrap gap="sm">
        {SOURCES.map(({source, icon}) => (
          <Button
            key={source}
            label={t(`media.${source}`)}
            icon={icon}
            variant="secondary"
            isLoading={source === activeSource}
            disabled={!isOnline || activeSource !== undefined}
            onPress={() => pickImages(source)}
            style={styles.button}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
