export const cityRequestMessages = {
  cityRequest: {
    title: 'Request my city',
    message: 'We add the most requested cities first. Your request goes to support.',
    nameLabel: 'Your city',
    namePlaceholder: 'For example, Isfahan',
    alreadyServed: 'Havali is already in {{city}}.',
    select: 'Choose {{city}}',
    submit: 'Send request',
    supportText: 'Hello, please bring Havali to my city: {{city}}',
  },
};
