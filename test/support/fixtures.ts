import {randomInt, randomUUID} from 'node:crypto';
import {NEW_USER_FIELDS, type ProviderProfile, type Review, type User} from '@havali/domain';

const CREATED_AT = Date.parse('2026-12-01T08:30Z');

export function createUniquePhone() {
  return `0990${randomInt(1_000_000, 10_000_000)}`;
}

export function createUserFixture(overrides: Partial<User> = {}): User {
  return {
    ...NEW_USER_FIELDS,
    id: randomUUID(),
    phone: createUniquePhone(),
    displayName: 'Maryam Sadeghi',
    cityId: 'tehran',
    language: 'en',
    providerId: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createProviderFixture(overrides: Partial<ProviderProfile> = {}): ProviderProfile {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    cityId: 'tehran',
    categoryIds: ['faucet-installation'],
    groupIds: ['plumbing'],
    baseDistrictId: 'vanak',
    districts: ['all'],
    displayName: 'Reza Ahmadi',
    description: 'I have installed faucets for 18 years. You hear the price before I start.',
    photoKey: 'profile/fixture',
    contactPhone: '09123456789',
    lat: 35.765,
    lng: 51.4,
    status: 'Verified',
    statusReason: null,
    licenses: [],
    workingHours: null,
    isAway: false,
    ratingAvg: 0,
    reviewCount: 0,
    ratingCounts: [0, 0, 0, 0, 0],
    doneFollowUpCount: 0,
    portfolioCount: 0,
    previewImageKeys: [],
    prices: [],
    experienceYearCount: null,
    warrantyMonthCount: null,
    gender: null,
    acceptsNightCalls: false,
    version: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createReviewFixture(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    providerId: randomUUID(),
    authorId: randomUUID(),
    authorName: 'Sara Moradi',
    rating: 5,
    text: 'Arrived on time and left everything tidy.',
    reply: null,
    hidden: false,
    isEdited: false,
    hasDoneFollowUp: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
