export const sessionMessages = {
  signedOut: {
    accountDeleted: {
      title: 'This account was deleted',
      message:
        'Its data is erased, so this phone is signed out too. You can still find and call specialists, or register again.',
    },
    phoneChanged: {
      title: 'This account has a new number',
      message:
        'Its number was changed, so this phone is signed out. Sign in with the new number. If you did not ask for this, message support.',
    },
    credentialRejected: {
      title: 'You have been signed out',
      message:
        'This usually means that the account was deleted on another phone. If it was not, sign in again.',
    },
  },
  deletedFollowUp: {
    titles: {
      customer: 'The specialist deleted their account',
      provider: 'The customer deleted their account',
    },
    cancelled: '“{{title}}” on {{time}} is cancelled, and its details were removed.',
    removed: 'The details of “{{title}}” on {{time}} were removed.',
  },
};
