import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Divider} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useCallable} from '../../hooks/useCallable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

interface PortfolioTileActionsProps {
  itemId: string;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The buttons that move or delete the item of the parent `PortfolioTile`. */
export function PortfolioTileActions({
  itemId,
  index,
  isLast,
  onMove,
}: PortfolioTileActionsProps): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const deleteDialog = useDisclosure();
  const deletion = useCallable('deletePortfolioItem', {onSuccess: deleteDialog.onClose});
  const number = index + 1;
  return (
    <>
      {index > 0 && (
        <IconButton
          icon="chevron-double-up"
          variant="surface"
          label={t('portfolioManager.moveFirst', {number})}
          disabled={!isOnline}
          onPress={() => onMove(index, 0)}
          style={styles.moveFirstButton}
        />
      )}
      <Divider />
      <Row style={styles.actions}>
        <IconButton
          icon="arrow-left"
          label={t('portfolioManager.moveEarlier', {number})}
          disabled={!isOnline || index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-right"
          label={t('portfolioManager.moveLater', {number})}
          disabled={!isOnline || isLast}
          onPress={() => onMove(index, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('portfolioManager.deleteLabel', {number})}
          disabled={!isOnline}
          onPress={deleteDialog.onOpen}
        />
      </Row>
      <ConfirmDialog
        {...deleteDialog}
        title={t('portfolioManager.deleteTitle')}
        message={t('portfolioManager.deleteMessage')}
        confirmLabel={t('portfolioManager.deleteConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({id: itemId})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  moveFirstButton: {position: 'absolute', top: SPACE.xs, end: SPACE.xs},
  actions: {justifyContent: 'space-around'},
});
