import {PRIVACY_POLICY} from '@havali/domain';

const TERMS_SECTIONS = [
  {
    title: 'What Havali is',
    paragraphs: [
      'Havali is a directory that connects you directly with independent specialists. It is free for both sides, takes no commission and handles no payments. The work, its price and any guarantee are agreed between customer and specialist.',
    ],
  },
  {
    title: 'What we verify',
    paragraphs: [
      'The verified badge means that we have seen the specialist’s identity document. A license is checked only if it is marked Confirmed. We do not check quality of work. Prices, experience and warranties are the specialist’s own word. A police clearance badge means that we have seen a certificate, not that we ran a check.',
    ],
  },
  {
    title: 'Follow-ups',
    paragraphs: [
      'A follow-up records the time you agreed on and reminds you both. It is not a contract, and either of you can cancel it. Phone settings or the network can delay or stop a reminder.',
    ],
  },
  {
    title: 'Reviews',
    paragraphs: [
      'Review only your own experience of a specialist you have contacted. You have one review per specialist, and can edit it. Insults, advertising and other people’s private details are not allowed. We look into reports and may hide a review, or remove a text or photo.',
    ],
  },
  {
    title: 'If you are a specialist',
    paragraphs: [
      'Use your own identity, licenses and photos of your own work. Your listing never expires, but we may suspend a page that misleads or harms customers. You will see the reason, and can answer through support.',
    ],
  },
];

export const legalMessages = {
  legal: {
    title: 'Privacy and terms',
    privacy: PRIVACY_POLICY.en,
    terms: {title: 'Terms', sections: TERMS_SECTIONS},
    summaries: {
      privacy: {
        title: 'We never hear your calls',
        message:
          'You can browse and call without an account. We record which specialist you call, and when.',
      },
      terms: {
        title: 'You deal with each other directly',
        message:
          'Customer and specialist agree on the work and its price. Havali takes no commission.',
      },
    },
  },
};
