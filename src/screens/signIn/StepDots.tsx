import {formatNumber} from '@havali/domain';
import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, createThemedStyles} from '../../theme';

const STEPS = ['phone', 'code', 'name'] as const;

export type SignInStep = (typeof STEPS)[number];

function StepDot({index, currentIndex}: {index: number; currentIndex: number}): ReactElement {
  const {language} = useLocale();
  const styles = useStyles();
  const isUpcoming = index > currentIndex;
  return (
    <View style={[styles.dot, isUpcoming && styles.upcoming]}>
      {index < currentIndex ? (
        <Icon name="check-bold" size={14} color="onPrimary" allowFontScaling={false} />
      ) : (
        <Text
          variant="caption"
          weight="bold"
          color={isUpcoming ? 'text' : 'onPrimary'}
          allowFontScaling={false}>
          {formatNumber(index + 1, language)}
        </Text>
      )}
    </View>
  );
}

export function StepDots({currentStep}: {currentStep: SignInStep}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(currentStep);
  // Only a new user has a name step, which is known after the code step.
  const steps = currentStep === 'name' ? STEPS : STEPS.slice(0, -1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stepProgress', {value: currentIndex + 1, total: steps.length})}>
      <Row aria-hidden style={styles.steps}>
        {steps.map((step, index) => (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.line, index > currentIndex && styles.upcoming]} />}
            <StepDot index={index} currentIndex={currentIndex} />
            <Text variant="caption" allowFontScaling={false} style={styles.label}>
              {t(`signIn.steps.${step}`)}
            </Text>
          </Fragment>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  steps: {justifyContent: 'center', gap: 6},
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  label: {flexShrink: 0},
  line: {width: 36, height: 2, flexShrink: 1, backgroundColor: colors.primary},
  upcoming: {backgroundColor: colors.border},
}));
