import type {License} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/feedback/Badge';
import {Card, Divider} from '../../components/layout/Card';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {ImageFrame} from '../../components/media/ImageFrame';
import {PrivateImage} from '../../components/media/PrivateImage';
import {DecisionReason} from '../../components/provider/DecisionReason';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/text/Text';
import {TextLink} from '../../components/controls/TextLink';
import {useCallable} from '../../hooks/useCallable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

const STATUS_BADGES = {
  Pending: {tone: 'warning', icon: 'clock-outline'},
  Approved: {tone: 'primary', icon: 'check'},
  Rejected: {tone: 'danger', icon: 'close'},
} as const;

export function LicenseCard({license}: {license: License}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const imageSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const deletion = useCallable('deleteLicense', {onSuccess: deleteDialog.onClose});
  const {id, type, title, status, rejectReason, fileKey} = license;
  return (
    <Card tone={STATUS_BADGES[status].tone}>
      <Column gap="xs">
        <Row wrap gap="xs" style={styles.typeRow}>
          <Text variant="label" color="textSecondary">
            {t(`licenseTypes.${type}`)}
          </Text>
          <Row aria-live="polite" collapsable={false}>
            <Badge {...STATUS_BADGES[status]} label={t(`licenseManager.statuses.${status}`)} />
          </Row>
        </Row>
        <Text variant="heading">{title}</Text>
      </Column>
      <DecisionReason reason={rejectReason} />
      {status === 'Rejected' && (
        <Text variant="label" color="textSecondary">
          {t('licenseManager.rejectedHint')}
        </Text>
      )}
      <Divider />
      <Row style={styles.actions}>
        <TextLink
          icon="eye-outline"
          label={t('licenseManager.viewImage')}
          disabled={!isOnline}
          onPress={imageSheet.onOpen}
        />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('licenseManager.deleteLabel', {title})}
          disabled={!isOnline}
          onPress={deleteDialog.onOpen}
          style={styles.deleteButton}
        />
      </Row>
      <Sheet {...imageSheet} title={title}>
        <ImageFrame shape="square">
          <PrivateImage fileKey={fileKey} label={t('licenseManager.imageLabel')} />
        </ImageFrame>
      </Sheet>
      <ConfirmDialog
        {...deleteDialog}
        title={t('licenseManager.deleteTitle')}
        message={t('licenseManager.deleteMessage', {title})}
        confirmLabel={t('licenseManager.deleteConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  typeRow: {justifyContent: 'space-between'},
  deleteButton: {marginEnd: -SPACE.md},
  actions: {
    justifyContent: 'space-between',
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.md,
  },
});
