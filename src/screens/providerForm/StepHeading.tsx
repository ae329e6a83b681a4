import {PROVIDER_SKILL_COUNT} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLocale} from '../../hooks/useLocale';
import type {WizardStep} from '../../store/providerDraftStore';
import {SPACE} from '../../theme';

export function StepHeading({step}: {step: WizardStep}): ReactElement {
  const {t} = useLocale();
  const title = t(`providerForm.steps.${step}.title`);
  // A step is not a navigation event, so a screen reader would not announce it.
  useAnnouncement(title);
  return (
    <Column style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">
        {t(`providerForm.steps.${step}.hint`, {maxSkillCount: PROVIDER_SKILL_COUNT.max})}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: SPACE.xs}});
