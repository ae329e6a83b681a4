const PRIVACY_SECTIONS = [
  {
    title: 'What we store',
    paragraphs: [
      'You can browse and call without an account. When you tap Call, we record the specialist, the time and, if you are signed in, your account. A random identifier of this installation lets us count each caller once. We never hear your calls.',
      'To find specialists by name, the app sends our server a simplified spelling of what you search for, without your account or location. We do not store it.',
      'An account holds your number, name and settings, and your saved specialists, follow-ups, reviews, reports and support messages. For a specialist it also holds the page, its photos, licenses and identity documents.',
      'To limit abuse, we count requests per number, account and network address. These counters hold only unreadable codes, and expire by themselves.',
    ],
  },
  {
    title: 'Who sees it',
    paragraphs: [
      'Everyone sees your reviews with your name. A specialist sees your name and number when you register a follow-up with them. Calls are direct, so your number shows as on any other call.',
      'A verified specialist’s page and contact number are public. Only the specialist and Havali’s staff see images of identity documents and licenses. Staff also read support messages and reports.',
    ],
  },
  {
    title: 'Location, photos and calendar',
    paragraphs: [
      'Distances are worked out on your phone, and a customer’s location never leaves it. A specialist’s public location is the centre of their district or, if they choose, their position rounded to about 500 metres.',
      'We receive only the photos you choose, and use your calendar only for follow-ups that you add to it.',
    ],
  },
  {
    title: 'Services we rely on',
    paragraphs: [
      'Accounts and data are kept on Google’s Firebase, and photos on a storage server. An SMS service receives your number to deliver sign-in codes and notifications about follow-ups, verification and support. Crash reports go to Bugsnag, with phone numbers and codes removed. Havali shows no advertising.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      '“Delete my data” in Profile erases your account, follow-ups, support messages and notifications, and your specialist page with its photos, documents and reviews. Reviews you wrote stay under “Former user”. Records of calls, reports and staff decisions stay, no longer linked to you.',
      'Two records outlive the account: that your number has reviewed a specialist, and that a specialist has blocked it. They hold a keyed hash, an unreadable code, instead of the number. If you register again, a new review replaces your old one and the block still applies.',
    ],
  },
];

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
      'The verified badge means that we have seen the specialist’s identity document. A license is checked only if it is marked Confirmed. We do not check quality of work, prices or criminal records.',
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
      'Review only your own experience of a specialist you have contacted. You have one review per specialist, and can edit it. Insults, advertising and other people’s private details are not allowed. We look into reports and may hide a review.',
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
    privacy: {title: 'Privacy', sections: PRIVACY_SECTIONS},
    terms: {title: 'Terms', sections: TERMS_SECTIONS},
  },
};
