import {
  DAY_MS,
  HOUR_MS,
  deriveFollowUpFields,
  getProviderContactFields,
  getTehranDayStart,
  type EpochMs,
  type FollowUp,
  type ProviderProfile,
  type User,
} from '@havali/domain';
import {requireDisplayName} from '../../../functions/src/core/caller';
import type {ScenarioCustomers} from './customers';
import type {ScenarioProviders} from './providers';

interface FollowUpOutline
  extends
    Pick<FollowUp, 'title' | 'state'>,
    Partial<Pick<FollowUp, 'note' | 'leadMinutes' | 'isTimeChanged' | 'revision'>> {
  customer: User;
  provider: ProviderProfile;
  /** Days from today, and the hour of that day in Tehran. */
  time: {dayOffset: number; hour: number};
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
    },
    {
      customer: maryam,
      provider: electrician,
      title: 'نصب لوستر پذیرایی',
      state: 'Pending',
      time: {dayOffset: 4, hour: 17.5},
      leadMinutes: 180,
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
    },
    {
      customer: maryam,
      provider: carpenter,
      title: 'تعمیر ریل کشو',
      state: 'Declined',
      time: {dayOffset: -14, hour: 18},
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
    },
  ];
}

/** Builds documents instead of using the callables, which would also queue notifications and SMS. */
export function createScenarioFollowUps(
  customers: ScenarioCustomers,
  providers: ScenarioProviders,
  now: EpochMs,
): FollowUp[] {
  return listOutlines(customers, providers).map(({customer, provider, time, ...fields}, index) => {
    const scheduledAt = getTehranDayStart(now, time.dayOffset) + time.hour * HOUR_MS;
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
  });
}
