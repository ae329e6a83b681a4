import {REGISTRATION_STEPS} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Header} from '../../components/layout/Header';
import {Row} from '../../components/layout/Layout';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';

/** The `stepIndex` after the last step is the summary. */
export function WizardHeader({stepIndex}: {stepIndex: number}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const total = REGISTRATION_STEPS.length;
  return (
    <Header
      backButton="close"
      title={t('providerWizard.title')}
      subtitle={
        stepIndex < total
          ? t('common.stepProgress', {value: stepIndex + 1, total})
          : t('providerForm.steps.summary.label')
      }>
      <Row aria-hidden gap="xs" style={styles.segments}>
        {REGISTRATION_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Header>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  segments: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
  segment: {flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.border},
  reached: {backgroundColor: colors.primary},
}));
