import {createFollowUpLink, createProviderLink} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {signInWithCustomToken} from 'firebase/auth';
import {writePhoneFixture} from '../../../test/app/phoneStorage';
import {openWizard} from '../../../test/app/providerWizard';
import {createTestApp, pressControl} from '../../../test/app/testApp';
import format1Phone from '../../../test/format1/phone.json';
import {capturedAt, ids} from '../../../test/format1/server.json';
import format2Phone from '../../../test/format2/phone.json';
import {stateStorage} from '../../services/storage';
import {setClockOffset} from '../../store/clockStore';

// The format 2 fixtures continue those of format 1, so both have the same ids and texts.
const FORMATS = {
  1: {phone: format1Phone, insertServerData: backend => backend.insertMigratedFormat1Data()},
  2: {phone: format2Phone, insertServerData: backend => backend.insertMigratedFormat2Data()},
};

/** Launches the app for the first time on the phone and the server of a released format. */
async function launchUpgradedApp(format, {isOnline}) {
  const {phone, insertServerData} = FORMATS[format];
  const {alarms, calendarEvents} = phone;
  const app = createTestApp({alarms, calendarEvents, calendarPermission: 'granted', isOnline});
  await insertServerData(app.backend);
  await writePhoneFixture(phone);
  // A stored offset is relative to the day of the capture.
  await stateStorage.removeItem('clock');
  setClockOffset(capturedAt - Date.now());
  await signInWithCustomToken(
    app.services.firebase.auth,
    await app.backend.createCustomToken(ids.customerId),
  );
  await app.launchApp();
  return app;
}

describe.each([1, 2])('format %i', format => {
  describe('offline', () => {
    it('lists the recently called providers', async () => {
      await launchUpgradedApp(format, {isOnline: false});

      expect(await screen.findByRole('button', {name: 'Call مهدی کریمی'})).toBeOnTheScreen();
    });

    it('opens a cached list', async () => {
      await launchUpgradedApp(format, {isOnline: false});

      await pressControl('Plumbing');

      expect(await screen.findByText('2 specialists in Tehran')).toBeOnTheScreen();
    });

    it('opens a cached page with its reviews', async () => {
      const app = await launchUpgradedApp(format, {isOnline: false});

      await app.updateDevice({pendingLinkUrl: createProviderLink(ids.providerId)});

      expect(
        await screen.findByText('Arrived on time and left everything tidy.'),
      ).toBeOnTheScreen();
    });

    it('lists the cached follow-ups', async () => {
      await launchUpgradedApp(format, {isOnline: false});
      await pressControl('Follow-ups', 'tab');

      await pressControl('Past (2)', 'tab');

      expect(await screen.findByText('Replace the shower')).toBeOnTheScreen();
    });

    it('shows the support thread with its queued message and its draft', async () => {
      await launchUpgradedApp(format, {isOnline: false});

      await pressControl('Support', 'tab');

      expect(await screen.findByText('First answer')).toBeOnTheScreen();
      expect(screen.getByText('Queued question')).toBeOnTheScreen();
      expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a sent');
    });

    it('resumes the wizard draft', async () => {
      await launchUpgradedApp(format, {isOnline: false});

      await openWizard();

      expect(await screen.findByDisplayValue('مریم صادقی')).toBeOnTheScreen();
    });
  });

  it.each([false, true])('opens a follow-up when isOnline is %s', async isOnline => {
    const app = await launchUpgradedApp(format, {isOnline});

    await app.updateDevice({pendingLinkUrl: createFollowUpLink('confirmed-1')});

    expect(await screen.findByLabelText('Progress: Confirmed')).toBeOnTheScreen();
  });

  describe('online', () => {
    it.each([
      ['supportMessages', {userId: ids.customerId, text: 'Queued question'}],
      ['contactEvents', {customerId: ids.customerId, providerId: ids.providerId}],
      ['users', {id: ids.customerId, savedProviderIds: [ids.providerId]}],
    ])('sends the queued write to %s', async (collectionName, expectedFields) => {
      const {backend} = await launchUpgradedApp(format, {isOnline: true});

      await waitFor(async () =>
        expect(await backend.readCollection(collectionName)).toContainEqual(
          expect.objectContaining(expectedFields),
        ),
      );
    });

    it('removes the alarm and the calendar event of a cancelled follow-up', async () => {
      const {backend, device} = await launchUpgradedApp(format, {isOnline: true});

      await backend.callAsUser(ids.providerUserId, 'cancelFollowUp', {id: 'confirmed-1'});

      await waitFor(() => expect(device.getState().calendarEvents).toEqual({}));
      await waitFor(() =>
        expect(device.getState().alarms.map(({url}) => url)).not.toContain(
          createFollowUpLink('confirmed-1'),
        ),
      );
    });
  });
});

it('opens the address of a format 2 series offline', async () => {
  const app = await launchUpgradedApp(2, {isOnline: false});

  await app.updateDevice({pendingLinkUrl: createFollowUpLink('series-1')});

  expect(await screen.findByText(/Mollasadra Street, number 12/)).toBeOnTheScreen();
});
