import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACE, createThemedStyles, useFontScale} from '../../theme';
import {Icon} from '../art/Icon';
import {Touchable, type TouchableProps} from '../controls/Touchable';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface TileProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** Rendered above `title`. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Defined only for a tile with the role `radio`. */
  isSelected?: boolean;
}

// Two tiles fit across a 320-point phone at the default font scale.
const MIN_TILE_WIDTH = 124;

/** A pressable card for a wrapping `Row`. The tiles of a line have equal sizes. */
export function Tile({leading, title, subtitle, isSelected, ...props}: TileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Touchable
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      {...props}
      style={[styles.tile, isSelected && styles.selected, {flexBasis}]}>
      <Row style={styles.top}>
        {leading}
        {isSelected !== undefined && (
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        )}
      </Row>
      <View>
        <Text weight="bold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    // At most two tiles a line.
    minWidth: '40%',
    alignSelf: 'stretch',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.compactCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  top: {justifyContent: 'space-between'},
}));
