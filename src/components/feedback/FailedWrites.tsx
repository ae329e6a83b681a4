import {AppError} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {useOutboxItemControls, useOutboxItems} from '../../hooks/useOutbox';
import {describeError, describeRetriedError} from '../../i18n/describeError';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {TextLink} from '../controls/TextLink';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

/** Renders the last error of `item` with Remove, and with Retry once it has failed permanently. */
export function WriteFailure({item}: {item: OutboxItem}): ReactElement | null {
  const {t} = useLocale();
  const {error: transientError, retryItem, removeItem} = useOutboxItemControls(item);
  const error = item.failureCode
    ? new AppError(item.failureCode, `Outbox item ${item.id} failed`)
    : transientError;
  if (!error) {
    return null;
  }
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {item.failureCode
          ? describeError(t, error)
          : describeRetriedError(t, error, 'messageLimit')}
      </Text>
      <Row wrap gap="lg">
        {item.failureCode && (
          <TextLink icon="refresh" label={t('common.retry')} onPress={retryItem} />
        )}
        <TextLink icon="close" color="danger" label={t('common.remove')} onPress={removeItem} />
      </Row>
    </>
  );
}

/** Renders the permanently failed writes of `kind` as siblings, so the parent sets their gap. */
export function FailedWrites({
  kind,
}: {
  kind: 'contactEvent' | 'contactClaim' | 'preference' | 'savedProvider';
}): ReactElement[] {
  const {t} = useLocale();
  const styles = useStyles();
  return useOutboxItems(kind)
    .filter(item => item.failureCode !== null)
    .map(item => (
      <View key={item.sequenceNumber} style={styles.banner}>
        <Text variant="label" weight="bold" color="danger">
          {t(`failedWrites.${kind}`)}
        </Text>
        <WriteFailure item={item} />
      </View>
    ));
}

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerTint,
  },
}));
