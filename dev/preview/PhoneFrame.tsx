import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {App} from '../../src/App';
import type {Services} from '../../src/services/createServices';
import {useSettingsStore} from '../../src/store/settingsStore';

export function PhoneFrame({services}: {services: Services}): ReactElement {
  const language = useSettingsStore(settings => settings.language);
  // react-native-web resolves start and end from a `dir` prop instead of the `direction` style.
  const webProps = {lang: language, dir: language === 'fa' ? 'rtl' : 'ltr'};
  return (
    <main className="phone">
      <View {...webProps} style={styles.screen}>
        <App services={services} />
      </View>
    </main>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
