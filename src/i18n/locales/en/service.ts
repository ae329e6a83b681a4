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
    recipient: 'For {{phone}}',
    deliveryUnconfirmed: 'The text may be late. If it does not arrive, request a new code.',
    registrationPaused:
      'Sign-ups are paused for now. If this number has no account, no code will come; try tomorrow morning.',
  },
};
