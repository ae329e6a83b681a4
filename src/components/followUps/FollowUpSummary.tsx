import {
  formatNumber,
  getCalendarDate,
  getMonthName,
  type EpochMs,
  type FollowUp,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {RADIUS, SPACE, TONES, useTheme, type Tone} from '../../theme';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {STATE_APPEARANCES, getFollowUpStatus} from './appearance';
import {StatusBadge} from './StatusBadge';

const MAX_TILE_FONT_SCALE = 1.3;
// With less width for the texts, the badge wraps below them.
const MIN_TEXT_WIDTH = 130;

function DateTile({instant, tone}: {instant: EpochMs; tone: Tone}): ReactElement {
  const {language} = useLocale();
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const {month, day} = getCalendarDate(instant, language);
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Text variant="title" color={foreground} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {formatNumber(day, language)}
      </Text>
      <Text variant="caption" color={foreground} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {getMonthName(month, language)}
      </Text>
    </View>
  );
}

interface FollowUpSummaryProps {
  followUp: FollowUp;
  /** Each is its own paragraph, so that its direction does not depend on the others. */
  subtitleLines: string[];
  isBadgeHidden?: boolean;
}

/** The date, title and state of a follow-up. */
export function FollowUpSummary({
  followUp,
  subtitleLines,
  isBadgeHidden,
}: FollowUpSummaryProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const appearance = STATE_APPEARANCES[getFollowUpStatus(followUp, useNow())];
  return (
    <Row gap="md">
      <DateTile instant={followUp.scheduledAt} tone={appearance.tone} />
      <Row fill wrap gap="xs">
        <Column style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Text weight="bold" numberOfLines={2}>
            {followUp.title}
          </Text>
          {subtitleLines.map(line => (
            <Text key={line} variant="label" color="textSecondary">
              {line}
            </Text>
          ))}
        </Column>
        {!isBadgeHidden && <StatusBadge followUp={followUp} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', minWidth: 54, padding: SPACE.xs, borderRadius: RADIUS.control},
  texts: {flexGrow: 1, flexShrink: 1},
});
