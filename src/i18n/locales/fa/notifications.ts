export const notificationsMessages = {
  notifications: {
    issues: {
      disabled: {
        message:
          'اعلان‌ها خاموش است. روشنش کنید تا یادآوری و خبرِ قرارها، همین‌جا یا با پیامک، به دستتان برسد.',
        action: 'روشن شود',
      },
      denied: {
        message: 'اجازهٔ اعلان بدهید تا یادآوری و خبرِ قرارها به دستتان برسد.',
        action: 'اجازه می‌دهم',
      },
      blocked: {
        message: 'اعلان‌های حوالی در گوشی شما بسته است و یادآوری‌ها فقط پیامک می‌شوند.',
        action: 'تنظیمات',
      },
      exactAlarms: {
        message:
          'تا اجازهٔ «زنگ‌ها و یادآوری‌ها» را به حوالی ندهید، شاید یادآوری‌ها با پیامک برسند.',
        action: 'تنظیمات',
      },
      batteryOptimization: {
        message: 'تا بهینه‌سازی باتری برای حوالی روشن است، شاید یادآوری‌ها با پیامک برسند.',
        action: 'تنظیمات',
      },
    },
    followUpTitles: {
      followUpRequested: 'درخواست کار تازه',
      followUpConfirmed: 'متخصص قرارتان را تأیید کرد',
      followUpDeclined: 'متخصص درخواستتان را نپذیرفت',
      followUpEdited: 'مشتری جزئیات قرار را تغییر داد',
      followUpMoved: 'مشتری قرار را جابه‌جا کرد',
      followUpProposed: 'متخصص زمان دیگری پیشنهاد داد',
      followUpProposalAccepted: 'مشتری زمان پیشنهادی‌تان را پذیرفت',
      followUpDone: 'مشتری زودتر از قرار، انجام کار را ثبت کرد',
      followUpReminder: 'یادآوری قرار',
      followUpNudge: 'یک درخواست منتظر جواب شماست',
    },
    cancellationTitles: {
      customer: 'مشتری قرار را لغو کرد',
      provider: 'متخصص قرارتان را لغو کرد',
      system: 'پشتیبانی حوالی قرارتان را لغو کرد',
    },
    seriesEndTitles: {
      customer: 'مشتری قرار تکرارشونده را لغو کرد',
      provider: 'متخصص قرار تکرارشونده را لغو کرد',
      system: 'پشتیبانی حوالی قرار تکرارشونده را لغو کرد',
    },
    seriesEndTime: 'از {{time}} به بعد',
    movedTime: 'زمان تازه: {{time}}\nزمان قبلی: {{previousTime}}',
    calendarHint: 'تغییرها شاید تا حوالی را باز نکنید اینجا دیده نشود. آخرین وضعیت قرار:',
    check: {
      running: {title: 'در حال بررسی قرارها', text: 'چند لحظه بیشتر طول نمی‌کشد.'},
      failed: {
        title: 'نتوانستیم قرارهایتان را بررسی کنیم',
        text: 'اتصال برقرار نشد. برای دیدن اطلاعات ذخیره‌شده بزنید؛ شاید تغییر کرده باشد.',
      },
    },
    account: {
      supportReplied: {title: 'پیام از پشتیبانی', text: 'برای خواندن پیام بزنید.'},
      reviewReceived: {title: 'نظر تازه‌ای دارید', text: 'در پیشخوان بخوانید و جواب بدهید.'},
      reviewEdited: {
        title: 'یکی از مشتری‌ها نظرش را ویرایش کرد',
        text: 'در پیشخوان دوباره بخوانید و جواب بدهید.',
      },
      identityApproved: {
        title: 'هویت شما تأیید شد',
        text: 'از حالا مشتری‌ها می‌توانند پیدایتان کنند و تماس بگیرند.',
      },
      identityRejected: {
        title: 'مدرک شناسایی‌تان تأیید نشد',
        text: 'دلیلش را ببینید و مدرک تازه بفرستید.',
      },
      licenseApproved: {
        title: 'مجوزتان تأیید شد',
        text: 'حالا با نشان تأیید در صفحه‌تان دیده می‌شود.',
      },
      licenseRejected: {title: 'مجوزتان تأیید نشد', text: 'دلیلش را در پیشخوان ببینید.'},
      profileChangeApproved: {
        title: 'تغییرات صفحه‌تان تأیید شد',
        text: 'اطلاعات تازه در صفحه‌تان ثبت شد.',
      },
      profileChangeRejected: {
        title: 'تغییرات صفحه‌تان تأیید نشد',
        text: 'اطلاعات قبلی در صفحه‌تان می‌ماند.',
      },
      providerSuspended: {title: 'صفحهٔ شما تعلیق شد', text: 'دلیلش را در پیشخوان ببینید.'},
      providerReinstated: {
        title: 'صفحهٔ شما دوباره فعال شد',
        text: 'مشتری‌ها می‌توانند پیدایتان کنند و تماس بگیرند.',
      },
    },
  },
};
