import {useEffect, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {ScrollScreen} from '../../components/layout/Screen';
import {useDraftCleanup} from '../../hooks/provider/useDraftCleanup';
import {useProviderWizard, type ProviderWizard} from '../../hooks/provider/useProviderWizard';
import type {RootScreenProps} from '../../navigation/routes';
import {useOwnProviderId} from '../../store/sessionStore';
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
        <>
          <ContactVisibilityBanner />
          <ProfileSummary
            disabled={registration.isPending}
            onPressStep={openStep}
            onPressIdentity={() => openStep('identity')}
          />
        </>
      );
    case 'identity':
      return <IdentityField upload={uploads.identity} />;
    default:
      return <ProfileStepFields step={step} photoUpload={uploads.photo} />;
  }
}

function WizardForm(): ReactElement {
  const wizard = useProviderWizard();
  return (
    <FormProvider {...wizard.form}>
      {/* The key resets the scroll offset at each step. */}
      <ScrollScreen
        key={wizard.step}
        header={<WizardHeader stepIndex={wizard.stepIndex} />}
        footer={<WizardFooter wizard={wizard} />}>
        <StepHeading step={wizard.step} />
        <StepContent wizard={wizard} />
      </ScrollScreen>
    </FormProvider>
  );
}

/** Redirects to the dashboard as soon as the account has a profile, new or existing. */
export function ProviderWizardScreen({
  navigation,
}: RootScreenProps<'ProviderWizard'>): ReactElement | null {
  const hasProfile = useOwnProviderId() !== null;
  useDraftCleanup(hasProfile);
  useEffect(() => {
    if (hasProfile) {
      navigation.replace('DashboardLink');
    }
  }, [hasProfile, navigation]);
  return hasProfile ? null : <WizardForm />;
}
