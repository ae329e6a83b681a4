export const notificationsMessages = {
  notifications: {
    issues: {
      disabled: {
        message:
          'Notifications are off. Turn them on to get reminders and job updates, here or by text.',
        action: 'Turn on',
      },
      denied: {message: 'Allow notifications to get job reminders and updates.', action: 'Allow'},
      blocked: {
        message:
          'Your phone blocks Havali’s notifications, so reminders come only by text message.',
        action: 'Open settings',
      },
      exactAlarms: {
        message:
          'Reminders may come by text message until you allow “Alarms & reminders” for Havali.',
        action: 'Open settings',
      },
      batteryOptimization: {
        message: 'With battery saving on for Havali, reminders may come by text message.',
        action: 'Open settings',
      },
    },
    followUpTitles: {
      followUpRequested: 'New job request',
      followUpConfirmed: 'The specialist confirmed your job',
      followUpDeclined: 'The specialist declined your request',
      followUpEdited: 'The customer changed a job’s details',
      followUpMoved: 'The customer moved a job',
      followUpProposed: 'The specialist proposes another time',
      followUpProposalAccepted: 'The customer accepted your time',
      followUpDone: 'The customer marked a job done early',
      followUpReminder: 'Job reminder',
      followUpNudge: 'A request is waiting for your answer',
    },
    cancellationTitles: {
      customer: 'The customer cancelled a job',
      provider: 'The specialist cancelled your job',
      system: 'Havali support cancelled your job',
    },
    seriesEndTitles: {
      customer: 'The customer ended a repeating job',
      provider: 'The specialist ended a repeating job',
      system: 'Havali support ended a repeating job',
    },
    seriesEndTime: 'Cancelled from: {{time}}',
    movedTime: 'Now: {{time}}\nWas: {{previousTime}}',
    calendarHint: 'Changes may show here only after you open Havali. Current details:',
    check: {
      running: {title: 'Checking your jobs', text: 'This takes a moment.'},
      failed: {
        title: 'We could not check your jobs',
        text: 'Havali could not connect. Tap to see the saved details, which may have changed.',
      },
    },
    account: {
      supportReplied: {title: 'Message from support', text: 'Tap to read the message.'},
      reviewReceived: {
        title: 'You have a new review',
        text: 'Read it and reply from your dashboard.',
      },
      reviewEdited: {
        title: 'A customer edited their review',
        text: 'Read it again and reply from your dashboard.',
      },
      identityApproved: {
        title: 'Your identity is verified',
        text: 'Customers can now find and call you.',
      },
      identityRejected: {
        title: 'Your identity document was not accepted',
        text: 'See why, and send a new one.',
      },
      licenseApproved: {
        title: 'Your license is confirmed',
        text: 'Your page now shows it as confirmed.',
      },
      licenseRejected: {title: 'Your license was not accepted', text: 'See why on your dashboard.'},
      profileChangeApproved: {
        title: 'Your profile change is approved',
        text: 'Your page now has your new details.',
      },
      profileChangeRejected: {
        title: 'Your profile change was not accepted',
        text: 'Your page keeps its previous details.',
      },
      providerSuspended: {title: 'Your page is suspended', text: 'See why on your dashboard.'},
      providerReinstated: {
        title: 'Your page is live again',
        text: 'Customers can find and call you.',
      },
    },
  },
};
