import {legalMessages} from './legal';
import {sessionMessages} from './session';

export const accountMessages = {
  ...legalMessages,
  ...sessionMessages,
  signIn: {
    steps: {phone: 'Number', code: 'Code', name: 'Name'},
    phoneTitle: 'Sign in or register',
    phoneMessage: 'We will text you a sign-in code.',
    reasons: {
      FollowUpForm:
        'Confirm your number, so that the specialist can call you and we can remind you.',
      WriteReview: 'Confirm your number to write a review. It is not shown with the review.',
      Report: 'Confirm your number to send a report. The specialist is not told who sent it.',
      ProviderWizard: 'Confirm your number to create your free specialist page.',
    },
    phoneLabel: 'Mobile number',
    phonePlaceholder: '09XXXXXXXXX',
    sendCode: 'Send code',
    consent: 'By continuing you accept Havali’s terms.',
    codeTitle: 'Enter the code',
    codeMessage: 'Sent to {{phone}}',
    codeLabel: 'Verification code',
    editPhone: 'Edit number',
    resend: 'Send a new code',
    resendCountdown_one: 'Resend in {{count, number}} second',
    resendCountdown_other: 'Resend in {{count, number}} seconds',
    loadingTitle: 'Number confirmed',
    loadingMessage: 'Opening your account…',
    loadingOffline: 'Offline. Your account will open when you reconnect.',
    nameTitle: 'What is your name?',
    nameMessage: 'It appears on your follow-ups and reviews.',
  },
  nameForm: {
    label: 'Your name',
    usesTitle: 'Where your name appears',
    uses: {
      followUps: 'On your follow-ups, for the specialist',
      reviews: 'On your reviews, for everyone',
      providerPage: 'Not on your specialist page; edit that name from the dashboard',
    },
    offline: 'Offline. Connect to the internet to save your name.',
    saved: 'Name saved',
  },
  profile: {
    guestTitle: 'Welcome to Havali',
    guestMessage: 'Sign in to get job reminders, write reviews and message support.',
    addName: 'Add your name',
    editName: 'Edit name',
    providerTitle: 'Have a skill?',
    providerMessage: 'Find customers for free, with no commission.',
    becomeProvider: 'Become a specialist',
    providerMode: 'Specialist mode',
    providerModeOn: 'Turn off to find a specialist',
    providerModeOff: 'Turn on for your dashboard and jobs',
    city: 'City',
    language: 'Language',
    appearance: 'Appearance',
    appearances: {system: 'System', light: 'Light', dark: 'Dark'},
    notifications: 'Notifications',
    notificationsOff: 'No reminders or updates, not even by text',
    notificationsOffQueued: 'Not saved to your account yet, so texts may still arrive',
    notificationsOnQueued: 'Not saved to your account yet, so reminders may not arrive',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Havali?',
    message:
      'Your drafts and the open jobs in your calendar, past or upcoming, are removed from this phone. Your account stays as it is.',
    messageWithoutCalendarAccess:
      'Your drafts are removed from this phone, and your account stays as it is. Calendar access is off, so the jobs you added stay in your calendar.',
    unsentMessages_one:
      '{{count, number}} support message is not confirmed as sent and may be lost.',
    unsentMessages_other:
      '{{count, number}} support messages are not confirmed as sent and may be lost.',
    unsentCalls_one:
      '{{count, number}} call is not confirmed as recorded and may not count towards writing a review.',
    unsentCalls_other:
      '{{count, number}} calls are not confirmed as recorded and may not count towards writing a review.',
    unsentPhotos_one: '{{count, number}} photo is not confirmed as uploaded and may not be added.',
    unsentPhotos_other:
      '{{count, number}} photos are not confirmed as uploaded and may not be added.',
    unsentChanges:
      'A change to your settings or saved specialists may not have reached your account.',
    confirm: 'Yes, sign out',
  },
  deleteAccount: {
    title: 'Delete my data',
    newAccountHint: 'You can register again with the same number, as a new user.',
    erasedTitle: 'What is deleted for good',
    erased: {
      account: 'Your name, number and saved specialists',
      followUps: 'Your follow-ups; open ones are cancelled and the other person is told',
      messages: 'Your support messages and notifications',
      providerPage: 'Your specialist page, its portfolio and the reviews it received',
      agendaEntries: 'Jobs you added yourself, with their customers’ details',
      documents: 'Your identity documents and licenses',
    },
    retainedTitle: 'What stays',
    retained: {
      reviews: 'Reviews you wrote, under the name “Former user”',
      records: 'Records of calls and reports, no longer linked to you',
      phoneHash:
        'An unreadable code made from your number, so that registering again neither adds a second review nor lifts a specialist’s block',
      providerHistory:
        'Your rating, number of reports and any suspension, which only staff see if you register as a specialist again',
      calendar: 'Jobs in your phone’s calendar that are already marked Done or Missed',
      calendarWithoutAccess:
        'All jobs that you added to your phone’s calendar, because calendar access is off',
    },
    offline: 'Offline. Connect to the internet to delete your data.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Your data is erased right away, and support cannot bring it back.',
    confirm: 'Yes, delete it',
    deleted: 'Your account has been deleted',
  },
};
