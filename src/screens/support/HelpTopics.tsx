import type {ReactElement} from 'react';
import {TopicList} from '../../components/text/TopicList';
import {useLocale} from '../../hooks/useLocale';

const TOPIC_NAMES = [
  'cost',
  'verification',
  'followUps',
  'reminders',
  'complaints',
  'registration',
] as const;

export function HelpTopics(): ReactElement {
  const {t} = useLocale();
  const topics = TOPIC_NAMES.map(name => ({
    title: t(`support.topics.${name}.question`),
    paragraphs: [t(`support.topics.${name}.answer`)],
  }));
  return <TopicList topics={topics} />;
}
