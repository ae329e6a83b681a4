import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {DarkLeadBlock} from '../../components/layout/LeadBlock';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import {useLocale} from '../../hooks/useLocale';
import {useIsProviderMode} from '../../store/sessionStore';
import {SPACE, useHasRoomForIcon} from '../../theme';

export function ModeCard(): ReactElement {
  const {t} = useLocale();
  const isProviderMode = useIsProviderMode();
  const {setProviderMode} = usePreferenceActions();
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <DarkLeadBlock style={styles.block}>
      <SwitchRow
        leading={hasRoomForIcon && <Icon name="tools" size={32} color="primary" />}
        title={t('profile.providerMode')}
        subtitle={t(isProviderMode ? 'profile.providerModeOn' : 'profile.providerModeOff')}
        isOn={isProviderMode}
        onChange={setProviderMode}
      />
    </DarkLeadBlock>
  );
}

const styles = StyleSheet.create({block: {paddingVertical: SPACE.md}});
