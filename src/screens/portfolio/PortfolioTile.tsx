import type {PortfolioItem} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
import {Touchable} from '../../components/controls/Touchable';
import {Badge} from '../../components/feedback/Badge';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {Photo} from '../../components/media/Photo';
import {UserText} from '../../components/text/UserText';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {FontScaleLimitContext, RADIUS, SPACE, createThemedStyles} from '../../theme';
import {CaptionSheet} from './CaptionSheet';

const PHOTO_SIZE = {width: 180, height: 135};
// Above this, a word is wider than the tile. `CaptionSheet` shows the caption at any scale.
const MAX_TILE_FONT_SCALE = 1.4;

interface PortfolioTileProps {
  item: PortfolioItem;
  index: number;
  /** Rendered below the caption. */
  children?: ReactNode;
}

export function PortfolioTile({item, index, children}: PortfolioTileProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const captionSheet = useDisclosure();
  const caption = item.caption || t('portfolioManager.addCaption');
  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={t('portfolioManager.photoLabel', {number: index + 1, caption})}
        onPress={captionSheet.onOpen}
        style={styles.content}>
        <Photo fileKey={item.imageKey} size={PHOTO_SIZE} style={styles.photo} />
        <FontScaleLimitContext value={MAX_TILE_FONT_SCALE}>
          {index === 0 && (
            <Row style={styles.coverBadge}>
              <Badge tone="primary" label={t('portfolioManager.cover')} />
            </Row>
          )}
          <UserText
            variant="label"
            color={item.caption ? 'text' : 'info'}
            numberOfLines={2}
            style={styles.caption}>
            {caption}
          </UserText>
        </FontScaleLimitContext>
      </Touchable>
      {children}
      {captionSheet.isOpen && <CaptionSheet item={item} onClose={captionSheet.onClose} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {width: '48.3%', gap: 0, padding: 0, overflow: 'hidden', borderRadius: RADIUS.compactCard},
  content: {flexGrow: 1},
  photo: {width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.surfaceMuted},
  coverBadge: {position: 'absolute', top: SPACE.sm, start: SPACE.sm},
  caption: {marginHorizontal: SPACE.md, marginVertical: SPACE.sm},
}));
