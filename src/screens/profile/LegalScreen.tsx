import {useState, type ReactElement} from 'react';
import {Card} from '../../components/layout/Card';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';

const DOCUMENT_NAMES = ['privacy', 'terms'] as const;

export function LegalScreen(): ReactElement {
  const {t} = useLocale();
  const [documentName, setDocumentName] = useState<(typeof DOCUMENT_NAMES)[number]>('privacy');
  const sections = t(`legal.${documentName}.sections`, {returnObjects: true});
  return (
    <ScrollScreen
      // Each document opens at its top.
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
      {sections.map(({title, paragraphs}) => (
        <Card key={title}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </ScrollScreen>
  );
}
