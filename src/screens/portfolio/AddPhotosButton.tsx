import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {Button} from '../../components/controls/Button';
import {ImageSourceButtons} from '../../components/media/ImageSourceButtons';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/text/Text';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';

interface AddPhotosButtonProps {
  remainingCount: number;
  onPicked: (fileNames: string[]) => void;
}

export function AddPhotosButton({remainingCount, onPicked}: AddPhotosButtonProps): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  return (
    <>
      <OfflineBanner message={t('portfolioManager.offline')} />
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
              onPicked={fileNames => {
                sheet.onClose();
                onPicked(fileNames);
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
