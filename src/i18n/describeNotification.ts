import type {Language, NotificationContent} from '@havali/domain';
import type {NotificationText} from '../services/notifier';
import {i18n} from '.';
import {describeFullTime} from './describeSchedule';

export function describeNotification(
  content: NotificationContent,
  language: Language,
): NotificationText {
  const t = i18n.getFixedT(language);
  if ('agendaEntry' in content) {
    const {scheduledAt, title} = content.agendaEntry;
    return {
      title: t('notifications.followUpTitles.followUpReminder'),
      body: `${describeFullTime(t, language, scheduledAt)}\n${title}`,
    };
  }
  if (!('followUp' in content)) {
    return {
      title: t(`notifications.account.${content.kind}.title`),
      body: t(`notifications.account.${content.kind}.text`),
    };
  }
  const {kind, actor, followUp, previous} = content;
  const proposedTime = kind === 'followUpProposed' ? followUp.proposedTime : undefined;
  const time = describeFullTime(t, language, proposedTime ?? followUp.scheduledAt);
  const schedule =
    kind === 'followUpMoved' && previous
      ? t('notifications.movedTime', {
          time,
          previousTime: describeFullTime(t, language, previous.scheduledAt),
        })
      : time;
  return {
    title:
      kind === 'followUpCancelled'
        ? t(`notifications.cancellationTitles.${actor}`)
        : t(`notifications.followUpTitles.${kind}`),
    // Separate paragraphs, so that a title in another script cannot reorder the time.
    body: `${schedule}\n${followUp.title}`,
  };
}

/** Returns the text of an alarm's check with the server. */
export function describeCheck(status: 'running' | 'failed', language: Language): NotificationText {
  const t = i18n.getFixedT(language);
  return {
    title: t(`notifications.check.${status}.title`),
    body: t(`notifications.check.${status}.text`),
  };
}
