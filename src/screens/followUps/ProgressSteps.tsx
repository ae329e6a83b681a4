import type {FollowUpDisplayState} from '@havali/domain';
import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import type {FollowUpStatus} from '../../components/followUps/appearance';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';

/** The display states of a follow-up that was or can still be confirmed. */
export type ProgressState = Exclude<FollowUpDisplayState, 'NotAnswered' | 'Declined' | 'Cancelled'>;

type StepName = ProgressState | 'registered' | 'unconfirmed' | 'completion';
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
const STEPS: Record<ProgressState, [confirmation: Step, completion: Step]> = {
  Pending: [['Pending', 'current'], COMPLETION_STEP],
  Confirmed: [CONFIRMED_STEP, COMPLETION_STEP],
  TimeChanged: [['TimeChanged', 'current'], COMPLETION_STEP],
  AwaitingDone: [CONFIRMED_STEP, ['completion', 'current']],
  Done: [CONFIRMED_STEP, ['Done', 'complete']],
  Missed: [CONFIRMED_STEP, ['Missed', 'failed']],
};

interface ProgressStepsProps {
  state: ProgressState;
  /** The status for screen readers. */
  status: FollowUpStatus;
  /** The time passed without the provider's acknowledgement of a move. */
  isTimeChangeNotAnswered: boolean;
}

export function ProgressSteps({
  state,
  status,
  isTimeChangeNotAnswered,
}: ProgressStepsProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const [confirmationStep, completionStep] = STEPS[state];
  const steps: Step[] = [
    ['registered', 'complete'],
    isTimeChangeNotAnswered ? ['unconfirmed', 'failed'] : confirmationStep,
    completionStep,
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={t('followUpDetail.progress', {state: t(`followUps.states.${status}`)})}
      style={styles.steps}>
      {steps.map(([name, progress], index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View style={[styles.line, progress === 'remaining' && styles.remainingLine]} />
          )}
          <Column gap="xs" style={styles.step}>
            <Icon name={STEP_ICONS[progress]} size={24} color="onLead" allowFontScaling={false} />
            <Text
              variant="caption"
              color="onLead"
              align="center"
              maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}>
              {t(
                name === 'registered' || name === 'unconfirmed' || name === 'completion'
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
