export const supportMessages = {
  support: {
    title: 'Support',
    emptyTitle: 'How can we help?',
    emptyMessage: 'Send us a question, a problem or a suggestion. We will answer right here.',
    messageLabel: 'Your message',
    send: 'Send',
    newReply: 'New reply',
    unreadReply: 'You have a new message from support.',
    readReply: 'Read it',
    statuses: {
      queued: 'Queued · waiting to send',
      failed: 'Not sent',
      sent: 'Sent · {{time}}',
      reply: 'Support · {{time}}',
    },
    offline: 'Offline. Messages are sent when the app reconnects.',
    offlineGuest: 'Offline. Connect and sign in to send a message.',
    refreshFailed: 'Could not check for new replies.',
    help: 'Help topics',
    topics: {
      cost: {
        question: 'What does Havali cost?',
        answer:
          'Nothing. You call the specialist directly, agree on the price and pay them yourself. Havali takes no commission and never asks for money.',
      },
      verification: {
        question: 'What does the verified badge mean?',
        answer:
          'We have seen the specialist’s identity document. For the quality of their work, read the reviews and look at the portfolio.',
      },
      followUps: {
        question: 'What is a follow-up?',
        answer:
          'After you agree on a time by phone, register it on the specialist’s page. Once they confirm, we remind you both.',
      },
      reminders: {
        question: 'Why didn’t I get a reminder?',
        answer:
          'Only follow-ups confirmed at least an hour ahead have reminders. Notifications must be on in Profile. If the app cannot show a reminder, it comes by text message, so check your messages too.',
      },
      complaints: {
        question: 'What if I am unhappy with a job?',
        answer:
          'Talk to the specialist first. You can also write a review, report them from their page, or tell us here what happened.',
      },
      registration: {
        question: 'How do I register as a specialist?',
        answer:
          'In Profile, tap “Become a specialist”. Your page is listed once we have checked your identity document, and it never expires.',
      },
    },
  },
};
