import {screen, waitFor} from '@testing-library/react-native';
import {PROVIDER_ID, createAppWithProvider, openProviderPage} from '../../../test/app/directory';
import {deferNextRequest} from '../../../test/app/interceptRequest';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createReviewFixture} from '../../../test/support/fixtures';
import {useFormDraftStore} from '../../store/formDraftStore';
import {ReportScreen} from './ReportScreen';

const PROVIDER_REPORT_CONTROLS = ['More options', 'Report this specialist'];

async function launchOnReport(controlNames = PROVIDER_REPORT_CONTROLS) {
  const app = await createAppWithProvider();
  const review = createReviewFixture({id: 'review-1', providerId: PROVIDER_ID});
  await app.backend.insertDocuments('reviews', [review]);
  await app.launchSignedIn((await app.backend.insertUser()).id);
  await openProviderPage(app);
  for (const controlName of controlNames) {
    await pressControl(controlName);
  }
  return app;
}

function renderReportForm({params = {}, deviceState = {}} = {}) {
  return renderComponent(<ReportScreen route={{params: {providerId: PROVIDER_ID, ...params}}} />, {
    callables: {submitReport: () => null},
    deviceState,
    canGoBack: true,
  });
}

it.each([
  [PROVIDER_REPORT_CONTROLS, null],
  [['Report this review'], 'review-1'],
])('stores a report opened by %j with reviewId %j', async (controlNames, reviewId) => {
  const app = await launchOnReport(controlNames);
  await pressControl('Fraud', 'radio');
  await fillField('Details (optional)', 'Asked for a deposit');

  await pressControl('Send report');

  await screen.findByText('We received your report and will look into it.');
  expect(await app.backend.readCollection('reports')).toMatchObject([
    {providerId: PROVIDER_ID, reviewId, reason: 'fraud', text: 'Asked for a deposit'},
  ]);
});

it('closes after sending a report without details', async () => {
  const {navigation} = renderReportForm();
  await pressControl('Fraud', 'radio');

  await pressControl('Send report');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
});

it('leaves open a screen that a notification opened during the request', async () => {
  const app = await launchOnReport();
  const resumeRequest = deferNextRequest('submitReport');
  await pressControl('Fraud', 'radio');
  await pressControl('Send report');
  await app.updateDevice({pendingNotificationUrl: 'havali://support'});
  await screen.findByText('How can we help?');

  resumeRequest();

  await screen.findByText('We received your report and will look into it.');
  await pressControl('Back');
  expect(await screen.findByRole('button', {name: 'Call'})).toBeOnTheScreen();
});

it('shows the reported review', async () => {
  renderReportForm({params: {review: createReviewFixture({text: 'Call 0900 for a loan'})}});

  expect(await screen.findByText(/for a loan$/)).toBeOnTheScreen();
});

it('requires a reason', async () => {
  renderReportForm();

  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

it('asks for a connection offline', async () => {
  renderReportForm({deviceState: {isOnline: false}});

  expect(await screen.findByText('Connect to the internet to send a report.')).toBeOnTheScreen();
});

it('asks before discarding typed details', async () => {
  renderReportForm();
  await fillField('Details (optional)', 'Asked for a deposit');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes the draft after sending', async () => {
  renderReportForm();
  await pressControl('Fraud', 'radio');

  await pressControl('Send report');

  await screen.findByText('We received your report and will look into it.');
  expect(useFormDraftStore.getState().report).toEqual({});
});
