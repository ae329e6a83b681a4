import type {NameEntry} from '@havali/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/media/Avatar';
import {RatingLabel} from '../../components/directory/RatingLabel';
import {VerifiedName} from '../../components/directory/VerifiedName';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {SPACE} from '../../theme';

export const ProviderResult = memo(function ProviderResult({
  entry,
}: {
  entry: NameEntry;
}): ReactElement {
  const {getSkillNames} = useCatalogNames();
  return (
    <Row gap="md" style={styles.row}>
      <Avatar name={entry.displayName} photoKey={entry.photoKey} size={44} />
      <Column fill>
        <VerifiedName name={entry.displayName} variant="body" />
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {getSkillNames([entry.primaryCategoryId])}
        </Text>
      </Column>
      <RatingLabel ratingAvg={entry.ratingAvg} />
    </Row>
  );
});

const styles = StyleSheet.create({row: {paddingVertical: SPACE.sm + 2}});
