export const sessionMessages = {
  changePhone: {
    title: 'Change number',
    phoneTitle: 'What is your new number?',
    phoneMessage: 'Your current number is {{phone}}. We will text a code to the new one.',
    phoneLabel: 'New mobile number',
    unchanged: 'This is already your number',
    consequencesTitle: 'What happens next',
    consequences: {
      account: 'Your account moves with everything in it, reviews included.',
      sessions:
        'Your other phones are signed out, and the old number no longer opens this account.',
      followUps: 'Specialists see the new number on your open follow-ups.',
    },
    doneTitle: 'Your number has changed',
    doneMessage: 'From now on, sign in with {{phone}}.',
    contactTitle: 'Your page still shows the old number',
    contactMessage: 'Change your contact number too, so that customers can reach you.',
  },
  signedOut: {
    signInAgain: 'Sign in again',
    accountDeleted: {
      title: 'This account was deleted',
      message:
        'Its data is erased, so this phone is signed out too. You can still find and call specialists, or register again.',
    },
    phoneChanged: {
      title: 'This account has a new number',
      message:
        'Its number was changed, so this phone is signed out. Sign in with the new number. If you did not ask for this, register with your own number and message support.',
    },
    credentialRejected: {
      title: 'You have been signed out',
      message: 'This usually means that the account was deleted. If it was not, sign in again.',
    },
  },
  deletedFollowUp: {
    titles: {
      customer: 'The specialist deleted their account',
      provider: 'The customer deleted their account',
    },
    cancelled:
      'The job “{{title, isolate}}” on {{time}} is cancelled, and its details were removed.',
    removed: 'The details of “{{title, isolate}}” on {{time}} were removed.',
  },
};
