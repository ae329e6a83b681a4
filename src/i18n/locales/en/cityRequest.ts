export const cityRequestMessages = {
  cityRequest: {
    title: 'Request my city',
    message: 'Your request goes to support, and helps us choose the next city.',
    nameLabel: 'Your city',
    namePlaceholder: 'e.g. Isfahan',
    alreadyServed: 'Havali is already in {{city}}.',
    select: 'Choose {{city}}',
    submit: 'Send request',
    supportText: 'Hello, please bring Havali to my city: {{city}}',
  },
};
