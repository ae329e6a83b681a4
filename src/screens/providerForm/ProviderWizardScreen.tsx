export function ProviderWizardScreen(): null {
  return null;
}
