import {
  DAY_MS,
  HOUR_MS,
  createSeries,
  deriveFollowUpFields,
  findAddressReaderId,
  findReminderTime,
  getAddressFields,
  getProviderContactFields,
  getTehranDayStart,
  type AddressValues,
  type AgendaEntry,
  type EpochMs,
  type FollowUp,
  type ProviderProfile,
  type User,
} from '@havali/domain';
import {getAgendaEntries} from '../../../functions/src/agenda/collection';
import {requireDisplayName} from '../../../functions/src/core/caller';
import type {Context} from '../../../functions/src/core/context';
import {getFollowUpAddresses} from '../../../functions/src/followUps/addresses';
import {writeDocuments} from '../writeDocuments';
import type {ScenarioCustomers} from './customers';
import type {ScenarioProviders} from './providers';

interface FollowUpOutline
  extends
    Pick<FollowUp, 'title' | 'state'>,
    Partial<
      Pick<
        FollowUp,
        'note' | 'leadMinutes' | 'isTimeChanged' | 'revision' | 'amountToman' | 'series' | 'closure'
      >
    > {
  customer: User;
  provider: ProviderProfile;
  time: RelativeTime;
  proposal?: RelativeTime;
}

/** Days from today, and the hour of that day in Tehran. */
interface RelativeTime {
  dayOffset: number;
  hour: number;
}

const CLEANING_SERIES = createSeries('seed-follow-up-4', {intervalDayCount: 14, visitCount: 6});

function resolveTime({dayOffset, hour}: RelativeTime, now: EpochMs): EpochMs {
  return getTehranDayStart(now, dayOffset) + hour * HOUR_MS;
}

function getHomeAddress({maryam, sara}: ScenarioCustomers, customerId: string): AddressValues {
  switch (customerId) {
    case maryam.id:
      return {
        district: {cityId: 'tehran', id: 'yusefabad'},
        text: 'خیابان ۱۳، پلاک ۸، واحد ۴',
        position: {lat: 35.7296, lng: 51.4072},
      };
    case sara.id:
      return {
        district: {cityId: 'tehran', id: 'vanak'},
        text: 'خیابان ملاصدرا، کوچهٔ شاد، پلاک ۲۱',
        position: null,
      };
    default:
      return {district: {cityId: 'tehran', id: 'gisha'}, text: 'خیابان ۲۴، پلاک ۵', position: null};
  }
}

function listOutlines(
  {maryam, sara, amir}: ScenarioCustomers,
  {verified, electrician, carpenter, cleaner}: ScenarioProviders,
): FollowUpOutline[] {
  return [
    {
      customer: maryam,
      provider: verified,
      title: 'تعمیر آبگرمکن',
      note: 'شمعک روشن نمی‌ماند. زنگ سوم را بزنید.',
      state: 'Confirmed',
      time: {dayOffset: 1, hour: 10},
      amountToman: 850_000,
    },
    {
      customer: maryam,
      provider: electrician,
      title: 'نصب لوستر پذیرایی',
      state: 'Pending',
      time: {dayOffset: 4, hour: 17.5},
      leadMinutes: 180,
      proposal: {dayOffset: 5, hour: 11},
    },
    {
      customer: maryam,
      provider: carpenter,
      title: 'رگلاژ درِ کابینت',
      state: 'Confirmed',
      time: {dayOffset: 9, hour: 9},
      leadMinutes: 1440,
    },
    {
      customer: maryam,
      provider: electrician,
      title: 'تعویض پریز آشپزخانه',
      state: 'Missed',
      time: {dayOffset: -3, hour: 11},
    },
    {
      customer: maryam,
      provider: cleaner,
      title: 'نظافت منزل',
      state: 'Done',
      time: {dayOffset: -6, hour: 8.5},
      amountToman: 1_200_000,
      series: CLEANING_SERIES,
    },
    {
      customer: maryam,
      provider: carpenter,
      title: 'تعمیر ریل کشو',
      state: 'Declined',
      time: {dayOffset: -14, hour: 18},
      closure: {actor: 'provider', reason: 'fullyBooked', isSeriesEnd: false},
    },
    {
      customer: maryam,
      provider: verified,
      title: 'رسوب‌زدایی آبگرمکن',
      state: 'Done',
      time: {dayOffset: -45, hour: 15},
    },
    {
      customer: sara,
      provider: verified,
      title: 'سرویس پکیج',
      note: 'فشار پکیج هر روز کم می‌شود.',
      state: 'Pending',
      time: {dayOffset: 2, hour: 16},
    },
    {
      customer: sara,
      provider: verified,
      title: 'نصب رادیاتور اتاق خواب',
      state: 'Confirmed',
      time: {dayOffset: 7, hour: 11},
    },
    {
      customer: amir,
      provider: verified,
      title: 'تعویض مبدل آبگرمکن',
      state: 'Confirmed',
      time: {dayOffset: 3, hour: 12.5},
      isTimeChanged: true,
      revision: 2,
    },
    {
      customer: amir,
      provider: verified,
      title: 'هواگیری شوفاژ',
      state: 'Cancelled',
      time: {dayOffset: -8, hour: 19},
      closure: {actor: 'customer', reason: 'noLongerNeeded', isSeriesEnd: false},
    },
    {
      customer: maryam,
      provider: cleaner,
      title: 'نظافت منزل',
      state: 'Confirmed',
      time: {dayOffset: 8, hour: 8.5},
      amountToman: 1_200_000,
      series: {...CLEANING_SERIES, visitNumber: 2},
    },
  ];
}

function createScenarioFollowUps(
  customers: ScenarioCustomers,
  providers: ScenarioProviders,
  now: EpochMs,
): FollowUp[] {
  return listOutlines(customers, providers).map(
    ({customer, provider, time, proposal, ...fields}, index) => {
      const scheduledAt = resolveTime(time, now);
      const updatedAt = Math.min(scheduledAt, now - HOUR_MS);
      return deriveFollowUpFields(
        {
          id: `seed-follow-up-${index}`,
          customerId: customer.id,
          customerName: requireDisplayName(customer),
          customerPhone: customer.phone,
          providerId: provider.id,
          providerUserId: provider.userId,
          ...getProviderContactFields(provider),
          ...getAddressFields(getHomeAddress(customers, customer.id)),
          ...(proposal && {proposedTime: resolveTime(proposal, now)}),
          categoryId: provider.categoryIds[0],
          note: '',
          scheduledAt,
          leadMinutes: 60,
          revision: 1,
          isTimeChanged: false,
          createdAt: updatedAt - DAY_MS,
          updatedAt,
          ...fields,
        },
        now,
      );
    },
  );
}

function createAgendaEntries({userId}: ProviderProfile, now: EpochMs): AgendaEntry[] {
  const outlines = [
    {
      title: 'نصب رادیاتور',
      customerName: 'آقای رستمی',
      customerPhone: '09120000101',
      addressText: 'امیرآباد، خیابان ۱۷، پلاک ۳',
      time: {dayOffset: 1, hour: 14.5},
    },
    // Half an hour before a Pending request, which therefore shows the conflict warning.
    {
      title: 'تعویض شیر اطمینان',
      customerName: 'خانم کاظمی',
      customerPhone: '09120000102',
      addressText: '',
      time: {dayOffset: 2, hour: 15.5},
    },
  ];
  return outlines.map(({time, ...fields}, index) => {
    const schedule = {scheduledAt: resolveTime(time, now), leadMinutes: 60} as const;
    return {
      ...fields,
      ...schedule,
      id: `seed-agenda-entry-${index}`,
      userId,
      reminderDueAt: findReminderTime(schedule, now),
    };
  });
}

/** Writes documents instead of using the callables, which would also queue notifications and SMS. */
export async function writeScenarioFollowUps(
  context: Context,
  customers: ScenarioCustomers,
  providers: ScenarioProviders,
): Promise<void> {
  const now = context.clock.now();
  const followUps = createScenarioFollowUps(customers, providers, now);
  const addresses = followUps.map(followUp => {
    const {id, customerId, providerId} = followUp;
    const {text, position} = getHomeAddress(customers, customerId);
    return {id, customerId, providerId, text, position, readerId: findAddressReaderId(followUp)};
  });
  await writeDocuments(context.collections.followUps, followUps);
  await writeDocuments(getFollowUpAddresses(context), addresses);
  await writeDocuments(getAgendaEntries(context), createAgendaEntries(providers.verified, now));
}
