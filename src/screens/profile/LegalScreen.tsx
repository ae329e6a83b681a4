import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from '../../components/layout/Layout';
import {PlainList} from '../../components/layout/Card';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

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
      <PlainList>
        {sections.map(({title, paragraphs}) => (
          <Column key={title} gap="sm" style={styles.section}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
      </PlainList>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({section: {paddingTop: SPACE.md, paddingBottom: SPACE.xl}});
