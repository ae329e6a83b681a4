import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {TextLink} from '../../components/controls/TextLink';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps} from '../../navigation/routes';
import {SPACE} from '../../theme';

interface UnlistedProviderCardProps {
  /** The provider's last known primary skill. */
  skillId: string | null;
  isDisabled: boolean;
  onRemove: () => void;
}

export function UnlistedProviderCard({
  skillId,
  isDisabled,
  onRemove,
}: UnlistedProviderCardProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation<HomeScreenProps<'Home'>['navigation']>();
  const skill = useCatalog().categories.find(({id}) => id === skillId);
  return (
    <ListCard>
      <ListRow
        icon="account-off-outline"
        title={
          skill
            ? t('directory.providerWithSkill', {skill: skill.name[language]})
            : t('directory.provider')
        }
        subtitle={t('directory.noLongerListed')}
        trailing={
          <IconButton
            icon="close"
            label={t('common.remove')}
            disabled={isDisabled}
            onPress={onRemove}
          />
        }
      />
      {skill && (
        <TextLink
          icon="magnify"
          color="primary"
          label={t('myProviders.findReplacement')}
          disabled={isDisabled}
          onPress={() => navigation.navigate('ProviderList', {categoryId: skill.id})}
          style={styles.link}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({link: {justifyContent: 'flex-start', paddingVertical: SPACE.sm}});
