import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DividedList} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useLocale} from '../../hooks/useLocale';
import {useUser, useUserId} from '../../store/sessionStore';
import {SPACE} from '../../theme';
import {SignOutRow} from './SignOutRow';

export function AccountMenu(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const hasUser = useUser() !== null;
  return (
    <View style={styles.menu}>
      <DividedList>
        {hasUser && (
          <ListRow
            icon="sim-outline"
            title={t('changePhone.title')}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        )}
        <ListRow
          icon="shield-lock-outline"
          title={t('legal.title')}
          onPress={() => navigation.navigate('Legal')}
        />
        {isSignedIn && <SignOutRow />}
        {hasUser && (
          <ListRow
            icon="trash-can-outline"
            title={t('deleteAccount.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </DividedList>
    </View>
  );
}

// The padding and border of a `Card`, so that these rows align with those of `SettingsCard`.
const styles = StyleSheet.create({menu: {paddingHorizontal: SPACE.lg + 1}});
