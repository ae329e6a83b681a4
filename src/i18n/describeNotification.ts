import type {FollowUpNotificationContent, Language, NotificationContent} from '@havali/domain';
import type {NotificationText} from '../services/notifier';
import {i18n} from '.';
import {describeFullTime} from './describeSchedule';

function describeFollowUpEvent(
  {kind, actor, followUp, previous}: FollowUpNotificationContent,
  language: Language,
): NotificationText {
  const t = i18n.getFixedT(language);
  const proposedTime = kind === 'followUpProposed' ? followUp.proposedTime : undefined;
  const time = describeFullTime(t, language, proposedTime ?? followUp.scheduledAt);
  switch (kind) {
    case 'followUpCancelled':
      return {title: t(`notifications.cancellationTitles.${actor}`), body: time};
    case 'followUpSeriesEnded':
      return {
        title: t(`notifications.seriesEndTitles.${actor}`),
        body: t('notifications.seriesEndTime', {time}),
      };
    case 'followUpMoved': {
      const previousTime = describeFullTime(t, language, (previous ?? followUp).scheduledAt);
      return {
        title: t(`notifications.followUpTitles.${kind}`),
        body: t('notifications.movedTime', {time, previousTime}),
      };
    }
    default:
      return {title: t(`notifications.followUpTitles.${kind}`), body: time};
  }
}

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
  const {title, body} = describeFollowUpEvent(content, language);
  // Separate paragraphs, so that a title in another script cannot reorder the time.
  return {title, body: `${body}\n${content.followUp.title}`};
}

/** Returns the text of an alarm's check with the server. */
export function describeCheck(status: 'running' | 'failed', language: Language): NotificationText {
  const t = i18n.getFixedT(language);
  return {
    title: t(`notifications.check.${status}.title`),
    body: t(`notifications.check.${status}.text`),
  };
}
