// The providers that the test logins own or have follow-ups with.
import {
  CITIES,
  DAY_MS,
  OPTIONAL_PROFILE_DEFAULTS,
  getZoneAreaId,
  summarizeRatings,
  type EpochMs,
  type ProviderProfile,
} from '@havali/domain';
import {createPortraitKey} from '../../sampleImages/sampleKeys';
import {TEST_LOGINS, getTestProviderId, type TestLogin} from '../../testLogins';
import {STATUS_REASONS} from '../content/phrases';
import {EXTENDED_WORKING_HOURS} from '../profileFields';
import {getSkill, listGroupIds} from '../skills';

type ProviderFields = Partial<ProviderProfile> &
  Pick<
    ProviderProfile,
    'displayName' | 'description' | 'photoKey' | 'categoryIds' | 'baseDistrictId'
  >;

export type ScenarioProviders = Record<
  'verified' | 'pending' | 'rejected' | 'suspended' | 'electrician' | 'carpenter' | 'cleaner',
  ProviderProfile
>;

const [TEHRAN] = CITIES;

function createProvider(
  login: Omit<TestLogin, 'label'>,
  createdAt: EpochMs,
  fields: ProviderFields,
): ProviderProfile {
  const {status = 'Verified', ratingCounts = [0, 0, 0, 0, 0]} = fields;
  const center = TEHRAN.districts.find(({id}) => id === fields.baseDistrictId)?.center;
  return {
    ...OPTIONAL_PROFILE_DEFAULTS,
    id: getTestProviderId(login),
    userId: login.userId,
    contactPhone: login.phone,
    cityId: TEHRAN.id,
    groupIds: listGroupIds(fields.categoryIds.map(getSkill)),
    districts: [getZoneAreaId(6), 'vanak', 'gisha', 'abbasabad'],
    lat: center?.lat ?? null,
    lng: center?.lng ?? null,
    status,
    statusReason: STATUS_REASONS[status],
    licenses: [],
    workingHours: EXTENDED_WORKING_HOURS,
    isAway: false,
    ...summarizeRatings(ratingCounts),
    doneFollowUpCount: 0,
    portfolioCount: 0,
    version: 1,
    createdAt,
    ...fields,
  };
}

export function createScenarioProviders(now: EpochMs): ScenarioProviders {
  const twoYearsAgo = now - 730 * DAY_MS;
  return {
    verified: createProvider(TEST_LOGINS.provider, twoYearsAgo, {
      displayName: 'رضا احمدی',
      description: [
        'هجده سال است آبگرمکن و پکیج تعمیر می‌کنم. هزینه را قبل از شروع کار می‌گویم.',
        'قطعه‌های پرمصرف همراهم است و بیشتر کارها در همان مراجعهٔ اول تمام می‌شود.',
        'آخر هر کار، نشتی گاز و دودکش را هم بررسی می‌کنم. قطعهٔ تعویضی شش ماه ضمانت دارد.',
      ].join(' '),
      photoKey: createPortraitKey('male', 1),
      categoryIds: [
        'wall-water-heater-repair',
        'combi-boiler-repair',
        'water-heater-descaling',
        'radiator-installation',
      ],
      baseDistrictId: 'yusefabad',
      licenses: [
        {
          id: 'seed-license-approved',
          type: 'vocational',
          title: 'گواهی فنی و حرفه‌ای',
          status: 'Approved',
        },
        {
          id: 'seed-license-pending',
          type: 'trade',
          title: 'پروانهٔ کسب تعمیر لوازم گازسوز',
          status: 'Pending',
        },
      ],
      prices: [
        {
          skillId: 'wall-water-heater-repair',
          amountToman: 300_000,
          unit: 'visit',
          statedAt: now - 20 * DAY_MS,
        },
        {
          skillId: 'combi-boiler-repair',
          amountToman: 450_000,
          unit: 'visit',
          statedAt: now - 20 * DAY_MS,
        },
        // Expired, so that the dashboard asks for a new price.
        {
          skillId: 'radiator-installation',
          amountToman: 350_000,
          unit: 'item',
          statedAt: now - 200 * DAY_MS,
        },
      ],
      experienceYearCount: 18,
      warrantyMonthCount: 6,
      gender: 'male',
      acceptsNightCalls: true,
      ratingCounts: [0, 0, 3, 11, 114],
      doneFollowUpCount: 94,
    }),
    pending: createProvider(TEST_LOGINS.pendingProvider, now - DAY_MS, {
      status: 'PendingVerification',
      displayName: 'نگار توکلی',
      description: 'ده سال است سه‌تار درس می‌دهم؛ از اولین مضراب تا ردیف، برای کودک و بزرگسال.',
      photoKey: createPortraitKey('female', 22),
      categoryIds: ['setar-lessons', 'tar-lessons'],
      baseDistrictId: 'gisha',
    }),
    rejected: createProvider(TEST_LOGINS.rejectedProvider, now - 3 * DAY_MS, {
      status: 'Rejected',
      displayName: 'بهروز فلاح',
      description: 'نقاش ساختمان هستم. پیش از شروع کار روی همهٔ وسایل را می‌پوشانم.',
      photoKey: createPortraitKey('male', 17),
      categoryIds: ['house-painting', 'wallpapering'],
      baseDistrictId: 'abbasabad',
    }),
    suspended: createProvider(TEST_LOGINS.suspendedProvider, twoYearsAgo, {
      status: 'Suspended',
      displayName: 'کامران بیات',
      description: 'لوله‌بازکنی با فنر برقی و تعمیر شیرآلات، در مرکز تهران.',
      photoKey: createPortraitKey('male', 6),
      categoryIds: ['drain-unblocking', 'faucet-repair'],
      baseDistrictId: 'fatemi',
      ratingCounts: [3, 2, 1, 2, 1],
      doneFollowUpCount: 6,
    }),
    electrician: createProvider({userId: 'seed-electrician', phone: '09120000011'}, twoYearsAgo, {
      displayName: 'مهدی کریمی',
      description: 'برق‌کار ساختمان هستم. لوستر سنگین را با رول‌بولت و مهار ایمنی نصب می‌کنم.',
      photoKey: createPortraitKey('male', 4),
      categoryIds: ['light-installation', 'electrical-fault-repair', 'socket-installation'],
      baseDistrictId: 'amirabad',
      prices: [
        {
          skillId: 'light-installation',
          amountToman: 250_000,
          unit: 'item',
          statedAt: now - 45 * DAY_MS,
        },
      ],
      experienceYearCount: 11,
      ratingCounts: [0, 1, 2, 12, 49],
      doneFollowUpCount: 71,
    }),
    carpenter: createProvider({userId: 'seed-carpenter', phone: '09120000012'}, twoYearsAgo, {
      displayName: 'حسین نادری',
      description: 'بیست سال است کابینت می‌سازم و تعمیر می‌کنم. لولا و ریل همیشه همراهم است.',
      photoKey: createPortraitKey('male', 2),
      categoryIds: ['cabinet-repair', 'cabinet-making', 'wardrobe-making'],
      baseDistrictId: 'vanak',
      prices: [
        {
          skillId: 'cabinet-repair',
          amountToman: 400_000,
          unit: 'visit',
          statedAt: now - 30 * DAY_MS,
        },
        {
          skillId: 'cabinet-making',
          amountToman: 9_000_000,
          unit: 'metre',
          statedAt: now - 30 * DAY_MS,
        },
      ],
      experienceYearCount: 20,
      warrantyMonthCount: 12,
      gender: 'male',
      licenses: [
        {
          id: 'seed-license-trade',
          type: 'trade',
          title: 'پروانهٔ کسب اتحادیهٔ درودگران',
          status: 'Approved',
        },
        {
          id: 'seed-license-criminal-record',
          type: 'criminalRecord',
          title: 'گواهی عدم سوءپیشینه',
          status: 'Approved',
        },
      ],
      ratingCounts: [0, 0, 1, 6, 30],
      doneFollowUpCount: 58,
    }),
    cleaner: createProvider({userId: 'seed-cleaner', phone: '09120000013'}, twoYearsAgo, {
      displayName: 'لیلا رحیمی',
      description: 'نظافت هفتگی و خانه‌تکانی انجام می‌دهم و مواد شوینده را خودم می‌آورم.',
      photoKey: createPortraitKey('female', 26),
      categoryIds: ['home-cleaning', 'apartment-cleaning', 'deep-cleaning'],
      baseDistrictId: 'abbasabad',
      prices: [
        {skillId: 'home-cleaning', amountToman: 200_000, unit: 'hour', statedAt: now - 10 * DAY_MS},
      ],
      gender: 'female',
      ratingCounts: [0, 0, 0, 4, 21],
      doneFollowUpCount: 46,
    }),
  };
}
