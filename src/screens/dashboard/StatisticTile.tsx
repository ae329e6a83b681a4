import {formatNumber} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card} from '../../components/layout/Card';
import type {IconName} from '../../components/art/Icon';
import {IconTile} from '../../components/art/IconTile';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, type Hue} from '../../theme';

interface StatisticTileProps {
  icon: IconName;
  hue: Hue;
  /** An unknown value shows as a dash. */
  value: number | undefined;
  fractionDigitCount?: number;
  label: string;
}

const MAX_FONT_SCALE_FOR_HALF_WIDTH = 1.3;

/** Takes half of a wrapping row, or all of it with large fonts. */
export function StatisticTile({
  icon,
  hue,
  value,
  fractionDigitCount,
  label,
}: StatisticTileProps): ReactElement {
  const {language} = useLocale();
  const isFullWidth = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_HALF_WIDTH;
  const valueText = value === undefined ? '–' : formatNumber(value, language, fractionDigitCount);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${valueText} ${label}`}
      style={[styles.tile, isFullWidth && styles.fullWidth]}>
      <IconTile icon={icon} hue={hue} />
      <Column fill>
        <Text variant="title">{valueText}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.compactCard,
  },
  fullWidth: {flexBasis: '100%'},
});
