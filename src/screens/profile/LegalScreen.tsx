import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from '../../components/layout/Layout';
import {PlainList} from '../../components/layout/Card';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {ExpandableRow} from '../../components/layout/ExpandableRow';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

const DOCUMENT_NAMES = ['privacy', 'terms'] as const;
const DOCUMENT_ICONS = {privacy: 'shield-lock', terms: 'handshake'} as const;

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
      <LeadCallout
        tone="info"
        icon={DOCUMENT_ICONS[documentName]}
        title={t(`legal.summaries.${documentName}.title`)}
        message={t(`legal.summaries.${documentName}.message`)}
      />
      <PlainList>
        {sections.map(({title, paragraphs}, index) => (
          <ExpandableRow key={index} title={title}>
            <Column gap="md" style={styles.paragraphs}>
              {paragraphs.map(paragraph => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
            </Column>
          </ExpandableRow>
        ))}
      </PlainList>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({paragraphs: {paddingBottom: SPACE.lg}});
