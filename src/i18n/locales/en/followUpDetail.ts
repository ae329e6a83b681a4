export const followUpDetailMessages = {
  followUpDetail: {
    title: 'Job details',
    moreActions: 'More actions',
    progress: 'Progress: {{state}}',
    steps: {registered: 'Registered', unconfirmed: 'Not confirmed', completion: 'Visit'},
    outcomes: {
      Declined: 'Request was declined',
      Cancelled: 'Job was cancelled',
      NotAnswered: 'No answer in time',
    },
    proposedTime: 'The specialist proposes',
    replacedTime: 'Instead of {{time}}',
    address: 'Address',
    addressWithPosition: {
      customer: 'Address, with your location for directions',
      provider: 'Directions lead to where the customer’s phone was. If in doubt, call.',
    },
    addressUnavailable: 'The full address has not reached this phone yet',
    positionOnly: 'Location attached',
    addressWithheld: {
      customer: 'The specialist sees the full address after confirming',
      provider: 'You see the full address after confirming',
    },
    amount: {
      customer: 'Agreed amount, paid directly to the specialist',
      provider: 'Agreed amount, as the customer noted it',
    },
    cancelledBy: {
      self: 'You cancelled this job.',
      customer: 'The customer cancelled this job.',
      provider: 'The specialist cancelled this job.',
      system: 'Havali support cancelled this job, because the specialist’s page was taken down.',
    },
    reason: 'Reason: {{reason}}.',
    seriesEnded: 'No more visits follow.',
    visitSkipped: 'Only this visit was skipped.',
    proposalExpired: {
      customer:
        'The time that the specialist proposed has passed. Call them, or choose a new time.',
      provider: 'The customer did not answer your proposal in time.',
    },
    timeChangeNotAnswered: {
      customer: 'The specialist never confirmed the new time.',
      provider: 'The customer moved this job, and you never confirmed the new time.',
    },
    editAnnounced: 'We will tell the specialist. The time stays confirmed.',
    editUnannounced: 'The time stays confirmed.',
    proposalDeadline: 'Without an answer by {{time}}, the job counts as missed.',
    reminder: 'Reminder for you both',
    reminderIfConfirmed: 'Reminder, if confirmed by then',
    noReminder: 'No reminder',
    noReminderReason: 'The time for it has passed',
    note: 'Note',
    offline: 'Offline. These details may have changed.',
    missingTitle: 'This follow-up is not available',
    missingMessage: 'It was deleted, or it belongs to another account.',
    explanations: {
      Proposed: {
        customer: 'Nothing changes until you accept.',
        provider: 'You proposed {{time}}. Nothing changes until the customer accepts.',
      },
      Pending: {
        customer: 'Waiting for the specialist to confirm. We will let you know.',
        provider: 'Confirm this time, and we will remind you both.',
      },
      PendingWithoutNotifications: {
        customer: 'Waiting for the specialist to confirm.',
        provider: 'The customer is waiting for your answer.',
      },
      TimeChanged: {
        customer: 'The specialist has not confirmed the new time yet.',
        provider: 'The customer moved this job. Check the new time.',
      },
      AwaitingDone: {
        customer: 'Mark it done within 24 hours of the agreed time, or it counts as missed.',
        provider: 'The customer can mark it done within 24 hours of the agreed time.',
      },
      Done: {customer: 'You marked this job done.', provider: 'The customer marked this job done.'},
      Missed: {
        customer: 'You did not mark it done within 24 hours of the agreed time.',
        provider: 'The customer did not mark it done within 24 hours of the agreed time.',
      },
      NotAnswered: {
        customer: 'The specialist did not answer in time. Call them, or choose a new time.',
        provider: 'The time passed before you answered.',
      },
      Declined: {
        customer: 'The specialist declined this request.',
        provider: 'You declined this request.',
      },
      Cancelled: {
        customer: 'This job was cancelled. The specialist will not come.',
        provider: 'This job was cancelled. The customer is not expecting you.',
      },
    },
  },
};
