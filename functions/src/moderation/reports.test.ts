import {insertAdminCaller, insertUser} from '../../../test/support/insertFixtures';
import {
  PROVIDER_ID,
  createReviewContext,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {TEST_START_TIME, createCaller, readDocuments} from '../../../test/support/testContext';
import {getAuditLog} from '../core/auditLog';
import {closeReport, getReports, listReports, submitReport} from './reports';

const REPORTER = createCaller('reporter-1');

let context;
let admin;

beforeEach(async () => {
  context = await createReviewContext({displayName: 'Reza Ahmadi'});
  admin = await insertAdminCaller(context);
  await insertUser(context, {id: REPORTER.userId});
});

function sendReport(overrides = {}) {
  return submitReport(context, REPORTER, {
    targetKind: 'provider',
    targetId: PROVIDER_ID,
    reason: 'fraud',
    ...overrides,
  });
}

async function createReport() {
  await sendReport();
  const [{id}] = await readDocuments(getReports(context));
  return id;
}

describe('submitReport', () => {
  it('stores one open report when called twice', async () => {
    await sendReport({text: ' Asked for a deposit. '});

    await sendReport({text: ' Asked for a deposit. '});

    expect(await readDocuments(getReports(context))).toEqual([
      {
        id: expect.any(String),
        providerId: 'provider-1',
        reviewId: null,
        reporterId: 'reporter-1',
        reason: 'fraud',
        text: 'Asked for a deposit.',
        status: 'Open',
        createdAt: TEST_START_TIME,
      },
    ]);
  });

  it.each([undefined, null])('stores an empty text for %s', async text => {
    await sendReport({text});

    expect(await readDocuments(getReports(context))).toMatchObject([{text: ''}]);
  });

  it('keeps an open report when its author reports the same target again', async () => {
    await sendReport({text: 'Took a deposit.'});
    context.clock.advanceBy(1000);

    await sendReport({reason: 'offensive'});

    expect(await listReports(context, admin, {})).toMatchObject([
      {reason: 'fraud', text: 'Took a deposit.'},
      {reason: 'offensive', text: ''},
    ]);
  });

  it('reopens a closed report that is submitted again', async () => {
    await closeReport(context, admin, {reportId: await createReport()});

    await sendReport();

    expect(await readDocuments(getReports(context))).toMatchObject([{status: 'Open'}]);
  });

  it.each([
    ['an unknown provider', {targetId: 'unknown'}, 'notFound'],
    ['an unknown review', {targetKind: 'review', targetId: 'unknown'}, 'notFound'],
    ['an unlisted reason', {reason: 'expensive'}, 'invalidInput'],
    ['a text of 501 characters', {text: 'a'.repeat(501)}, 'invalidInput'],
  ])('rejects %s', async (_title, input, code) => {
    await expect(sendReport(input)).rejects.toMatchObject({code});
  });

  it('rejects the 11th report of a day', async () => {
    for (let index = 0; index < 10; index++) {
      await sendReport();
    }

    await expect(sendReport()).rejects.toMatchObject({code: 'rateLimited'});
  });
});

describe('listReports', () => {
  it('returns reports oldest first, each with its target', async () => {
    const review = await submitReviewAsNewAuthor(context);
    await sendReport({targetKind: 'review', targetId: review.id, reason: 'spam'});
    context.clock.advanceBy(1000);
    await sendReport({reason: 'fraud'});

    expect(await listReports(context, admin, {})).toMatchObject([
      {reason: 'spam', providerName: 'Reza Ahmadi', review},
      {reason: 'fraud', providerName: 'Reza Ahmadi', review: null},
    ]);
  });

  it('writes an audit entry', async () => {
    await listReports(context, admin, {});

    expect(await readDocuments(getAuditLog(context))).toMatchObject([
      {adminId: admin.userId, action: 'listReports'},
    ]);
  });

  it('rejects a caller without the admin claim', async () => {
    await expect(listReports(context, REPORTER, {})).rejects.toMatchObject({code: 'forbidden'});
  });
});

describe('closeReport', () => {
  it('removes the report from the list', async () => {
    const reportId = await createReport();

    await closeReport(context, admin, {reportId});

    expect(await listReports(context, admin, {})).toEqual([]);
  });

  it('writes an audit entry', async () => {
    const reportId = await createReport();

    await closeReport(context, admin, {reportId});

    expect(await readDocuments(getAuditLog(context))).toMatchObject([
      {adminId: admin.userId, action: 'closeReport', details: {reportId}},
    ]);
  });

  it('rejects a caller without the admin claim', async () => {
    const reportId = await createReport();

    await expect(closeReport(context, REPORTER, {reportId})).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
