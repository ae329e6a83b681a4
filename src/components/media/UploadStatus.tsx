import {AppError, type ErrorCode} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useOutboxItemControls} from '../../hooks/useOutbox';
import {describeError, describeRetriedError} from '../../i18n/describeError';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {SPACE} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Banner} from '../feedback/Banner';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Column, Row} from '../layout/Layout';
import {ProgressBar} from '../feedback/ProgressBar';
import {Text} from '../text/Text';
import {Touchable} from '../controls/Touchable';

/** Errors for which a retry with the same file fails again. */
const FILE_ERROR_CODES: ErrorCode[] = ['fileTooLarge', 'invalidImage'];

/** `progress` is the sent fraction, from 0 to 1. */
function UploadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useLocale();
  const percent = Math.round(100 * progress);
  const label = percent > 0 ? t('media.uploading', {percent}) : t('media.uploadStarted');
  return (
    <Column accessible gap="xs" role="progressbar" aria-label={label}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <ProgressBar fraction={progress} trackColor="border" />
    </Column>
  );
}

function UploadFailure({code, onRetry}: {code: ErrorCode; onRetry: () => void}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const error = new AppError(code, `The upload failed with code ${code}`);
  if (FILE_ERROR_CODES.includes(code)) {
    return <ErrorBanner error={error} />;
  }
  const message = describeError(t, error);
  return (
    <Touchable aria-label={message} disabled={!isOnline} onPress={onRetry}>
      <Banner tone="danger" icon="refresh" message={message} />
    </Touchable>
  );
}

/** The progress or failure of a queued image, with a button that cancels it in any state. */
export function UploadStatus({item}: {item: OutboxItem}): ReactElement {
  const {t} = useLocale();
  const {failureCode} = item;
  const {progress, error, retryItem, removeItem} = useOutboxItemControls(item);
  return (
    <Row gap="md">
      <Column fill>
        {failureCode && <UploadFailure code={failureCode} onRetry={retryItem} />}
        {!failureCode && progress !== undefined && <UploadProgress progress={progress} />}
        {!failureCode && progress === undefined && (
          <Text variant="label" color="textSecondary">
            {error ? describeRetriedError(t, error, 'uploadLimit') : t('media.waiting')}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        label={t(failureCode ? 'common.remove' : 'media.cancelUpload')}
        onPress={removeItem}
        style={styles.removeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({removeButton: {marginHorizontal: -SPACE.md}});
