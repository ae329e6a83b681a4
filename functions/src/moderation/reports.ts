import {DAY_MS, type Report, type ReportDetails} from '@havali/domain';
import type {CollectionReference} from 'firebase-admin/firestore';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable, defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {getCollection, requireData} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';
import {consumeRateLimit, type RateLimit} from '../core/rateLimit';

const REPORT_RATE_LIMIT: RateLimit = {name: 'reportsPerUser', maxCount: 10, windowMs: DAY_MS};
const REPORT_PAGE_SIZE = 50;

export function getReports(context: Context): CollectionReference<Report> {
  return getCollection(context.firestore, 'reports');
}

/** The id derives from the content, so a retry adds nothing and a different report replaces none. */
export const submitReport = defineUserCallable(
  'submitReport',
  async (context, user, {targetKind, targetId, reason, text}) => {
    await consumeRateLimit(context, REPORT_RATE_LIMIT, user.phone);
    const {providers, reviews} = context.collections;
    const review = targetKind === 'review' ? requireData(await reviews.doc(targetId).get()) : null;
    const providerId = review?.providerId ?? targetId;
    const id = computeKeyedHash(
      context,
      'report',
      user.id,
      targetKind,
      targetId,
      reason,
      text ?? '',
    );
    await context.firestore.runTransaction(async transaction => {
      await requireUser(context, user.id, transaction);
      requireData(await transaction.get(providers.doc(providerId)));
      const reference = getReports(context).doc(id);
      if ((await transaction.get(reference)).data()?.status === 'Open') {
        return;
      }
      transaction.set(reference, {
        id,
        providerId,
        reviewId: review?.id ?? null,
        reporterId: user.id,
        reason,
        text: text ?? '',
        status: 'Open',
        createdAt: context.clock.now(),
      });
    });
  },
);

async function readReportDetails(context: Context, report: Report): Promise<ReportDetails> {
  const {providers, reviews} = context.collections;
  const [provider, review] = await Promise.all([
    providers.doc(report.providerId).get(),
    report.reviewId === null ? null : reviews.doc(report.reviewId).get(),
  ]);
  return {
    ...report,
    providerName: provider.data()?.displayName ?? null,
    review: review?.data() ?? null,
  };
}

/** Returns the REPORT_PAGE_SIZE oldest open reports; closing them reveals the next. */
export const listReports = defineAdminCallable('listReports', async (context, admin) => {
  const reports = await getReports(context)
    .where('status', '==', 'Open')
    .orderBy('createdAt')
    .limit(REPORT_PAGE_SIZE)
    .get();
  await writeAuditEntry(context, {
    adminId: admin.id,
    action: 'listReports',
    subjectUserId: null,
    details: {reportCount: reports.size},
  });
  return Promise.all(reports.docs.map(report => readReportDetails(context, report.data())));
});

export const closeReport = defineAdminCallable('closeReport', (context, admin, {reportId}) =>
  context.firestore.runTransaction(async transaction => {
    const reference = getReports(context).doc(reportId);
    requireData(await transaction.get(reference));
    transaction.update(reference, {status: 'Closed'});
    await writeAuditEntry(
      context,
      {adminId: admin.id, action: 'closeReport', subjectUserId: null, details: {reportId}},
      transaction,
    );
  }),
);
