import {
  formatDate,
  formatTime,
  type EpochMs,
  type FollowUpNotificationKind,
  type Language,
} from '@havali/domain';

type SmsTemplate = (date: string, time: string) => string;

// Each Persian text must fit one 70-character UCS-2 segment, because the gateway bills per segment.
const SMS_TEMPLATES: Record<FollowUpNotificationKind, Record<Language, SmsTemplate>> = {
  followUpRequested: {
    fa: (date, time) => `حوالی: درخواست کار برای ${date} ساعت ${time}. در برنامه پاسخ دهید.`,
    en: (date, time) => `Havali: New job request for ${date} at ${time}. Answer in the app.`,
  },
  followUpConfirmed: {
    fa: (date, time) => `حوالی: متخصص قرار ${date} ساعت ${time} را تأیید کرد.`,
    en: (date, time) => `Havali: The specialist confirmed your job on ${date} at ${time}.`,
  },
  followUpDeclined: {
    fa: (date, time) => `حوالی: متخصص قرار ${date} ساعت ${time} را نپذیرفت.`,
    en: (date, time) => `Havali: The specialist declined your job on ${date} at ${time}.`,
  },
  followUpEdited: {
    fa: (date, time) => `حوالی: مشتری قرار را ویرایش کرد. زمان: ${date} ساعت ${time}`,
    en: (date, time) => `Havali: A customer changed a job. It is set for ${date} at ${time}.`,
  },
  followUpCancelled: {
    fa: (date, time) => `حوالی: قرار ${date} ساعت ${time} لغو شد.`,
    en: (date, time) => `Havali: The job on ${date} at ${time} was cancelled.`,
  },
  followUpReminder: {
    fa: (date, time) => `یادآوری حوالی: ${date} ساعت ${time} قرار دارید.`,
    en: (date, time) => `Havali reminder: You have a job on ${date} at ${time}.`,
  },
  followUpNudge: {
    fa: (date, time) => `حوالی: درخواست ${date} ساعت ${time} هنوز منتظر پاسخ شماست.`,
    en: (date, time) => `Havali: The request for ${date} at ${time} still needs your answer.`,
  },
};

/** Takes no user text, so that nobody can send their own words from the operator's number. */
export function formatSmsText(
  kind: FollowUpNotificationKind,
  scheduledAt: EpochMs,
  language: Language,
): string {
  const formatText = SMS_TEMPLATES[kind][language];
  return formatText(formatDate(scheduledAt, language), formatTime(scheduledAt, language));
}
