export const dashboardMessages = {
  dashboard: {
    greeting: 'Hello, {{name}}',
    statusLine: {
      Verified: 'Your page is live in {{city}}',
      inactiveCity: 'Havali is not available in {{city}} for now',
      PendingVerification: 'Under review',
      Rejected: 'Not approved',
      Suspended: 'Suspended',
    },
    statusCard: {
      PendingVerification: {
        title: 'We are checking your document',
        message:
          'Customers can find you once it is approved. The result will appear here; meanwhile, get your page ready.',
      },
      Rejected: {
        title: 'Your document was not approved',
        message: 'Send a new photo of your identity document and we will check it again.',
      },
      Suspended: {
        title: 'Your page is suspended',
        message:
          'Customers cannot find you for now, and their open follow-ups with you are cancelled.',
      },
    },
    nextVisit: 'Next job',
    awaitingAnswer: 'Waiting for your answer',
    rejectedLicense: {message: 'Your license “{{title}}” was not approved.', action: 'See why'},
    statusReason: 'Reason',
    profileChange: {
      Pending: 'Your new name, photo or number is under review.',
      Rejected: 'Your new name, photo or number was not approved.',
      details: 'Details',
    },
    statistics: {
      calls_one: 'call in {{dayCount, number}} days',
      calls_other: 'calls in {{dayCount, number}} days',
      rating_one: 'from {{count, number}} review',
      rating_other: 'from {{count, number}} reviews',
    },
    chart: {
      title: 'Calls in the last {{dayCount, number}} days',
      weekdayAbbreviations: ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
      barLabel_one: '{{day}}: {{count, number}} call',
      barLabel_other: '{{day}}: {{count, number}} calls',
      countingRule: 'Each caller counts once a day.',
      empty: 'No calls in these days. Sharing your page helps customers find you.',
    },
    availability: {
      title: 'Your availability',
      noHours: 'No working hours',
    },
    checklist: {
      title: 'Complete your page',
      profile: 'Add a photo and a description',
      position: 'Set where you work',
      workingHours: 'Set your working hours',
      portfolio: 'Add photos of your work',
      license: 'Add a license or certificate',
      doneStep: '{{title}}, done',
    },
    menu: {
      title: 'Your page',
      profileFields: 'Skills, areas, photo',
      noPhotos: 'No photos yet',
      noLicenses: 'None on your page',
      confirmedLicenseCount: '{{value, number}} of {{total, number}} confirmed',
      rejectedLicenseCount: '{{value, number}} not approved',
      openDayCount_one: '{{count, number}} day a week',
      openDayCount_other: '{{count, number}} days a week',
      noHours: 'Not set',
      viewPage: 'View my page',
    },
    share: {
      title: 'Spread the word',
      message:
        'Send your page to past customers, so that they can call you again and recommend you.',
      action: 'Share my page',
    },
  },
  workingHours: {
    away: 'I am away',
    awayHint: 'Turn on to show as away. It does not hide you.',
    quickFill: 'Fill the week in one tap',
    presets: {
      workWeek: 'Sat to Thu, 8 to 18',
      everyDay: 'Every day, 8 to 22',
      roundTheClock: 'Round the clock',
    },
    week: 'Your week',
    weekInTehranTime: 'Your week, in Tehran time',
    noOpenDay: 'With no open day, your page shows no working hours.',
    dayModes: {timeRange: 'Set hours', allDay: '24 hours', closed: 'Closed'},
    opensAt: 'Opens',
    closesAt: 'Closes',
    closesNextDay: 'Closes next day',
    copyToAllDays: 'Use for all days',
    done: 'Done',
    saved: 'Your working hours are saved',
    offline: 'Connect to the internet to save your hours.',
  },
};
