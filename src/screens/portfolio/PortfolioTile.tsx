import type {PortfolioItem} from '@havali/domain';
import type {ReactElement} from 'react';
import {Card, Divider} from '../../components/layout/Card';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {Photo} from '../../components/media/Photo';
import {Touchable} from '../../components/controls/Touchable';
import {UserText} from '../../components/text/UserText';
import {useCallable} from '../../hooks/useCallable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {CaptionSheet} from './CaptionSheet';

const PHOTO_SIZE = {width: 180, height: 135};

interface PortfolioTileProps {
  item: PortfolioItem;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function PortfolioTile({item, index, isLast, onMove}: PortfolioTileProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const captionSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const deletion = useCallable('deletePortfolioItem', {onSuccess: deleteDialog.onClose});
  const number = index + 1;
  const caption = item.caption || t('portfolioManager.addCaption');
  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={t('portfolioManager.photoLabel', {number, caption})}
        onPress={captionSheet.onOpen}
        style={styles.content}>
        <Photo fileKey={item.imageKey} size={PHOTO_SIZE} style={styles.photo} />
        <UserText
          variant="label"
          color={item.caption ? 'text' : 'info'}
          numberOfLines={2}
          style={styles.caption}>
          {caption}
        </UserText>
      </Touchable>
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
      {captionSheet.isOpen && <CaptionSheet item={item} onClose={captionSheet.onClose} />}
      <ConfirmDialog
        {...deleteDialog}
        title={t('portfolioManager.deleteTitle')}
        message={t('portfolioManager.deleteMessage')}
        confirmLabel={t('portfolioManager.deleteConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({id: item.id})}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {width: '48.3%', gap: 0, padding: 0, overflow: 'hidden', borderRadius: RADIUS.compactCard},
  content: {flexGrow: 1},
  photo: {width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.surfaceMuted},
  moveFirstButton: {position: 'absolute', top: SPACE.xs, end: SPACE.xs},
  caption: {marginHorizontal: SPACE.md, marginVertical: SPACE.sm},
  actions: {justifyContent: 'space-around'},
}));
