import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ImageSourceButtons} from '../../components/media/ImageSourceButtons';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import type {LocalImage} from '../../services/device';

interface AddPhotosButtonProps {
  remainingCount: number;
  onPicked: (images: LocalImage[]) => void;
}

export function AddPhotosButton({remainingCount, onPicked}: AddPhotosButtonProps): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  return (
    <>
      <OfflineNotice message={t('portfolioManager.offline')} />
      <Button
        icon="image-plus"
        label={t('portfolioManager.add')}
        disabled={!isOnline}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={t('portfolioManager.add')}>
        {remainingCount > 0 ? (
          <>
            <Text color="textSecondary">
              {t('portfolioManager.remainingCount', {count: remainingCount})}
            </Text>
            <ImageSourceButtons
              maxCount={remainingCount}
              onPicked={images => {
                sheet.onClose();
                onPicked(images);
              }}
            />
          </>
        ) : (
          <>
            <Banner
              tone="warning"
              icon="image-multiple-outline"
              message={t('errors.portfolioFull')}
            />
            <Button variant="outline" label={t('common.understood')} onPress={sheet.onClose} />
          </>
        )}
      </Sheet>
    </>
  );
}
