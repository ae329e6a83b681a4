import type {LegalDocument, LegalSection} from './models';

export const ENGLISH_DELETION_SECTION: LegalSection = {
  title: 'Deleting your data',
  paragraphs: [
    '“Delete my data” in Profile erases your account, follow-ups with their addresses, jobs you added yourself, support messages and notifications, and your specialist page with its photos, documents and reviews. Reviews you wrote stay under “Former user”. Records of calls, reports and staff decisions stay, no longer linked to you. A follow-up’s title and time stay in the other person’s notifications for about 30 days. A finished job that they added to their phone’s calendar stays there, with your name and number.',
    'Two records outlive the account: that your number has reviewed a specialist, and that a specialist has blocked it. They hold a keyed hash, an unreadable code, instead of the number. If you register again, a new review replaces your old one and the block still applies.',
    'If you were a specialist, we also keep your rating, the number of reports about you and any suspension with its reason, under a keyed hash too. Only staff see them, and only if that number registers as a specialist again.',
  ],
};

export const ENGLISH_PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  sections: [
    {
      title: 'What we store',
      paragraphs: [
        'You can browse and call without an account. When you tap Call, we record the specialist, the time and, if you are signed in, your account. If you sign in later, calls made on this phone are added to your account, at least the last one to each specialist. We never hear your calls. To count each caller once a day and each customer’s finished jobs once a week, we keep unreadable codes made from this installation’s random identifier, your network address and your number. They expire by themselves.',
        'To find specialists by name, the app sends our server a simplified spelling of what you search for, without your account or location. We do not store it.',
        'An account holds your number, name and settings, and your saved specialists, follow-ups, reviews, reports and support messages. For a specialist it also holds the page, its photos, licenses and identity documents.',
        'A follow-up holds what you enter: the time, any address, location and agreed amount, and why it was cancelled. Your phone remembers the last address until you sign out. A job that a specialist adds can hold a customer’s name, number and address; no other user sees it, and we send nothing to that number.',
        'To limit abuse, we count requests per number, account and network address. These counters hold only unreadable codes, and expire by themselves.',
      ],
    },
    {
      title: 'Who sees it',
      paragraphs: [
        'Everyone sees your reviews with your name. A specialist sees your name, number and district when you register a follow-up with them, and your address and location only from confirming it until the job is over. While a follow-up is open, each of you sees whether the other has turned notifications off. Calls are direct, so your number shows as on any other call.',
        'A verified specialist’s page and contact number are public. Only the specialist and Havali’s staff see images of identity documents and licenses. Staff also read support messages and reports.',
      ],
    },
    {
      title: 'Location, photos and calendar',
      paragraphs: [
        'Distances are worked out on your phone, and a customer’s location leaves it only when they attach it to a follow-up’s address. Directions pass that address to the specialist’s own navigation app. A specialist’s public location is the centre of their district or, if they choose, their position rounded to about 500 metres.',
        'We receive only the photos you choose, and use your calendar only for follow-ups that you add to it.',
      ],
    },
    {
      title: 'Services we rely on',
      paragraphs: [
        'Accounts and data are kept on Google’s Firebase, and photos on a storage server. An SMS service receives your number to deliver sign-in codes and notifications about follow-ups, verification and support. These texts can name a job’s date and time. Crash reports go to Bugsnag, with phone numbers and codes removed. Havali shows no advertising.',
      ],
    },
    ENGLISH_DELETION_SECTION,
  ],
};
