// Every field of every store in the "state" database of format 1. Never edit a sample.

const LISTING_ENTRY = {
  id: 'provider-1',
  cityId: 'tehran',
  displayName: 'رضا احمدی',
  photoKey: 'profile/photo-1',
  contactPhone: '09123456789',
  categoryIds: ['faucet-installation'],
  baseDistrictId: 'vanak',
  districts: ['zone-3', 'tajrish'],
  lat: 35.755,
  lng: 51.41,
  ratingAvg: 4.5,
  reviewCount: 2,
  workingHours: [{opensAt: 480, closesAt: 1080}, null, null, null, null, null, null],
  isAway: false,
  isLicensed: true,
};

/** By storage key. Every field differs from its initial value. */
export const FORMAT_1_STATES = {
  catalog: {
    categories: [
      {
        id: 'pool-pump-repair',
        name: {fa: 'تعمیر پمپ استخر', en: 'Pool pump repair'},
        synonyms: ['pool'],
        parentId: 'plumbing',
        iconKey: 'pool',
        updatedAt: 1799483400000,
      },
    ],
    cities: [
      {
        id: 'qom',
        name: {fa: 'قم', en: 'Qom'},
        active: true,
        districts: [
          {id: 'salariyeh', name: {fa: 'سالاریه', en: 'Salariyeh'}, zoneNumber: null, center: null},
        ],
        updatedAt: 1799483400000,
      },
    ],
  },
  settings: {cityId: 'qom', language: 'en', appearance: 'dark', installationId: 'phone-1'},
  contacts: {
    outbox: [
      {id: 'call-2', providerId: 'provider-1', installationId: 'phone-1', at: 1799483400000},
    ],
    unclaimedEventIds: ['call-1'],
    recentProviders: [LISTING_ENTRY],
  },
  followUps: {
    calendarLinks: {'job-1': {eventId: '42', revision: 2}},
    scheduledAlarmIds: ['reminder-job-1-1799559000000'],
    shownNotificationIds: ['notification-1'],
    reportedAlarms: [{followUpId: 'job-1', revision: 2}],
  },
  providerDraft: {
    step: 'about',
    values: {
      categoryIds: ['faucet-installation'],
      cityId: 'tehran',
      baseDistrictId: 'vanak',
      districts: ['all'],
      position: {lat: 35.755, lng: 51.41},
      displayName: 'مریم صادقی',
      description: 'Half a sent',
      photoKey: '',
      contactPhone: '۰۹۳۵۱۱۱۲۲۳۳',
      identityFileKey: '',
    },
  },
  saved: {
    changes: [
      {providerId: 'provider-1', isSaved: true},
      {providerId: 'provider-2', isSaved: false},
    ],
    entries: [LISTING_ENTRY],
  },
  searchHistory: {queries: ['لوله‌کشی', 'water heter']},
  session: {
    userId: 'customer-1',
    user: {
      id: 'customer-1',
      phone: '09351112233',
      providerId: null,
      createdAt: 1799483400000,
      displayName: 'مریم صادقی',
      cityId: 'qom',
      language: 'en',
      isProviderMode: false,
      areNotificationsEnabled: true,
      pushToken: null,
      savedProviderIds: ['provider-2'],
      unreadSupportCount: 1,
    },
    isProviderMode: true,
    areNotificationsEnabled: false,
  },
  support: {
    draftText: 'سلام',
    outbox: [{id: 'message-2', text: 'Second'}],
    acknowledgedMessages: [
      {
        id: 'message-1',
        userId: 'customer-1',
        fromSupport: false,
        text: 'First',
        sentAt: 1799483400000,
      },
    ],
  },
};
