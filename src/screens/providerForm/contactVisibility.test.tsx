import {screen} from '@testing-library/react-native';
import {launchWizardAt} from '../../../test/app/providerWizard';

it.each(['contact', 'summary'])('says on the %s step that the number is public', async step => {
  await launchWizardAt(step);

  expect(screen.getByText(/^Your contact number will be public/)).toBeOnTheScreen();
});
