import {
  formatDate,
  formatTime,
  type AccountNotificationKind,
  type EpochMs,
  type FollowUpActor,
  type FollowUpNotificationContent,
  type Language,
  type NotificationContent,
} from '@havali/domain';
import type {SmsMessage} from '../core/dependencies';

type Translations = Record<Language, string>;

// Each Persian text must fit one 70-character UCS-2 segment, because the gateway bills per segment.
export const SMS_TEMPLATES = {
  followUpRequested: {
    fa: 'حوالی: درخواست کار برای {date} ساعت {time}. در برنامه پاسخ دهید.',
    en: 'Havali: New job request for {date} at {time}. Answer in the app.',
  },
  followUpNudge: {
    fa: 'حوالی: درخواست {date} ساعت {time} هنوز منتظر پاسخ شماست.',
    en: 'Havali: The request for {date} at {time} still needs your answer.',
  },
  followUpReminder: {
    fa: 'یادآوری حوالی: {date} ساعت {time} قرار دارید.',
    en: 'Havali reminder: You have a job on {date} at {time}.',
  },
  followUpMoved: {
    fa: 'حوالی: قرار {previousDate} ساعت {previousTime} به {date} ساعت {time} افتاد.',
    en: 'Havali: The customer moved the job on {previousDate} at {previousTime} to {date} at {time}.',
  },
  followUpProposed: {
    fa: 'حوالی: متخصص {date} ساعت {time} را پیشنهاد داد. برنامه را ببینید.',
    en: 'Havali: The specialist proposes {date} at {time} instead. Answer in the app.',
  },
  followUpSeriesEnded: {
    fa: 'حوالی: {actor} قرار {date} ساعت {time} و تکرارهایش را لغو کرد.',
    en: 'Havali: The job on {date} at {time} and its later visits were cancelled by the {actor}.',
  },
  followUpUpdated: {
    fa: 'حوالی: {actor} قرار {date} ساعت {time} را {action} کرد.',
    en: 'Havali: The job on {date} at {time} was {action} by the {actor}.',
  },
  accountDecided: {
    fa: 'حوالی: {subject} شما {result} شد. جزئیات را در برنامه ببینید.',
    en: 'Havali: Your {subject} was {result}. See the details in the app.',
  },
  supportReplied: {
    fa: 'حوالی: پیامی از پشتیبانی دارید. در برنامه بخوانید.',
    en: 'Havali: You have a message from support. Read it in the app.',
  },
} satisfies Record<string, Translations>;

const ACTORS: Record<FollowUpActor, Translations> = {
  customer: {fa: 'مشتری', en: 'customer'},
  provider: {fa: 'متخصص', en: 'specialist'},
  system: {fa: 'پشتیبانی', en: 'support team'},
};

const ACTIONS = {
  followUpConfirmed: {fa: 'تأیید', en: 'confirmed'},
  followUpProposalAccepted: {fa: 'تأیید', en: 'confirmed'},
  followUpDeclined: {fa: 'رد', en: 'declined'},
  followUpEdited: {fa: 'ویرایش', en: 'edited'},
  followUpCancelled: {fa: 'لغو', en: 'cancelled'},
  followUpDone: {fa: 'انجام‌شده ثبت', en: 'marked done'},
};

const IDENTITY = {fa: 'مدرک شناسایی', en: 'identity document'};
const LICENSE = {fa: 'مجوز', en: 'license'};
const PROFILE_CHANGE = {fa: 'تغییرات صفحهٔ', en: 'profile change'};
const PAGE = {fa: 'صفحهٔ', en: 'page'};
const APPROVED = {fa: 'تأیید', en: 'approved'};
const REJECTED = {fa: 'رد', en: 'rejected'};

type DecisionKind = Exclude<
  AccountNotificationKind,
  'supportReplied' | 'reviewReceived' | 'reviewEdited'
>;

const DECISIONS: Record<DecisionKind, [subject: Translations, result: Translations]> = {
  identityApproved: [IDENTITY, APPROVED],
  identityRejected: [IDENTITY, REJECTED],
  licenseApproved: [LICENSE, APPROVED],
  licenseRejected: [LICENSE, REJECTED],
  profileChangeApproved: [PROFILE_CHANGE, APPROVED],
  profileChangeRejected: [PROFILE_CHANGE, REJECTED],
  providerSuspended: [PAGE, {fa: 'تعلیق', en: 'suspended'}],
  providerReinstated: [PAGE, {fa: 'فعال', en: 'reinstated'}],
};

interface TemplateUse {
  templateName: keyof typeof SMS_TEMPLATES;
  parameters: SmsMessage['parameters'];
}

function formatTimeParameters(instant: EpochMs, language: Language): {date: string; time: string} {
  return {date: formatDate(instant, language), time: formatTime(instant, language)};
}

function selectFollowUpTemplate(
  {kind, actor, followUp, previous}: FollowUpNotificationContent,
  language: Language,
): TemplateUse {
  const {date, time} = formatTimeParameters(followUp.scheduledAt, language);
  switch (kind) {
    case 'followUpRequested':
    case 'followUpNudge':
    case 'followUpReminder':
      return {templateName: kind, parameters: {date, time}};
    case 'followUpSeriesEnded':
      return {templateName: kind, parameters: {date, time, actor: ACTORS[actor][language]}};
    case 'followUpProposed':
      return {
        templateName: kind,
        parameters: formatTimeParameters(followUp.proposedTime ?? followUp.scheduledAt, language),
      };
    case 'followUpMoved': {
      const {scheduledAt} = previous ?? followUp;
      const previousDate = formatDate(scheduledAt, language);
      const previousTime = formatTime(scheduledAt, language);
      return {templateName: kind, parameters: {previousDate, previousTime, date, time}};
    }
    default:
      return {
        templateName: 'followUpUpdated',
        parameters: {date, time, actor: ACTORS[actor][language], action: ACTIONS[kind][language]},
      };
  }
}

function selectAccountTemplate(kind: AccountNotificationKind, language: Language): TemplateUse {
  if (kind === 'reviewReceived' || kind === 'reviewEdited') {
    throw new Error(`Notification kind ${kind} has no SMS template`);
  }
  if (kind === 'supportReplied') {
    return {templateName: kind, parameters: {}};
  }
  const [subject, result] = DECISIONS[kind];
  return {
    templateName: 'accountDecided',
    parameters: {subject: subject[language], result: result[language]},
  };
}

function selectTemplate(content: NotificationContent, language: Language): TemplateUse {
  if ('agendaEntry' in content) {
    return {
      templateName: 'followUpReminder',
      parameters: formatTimeParameters(content.agendaEntry.scheduledAt, language),
    };
  }
  return 'followUp' in content
    ? selectFollowUpTemplate(content, language)
    : selectAccountTemplate(content.kind, language);
}

/** Uses no user text, so that nobody can send their own words from the operator's number. */
export function createSmsContent(
  content: NotificationContent,
  language: Language,
): Omit<SmsMessage, 'phone' | 'idempotencyKey'> {
  const {templateName, parameters} = selectTemplate(content, language);
  const text = SMS_TEMPLATES[templateName][language].replace(
    /\{(\w+)\}/g,
    (_placeholder, name: string) => parameters[name],
  );
  return {templateName, language, parameters, text};
}
