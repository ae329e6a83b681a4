export const serviceMessages = {
  appUpdate: {
    title: 'Time to update Havali',
    message:
      'This version is no longer supported. Your account, jobs and saved specialists will be here after you update.',
    action: 'Update',
    openFailed: 'The page did not open. Update Havali in the store where you got it.',
    contactsTitle: 'You can still call',
  },
  codeWarnings: {
    deliveryUnconfirmed: 'The text may be late. If it does not arrive, request a new code.',
    registrationPaused:
      'Sign-ups are paused for today, so only numbers that already have an account get a code. If you are new, try tomorrow. You can still find and call specialists.',
  },
};
