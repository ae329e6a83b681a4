import {getDayOffset, type AgendaItem} from '@havali/domain';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../hooks/useLocale';
import {
  describeDayAndTime,
  describeFullDate,
  describeWeekday,
  isPhoneInOtherZone,
} from '../../i18n/describeSchedule';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {LEAD_GRADIENTS, RADIUS, SPACE, type Tone} from '../../theme';
import {GradientFill} from '../art/GradientFill';
import {IconButton} from '../controls/IconButton';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {MAX_HEADER_FONT_SCALE} from '../layout/Header';
import {Column, Row} from '../layout/Layout';
import {ScrollScreen} from '../layout/Screen';
import {Text} from '../text/Text';

// A longer title is shown whole below the time, where it scrolls.
const MAX_HEADER_TITLE_LENGTH = 30;
const OVERSCROLL_HEIGHT = 600;

interface VisitScreenProps {
  visit: Pick<AgendaItem, 'title' | 'scheduledAt'>;
  tone: Tone;
  /** Rendered after the date. */
  subtitle?: string;
  headerButtons: ReactNode;
  progress?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a follow-up or an agenda entry, whose header continues into a lead block with its time. */
export function VisitScreen({
  visit: {title, scheduledAt},
  tone,
  subtitle,
  headerButtons,
  progress,
  footer,
  children,
}: VisitScreenProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const [backgroundColor] = LEAD_GRADIENTS[tone];
  const isTitleLong = title.length > MAX_HEADER_TITLE_LENGTH;
  const dayOffset = getDayOffset(scheduledAt, now);
  const dateLine = joinTexts(t, [
    Math.abs(dayOffset) <= 1
      ? describeFullDate(language, scheduledAt)
      : describeWeekday(language, scheduledAt),
    dayOffset > 1 && t('agenda.timeUntil', {duration: t('common.dayCount', {count: dayOffset})}),
    isPhoneInOtherZone(scheduledAt) && t('followUps.tehranTime'),
  ]);
  const header = (
    <Row
      gap="xs"
      style={[styles.header, {backgroundColor, paddingTop: useSafeAreaInsets().top + SPACE.sm}]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <IconButton
        icon="arrow-left"
        color="onLead"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        <Text
          role="heading"
          variant="heading"
          color="onLead"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {isTitleLong ? t('followUpDetail.title') : title}
        </Text>
      </Column>
      {headerButtons}
    </Row>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={[styles.overscrollFill, {backgroundColor}]} />
      <Column gap="lg" style={styles.lead}>
        <GradientFill colors={LEAD_GRADIENTS[tone]} />
        <Column>
          <Text variant="display" color="onLead">
            {describeDayAndTime(t, language, scheduledAt, now)}
          </Text>
          <Text color="onLead">{dateLine}</Text>
          {subtitle ? <Text color="onLead">{subtitle}</Text> : null}
        </Column>
        {isTitleLong && (
          <Text weight="bold" color="onLead">
            {title}
          </Text>
        )}
        {progress}
      </Column>
      <OfflineBanner message={t('followUpDetail.offline')} />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm},
  // iOS bounces, which would otherwise open a gap below the header.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    start: 0,
    end: 0,
    height: OVERSCROLL_HEIGHT,
  },
  lead: {
    marginTop: -SPACE.md,
    marginHorizontal: -SPACE.lg,
    marginBottom: SPACE.xs,
    padding: SPACE.lg + SPACE.xs,
    paddingTop: SPACE.xs,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});
