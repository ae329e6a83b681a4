import type {MinimumBuild} from '@havali/domain';
import {Platform} from 'react-native';
import {buildNumber} from '../../app.json';
import {useSettingsStore} from '../store/settingsStore';

/** Returns the operator's minimum build while this build is older, and otherwise null. */
export function useRequiredUpdate(): MinimumBuild | null {
  const minimumBuild = useSettingsStore(({minimumBuilds}) =>
    Platform.OS === 'ios' ? minimumBuilds.ios : minimumBuilds.android,
  );
  return minimumBuild && buildNumber < minimumBuild.buildNumber ? minimumBuild : null;
}
