export const homeMessages = {
  home: {
    headline: 'What needs doing?',
    changeCity: '{{city}}, change city',
    popularServices: 'Popular services',
    moreServices: 'More services',
    allCategories: 'All categories',
    wholeGroup: 'Everyone in {{group}}',
    serviceCount_one: '{{count, number}} service',
    serviceCount_other: '{{count, number}} services',
    urgent: {
      title: 'Need help now?',
      subtitle: 'See who is open',
      action: 'Urgent: {{service}}',
      services: {plumbing: 'Pipes', electrical: 'Power', locksmith: 'Locks', heating: 'Heating'},
    },
    invitation: {
      title: 'Are you a specialist?',
      message: 'Get listed for free, with no commission',
    },
    seasonal: {
      title: 'This season: {{service}}',
      skills: {
        planting: {service: 'garden planting', reason: 'Spring is the best time to plant'},
        'evaporative-cooler-service': {
          service: 'cooler service',
          reason: 'Before the first hot days',
        },
        'split-ac-service': {
          service: 'split AC service',
          reason: 'Clean filters use less electricity',
        },
        'home-fumigation': {service: 'pest control', reason: 'Insects multiply in the heat'},
        'evaporative-cooler-repair': {
          service: 'cooler repair',
          reason: 'For the hottest weeks of the year',
        },
        'isogam-roofing': {service: 'roof waterproofing', reason: 'Before the autumn rain'},
        'combi-boiler-service': {
          service: 'boiler service',
          reason: 'Before you turn on the radiators',
        },
        'gas-heater-installation': {
          service: 'heater installation',
          reason: 'Fitted safely, with a sound flue',
        },
        'draft-sealing': {service: 'draught sealing', reason: 'Keep the warmth indoors'},
        'chimney-service': {service: 'flue check', reason: 'For the coldest nights of the year'},
        'carpet-cleaning': {service: 'carpet cleaning', reason: 'Before the Nowruz rush'},
        'deep-cleaning': {service: 'spring cleaning', reason: 'A clean home for Nowruz'},
      },
    },
  },
  myProviders: {
    title: 'My specialists',
    offline: 'Offline. You can still call, but these details may have changed.',
    refreshFailed: 'Could not refresh. These details may have changed.',
    findReplacement: 'Find someone else for this',
    notDownloaded: 'Not downloaded to this phone yet',
    removeProvider: 'Remove {{name}} from this list',
    saved: {
      title: 'Saved',
      emptyTitle: 'Nobody saved yet',
      emptyMessage: 'Tap the heart on a specialist’s page to keep their number, even offline.',
      removeTitle: 'Remove from saved?',
      removeMessage: 'You can save {{name}} again from their page.',
    },
    recent: {
      title: 'Recently called',
      emptyTitle: 'No calls yet',
      emptyMessage: 'The specialists you call will be here when you need them again.',
      removeTitle: 'Remove from recent calls?',
      removeMessage: 'Call again, and {{name}} returns to this list. Your follow-ups stay.',
    },
  },
};
