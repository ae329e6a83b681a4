import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {App} from '../../src/App';
import {useSettingsStore} from '../../src/store/settingsStore';
import type {FakeAppProcess} from '../fakes/FakeAppProcess';
import type {FakeDevice} from '../fakes/fakeDeviceState';

interface PhoneFrameProps {
  device: FakeDevice;
  appProcess: FakeAppProcess;
}

export function PhoneFrame({device, appProcess}: PhoneFrameProps): ReactElement {
  const {sync} = useStore(appProcess.store);
  const language = useSettingsStore(settings => settings.language);
  // react-native-web resolves start and end from a `dir` prop instead of the `direction` style.
  const webProps = {lang: language, dir: language === 'fa' ? 'rtl' : 'ltr'};
  return (
    <main className="phone">
      {sync ? (
        <View {...webProps} style={styles.screen}>
          <App sync={sync} />
        </View>
      ) : (
        <button className="launcher" onClick={() => device.setState({isAppOpen: true})}>
          Open Havali
        </button>
      )}
    </main>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
