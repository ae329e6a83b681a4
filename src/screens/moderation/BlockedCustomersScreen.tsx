import type {Block} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/media/Avatar';
import {Button} from '../../components/controls/Button';
import {PlainList} from '../../components/layout/Card';
import {Banner} from '../../components/feedback/Banner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Header} from '../../components/layout/Header';
import {Column, Row} from '../../components/layout/Layout';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {Text} from '../../components/text/Text';
import {useBlocks} from '../../hooks/moderation/useBlocks';
import {useCallable, type CallableMutation} from '../../hooks/useCallable';
import {useIsListShifting} from '../../hooks/useIsListShifting';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useToast} from '../../hooks/useToast';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {SPACE, useFontScale} from '../../theme';

interface BlockRowProps {
  block: Block;
  unblockMutation: CallableMutation<'unblockCustomer'>;
}

/** With less width for the avatar and the name, the button wraps to its own line. */
const MIN_CUSTOMER_WIDTH = 156;

function BlockRow({block, unblockMutation}: BlockRowProps): ReactElement {
  const {t, language} = useLocale();
  const {showSuccess, showError} = useToast();
  const isOnline = useIsOnline();
  const name = block.customerName ?? t('providerPage.formerUser');
  const day = describeDay(t, language, block.createdAt, useNow());
  const flexBasis = MIN_CUSTOMER_WIDTH * useFontScale();
  const isListShifting = useIsListShifting(unblockMutation);

  function unblockCustomer(): void {
    unblockMutation
      .mutateAsync({blockId: block.id})
      .then(() => showSuccess(t('blockedCustomers.unblocked', {name})), showError);
  }

  return (
    <Row wrap gap="sm" style={styles.row}>
      <Row gap="md" style={[styles.customer, {flexBasis}]}>
        <Avatar name={name} size={48} />
        <Column fill>
          <Text weight="bold">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t('blockedCustomers.blockedOn', {day})}
          </Text>
        </Column>
      </Row>
      <Button
        isCompact
        variant="outline"
        label={t('blockedCustomers.unblock')}
        aria-label={t('blockedCustomers.unblockCustomer', {name})}
        disabled={!isOnline || isListShifting}
        isLoading={unblockMutation.isPending && unblockMutation.variables.blockId === block.id}
        onPress={unblockCustomer}
      />
    </Row>
  );
}

function BlockList({blocks}: {blocks: Block[]}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const unblockMutation = useCallable('unblockCustomer');
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="account-check-outline"
        hue="green"
        title={t('blockedCustomers.emptyTitle')}
        message={t('blockedCustomers.emptyMessage')}
        action={{
          label: t('followUps.titles.provider'),
          icon: 'calendar-check-outline',
          onPress: () => navigation.dispatch(StackActions.popTo('Main', {screen: 'AgendaTab'})),
        }}
      />
    );
  }
  return (
    <>
      <Banner tone="info" icon="information-outline" message={t('blockedCustomers.explanation')} />
      <PlainList>
        {blocks.map(block => (
          <BlockRow key={block.id} block={block} unblockMutation={unblockMutation} />
        ))}
      </PlainList>
    </>
  );
}

export function BlockedCustomersScreen(): ReactElement {
  const {t} = useLocale();
  const blocksQuery = useBlocks();
  const pullToRefresh = usePullToRefresh(blocksQuery.refetch);
  return (
    <ScrollScreen
      header={<Header title={t('blockedCustomers.title')} />}
      pullToRefresh={pullToRefresh}>
      <StaleDataBanner query={blocksQuery} />
      <QueryBoundary query={blocksQuery} skeleton={<CardListSkeleton count={2} />}>
        {blocks => <BlockList blocks={blocks} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end', paddingVertical: SPACE.md},
  customer: {flexGrow: 1, flexShrink: 1},
});
