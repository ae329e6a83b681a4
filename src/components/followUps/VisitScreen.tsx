import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../hooks/useLocale';
import {
  FontScaleLimitContext,
  LEAD_GRADIENTS,
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SPACE,
  type Tone,
} from '../../theme';
import {GradientFill} from '../art/GradientFill';
import {IconButton} from '../controls/IconButton';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {Column, Row} from '../layout/Layout';
import {ScrollScreen} from '../layout/Screen';
import {Text} from '../text/Text';

// At a font scale of 1. A longer title is rendered in the lead block, which does not truncate it.
const MAX_HEADER_TITLE_LENGTH = 30;
// Keeps body text smaller than the `display` variant, whose own limit is lower.
const MAX_LEAD_FONT_SCALE = 1.5;
const OVERSCROLL_HEIGHT = 600;

interface VisitScreenProps {
  title: string;
  tone: Tone;
  headerButtons: ReactNode;
  /** The content of the lead block, in the colour `onLead`. */
  lead: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a follow-up or an agenda entry, whose header and lead block share one gradient. */
export function VisitScreen({
  title,
  tone,
  headerButtons,
  lead,
  footer,
  children,
}: VisitScreenProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [backgroundColor] = LEAD_GRADIENTS[tone];
  const headerFontScale = Math.min(useWindowDimensions().fontScale, MAX_PINNED_FONT_SCALE);
  const isTitleLong = title.length * headerFontScale > MAX_HEADER_TITLE_LENGTH;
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
        <Text role="heading" variant="heading" color="onLead" numberOfLines={2}>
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
        <FontScaleLimitContext value={MAX_LEAD_FONT_SCALE}>
          {isTitleLong && (
            <Text weight="bold" color="onLead" style={styles.longTitle}>
              {title}
            </Text>
          )}
          {lead}
        </FontScaleLimitContext>
      </Column>
      <OfflineBanner message={t('followUpDetail.offline')} />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm},
  // Fills the gap that overscroll opens below the header on iOS.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    start: 0,
    end: 0,
    height: OVERSCROLL_HEIGHT,
  },
  longTitle: {marginBottom: -SPACE.md},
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
