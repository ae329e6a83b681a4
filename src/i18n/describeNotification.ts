import type {Language, NotificationContent} from '@havali/domain';
import type {MessageBody} from '../services/pushService';
import {i18n} from '.';
import {describeFullTime} from './describeSchedule';

export function describeNotification(
  content: NotificationContent,
  language: Language,
): MessageBody {
  const t = i18n.getFixedT(language);
  if (!('followUp' in content)) {
    return {
      title: t(`notifications.account.${content.kind}.title`),
      text: t(`notifications.account.${content.kind}.text`),
    };
  }
  const {title, scheduledAt} = content.followUp;
  return {
    title: t(`notifications.followUpTitles.${content.kind}`),
    // Separate paragraphs, so that a title in another script cannot reorder the time.
    text: `${describeFullTime(t, language, scheduledAt)}\n${title}`,
  };
}
