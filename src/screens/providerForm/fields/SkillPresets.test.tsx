import {screen} from '@testing-library/react-native';
import {launchWizardAt} from '../../../../test/app/providerWizard';
import {pressControl} from '../../../../test/app/testApp';

it('selects the five skills of a preset', async () => {
  await launchWizardAt('skills');

  await pressControl('General plumber');

  expect(screen.getAllByRole('button', {name: /^Remove/})).toHaveLength(5);
});
