import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {App} from '../../src/App';
import {useSettingsStore} from '../../src/store/settingsStore';
import type {Sync} from '../../src/sync/startSync';

export function PhoneFrame({sync}: {sync: Sync}): ReactElement {
  const language = useSettingsStore(settings => settings.language);
  // react-native-web resolves start and end from a `dir` prop instead of the `direction` style.
  const webProps = {lang: language, dir: language === 'fa' ? 'rtl' : 'ltr'};
  return (
    <main className="phone">
      <View {...webProps} style={styles.screen}>
        <App sync={sync} />
      </View>
    </main>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
