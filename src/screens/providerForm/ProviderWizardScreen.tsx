import {useEffect, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {ScrollScreen} from '../../components/layout/Screen';
import {useProviderWizard, type ProviderWizard} from '../../hooks/provider/useProviderWizard';
import type {RootScreenProps} from '../../navigation/routes';
import {ContactVisibilityBanner} from './fields/ContactVisibilityBanner';
import {IdentityField} from './fields/IdentityField';
import {ProfileStepFields} from './fields/ProfileStepFields';
import {ProfileSummary} from './ProfileSummary';
import {StepHeading} from './StepHeading';
import {WizardFooter} from './WizardFooter';
import {WizardHeader} from './WizardHeader';

function StepContent({wizard}: {wizard: ProviderWizard}): ReactElement {
  const {step, uploads, registration, openStep} = wizard;
  switch (step) {
    case 'summary':
      return (
        <ProfileSummary
          disabled={registration.isPending}
          onPressStep={openStep}
          onPressIdentity={() => openStep('identity')}>
          <ContactVisibilityBanner />
        </ProfileSummary>
      );
    case 'identity':
      return <IdentityField upload={uploads.identity} />;
    default:
      return <ProfileStepFields step={step} photoUpload={uploads.photo} />;
  }
}

/** Redirects to the dashboard as soon as the account has a profile, new or existing. */
export function ProviderWizardScreen({
  navigation,
}: RootScreenProps<'ProviderWizard'>): ReactElement | null {
  const wizard = useProviderWizard();
  const {form, step, stepIndex, isFinished} = wizard;
  useEffect(() => {
    if (isFinished) {
      navigation.replace('DashboardLink');
    }
  }, [isFinished, navigation]);

  if (isFinished) {
    return null;
  }
  return (
    <FormProvider {...form}>
      {/* The key resets the scroll offset at each step. */}
      <ScrollScreen
        key={step}
        header={<WizardHeader stepIndex={stepIndex} />}
        footer={<WizardFooter wizard={wizard} />}>
        <StepHeading step={step} />
        <StepContent wizard={wizard} />
      </ScrollScreen>
    </FormProvider>
  );
}
