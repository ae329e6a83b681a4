import type {FollowUpDisplayState} from '@havali/domain';
import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';

type StepName = FollowUpDisplayState | 'registered' | 'completion';
type Step = [name: StepName, progress: keyof typeof STEP_ICONS];

const STEP_ICONS = {
  complete: 'check-circle',
  current: 'clock-time-four',
  failed: 'close-circle',
  remaining: 'circle-outline',
} as const;

const MAX_STEP_FONT_SCALE = 1.3;

const CONFIRMED_STEP: Step = ['Confirmed', 'complete'];
const COMPLETION_STEP: Step = ['completion', 'remaining'];

/** The steps that follow the registration. */
const STEPS: Record<FollowUpDisplayState, Step[]> = {
  Pending: [['Pending', 'current'], COMPLETION_STEP],
  Confirmed: [CONFIRMED_STEP, COMPLETION_STEP],
  TimeChanged: [['TimeChanged', 'current'], COMPLETION_STEP],
  AwaitingDone: [CONFIRMED_STEP, ['completion', 'current']],
  Done: [CONFIRMED_STEP, ['Done', 'complete']],
  Missed: [CONFIRMED_STEP, ['Missed', 'failed']],
  NotAnswered: [['NotAnswered', 'failed']],
  Declined: [['Declined', 'failed']],
  Cancelled: [['Cancelled', 'failed']],
};

export function ProgressSteps({state}: {state: FollowUpDisplayState}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const steps: Step[] = [['registered', 'complete'], ...STEPS[state]];
  return (
    <Row
      accessible
      role="group"
      aria-label={t('followUpDetail.progress', {state: t(`followUps.states.${state}`)})}
      style={styles.steps}>
      {steps.map(([name, progress], index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View style={[styles.line, progress === 'remaining' && styles.remainingLine]} />
          )}
          <Column gap="xs" style={styles.step}>
            <Icon name={STEP_ICONS[progress]} size={24} color="onLead" />
            <Text
              variant="caption"
              color="onLead"
              align="center"
              maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}>
              {t(
                name === 'registered' || name === 'completion'
                  ? `followUpDetail.steps.${name}`
                  : `followUps.states.${name}`,
              )}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  steps: {alignItems: 'flex-start'},
  step: {alignItems: 'center', flexShrink: 1, minWidth: 76},
  line: {
    flex: 1,
    minWidth: SPACE.sm,
    height: 3,
    marginTop: 11,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onLead,
  },
  remainingLine: {opacity: 0.3},
}));
