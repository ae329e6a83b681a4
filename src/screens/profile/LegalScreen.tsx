import {useState, type ReactElement} from 'react';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {TopicList} from '../../components/text/TopicList';
import {useLocale} from '../../hooks/useLocale';

const DOCUMENT_NAMES = ['privacy', 'terms'] as const;
const DOCUMENT_ICONS = {privacy: 'shield-lock', terms: 'handshake'} as const;

export function LegalScreen(): ReactElement {
  const {t} = useLocale();
  const [documentName, setDocumentName] = useState<(typeof DOCUMENT_NAMES)[number]>('privacy');
  const sections = t(`legal.${documentName}.sections`, {returnObjects: true});
  return (
    <ScrollScreen
      // A new key resets the scroll offset and the expanded sections.
      key={documentName}
      header={
        <Header title={t('legal.title')}>
          <SegmentedControl
            options={DOCUMENT_NAMES.map(value => ({value, label: t(`legal.${value}.title`)}))}
            selectedValue={documentName}
            onSelect={setDocumentName}
          />
        </Header>
      }>
      <LeadCallout
        tone="info"
        icon={DOCUMENT_ICONS[documentName]}
        title={t(`legal.summaries.${documentName}.title`)}
        message={t(`legal.summaries.${documentName}.message`)}
      />
      <TopicList topics={sections} />
    </ScrollScreen>
  );
}
