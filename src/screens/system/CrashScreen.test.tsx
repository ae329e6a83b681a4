import {screen} from '@testing-library/react-native';
import {createAppWithProvider} from '../../../test/app/directory';
import {pressControl} from '../../../test/app/testApp';

async function launchAndCrash() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await createAppWithProvider();
  app.services.mediaStore.urlFor = () => {
    throw new Error('Render failure');
  };
  await app.launchApp();
  await pressControl('Plumbing');
  await screen.findByText('Something went wrong');
  return app;
}

it('reports a render error', async () => {
  const app = await launchAndCrash();

  expect(app.device.getState().reportedErrors).toEqual(['Error: Render failure']);
});

it('restarts at Home after a render error', async () => {
  await launchAndCrash();

  await pressControl('Restart');

  expect(await screen.findByText('What needs doing?')).toBeOnTheScreen();
});
