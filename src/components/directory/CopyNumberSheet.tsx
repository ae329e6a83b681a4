import {formatPhoneNumber} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useCopyText} from '../../hooks/useSystem';
import {useToast} from '../../hooks/useToast';
import {setUndialedPhone, useDialerStore} from '../../store/dialerStore';
import {Button} from '../controls/Button';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';

/** Opens when `useDialNumber` finds no dialer. */
export function CopyNumberSheet(): ReactElement | null {
  const {t, language} = useLocale();
  const copyText = useCopyText();
  const {showSuccess} = useToast();
  const phone = useDialerStore(state => state.undialedPhone);
  if (phone === null) {
    return null;
  }
  return (
    <Sheet isOpen title={t('directory.noDialerTitle')} onClose={() => setUndialedPhone(null)}>
      <Text color="textSecondary">{t('directory.noDialerMessage')}</Text>
      <Text variant="display" align="center">
        {formatPhoneNumber(phone, language)}
      </Text>
      <Button
        icon="content-copy"
        label={t('directory.copyNumber')}
        onPress={() => {
          copyText(phone);
          setUndialedPhone(null);
          showSuccess(t('directory.numberCopied'));
        }}
      />
    </Sheet>
  );
}
