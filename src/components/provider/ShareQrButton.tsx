import type {ProviderProfile} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useProviderPageUrl, useShareProvider} from '../../hooks/directory/useShareProvider';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useCopyText} from '../../hooks/useSystem';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {QrCode} from '../art/QrCode';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {VerifiedName} from '../directory/VerifiedName';
import {Row} from '../layout/Layout';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';

function CopyLinkButton({url}: {url: string}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const copyText = useCopyText();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      style={styles.button}
      variant="outline"
      icon={isCopied ? 'check' : 'link-variant'}
      label={t(isCopied ? 'shareQr.copied' : 'shareQr.copy')}
      onPress={() => {
        copyText(url);
        setIsCopied(true);
      }}
    />
  );
}

/** Renders nothing unless `provider` is Verified, because only then is its page public. */
export function ShareQrButton({provider}: {provider: ProviderProfile}): ReactElement | null {
  const {t} = useLocale();
  const styles = useStyles();
  const sheet = useDisclosure();
  const pageUrl = useProviderPageUrl(provider.id);
  const shareProvider = useShareProvider();
  if (provider.status !== 'Verified') {
    return null;
  }
  return (
    <>
      <IconButton
        icon="qrcode"
        variant="surface"
        label={t('shareQr.title')}
        onPress={sheet.onOpen}
      />
      <Sheet title={t('shareQr.title')} {...sheet}>
        <View style={styles.card}>
          <QrCode text={pageUrl} label={t('shareQr.codeLabel')} size={232} />
          <VerifiedName name={provider.displayName} variant="heading" />
        </View>
        <Text color="textSecondary" align="center">
          {t('shareQr.message')}
        </Text>
        <Row wrap gap="sm">
          <Button
            style={styles.button}
            icon="share-variant-outline"
            label={t('shareQr.send')}
            onPress={() => shareProvider(provider)}
          />
          <CopyLinkButton url={pageUrl} />
        </Row>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {flexGrow: 1, minWidth: '48%'},
  card: {
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingTop: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.infoTint,
  },
}));
