import type {ReactElement} from 'react';
import {ListCard} from '../../components/layout/Card';
import {IconTile} from '../../components/art/IconTile';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import {useLocale} from '../../hooks/useLocale';
import {useIsProviderMode} from '../../store/sessionStore';

export function ModeCard(): ReactElement {
  const {t} = useLocale();
  const isProviderMode = useIsProviderMode();
  const {setProviderMode} = usePreferenceActions();
  return (
    <ListCard>
      <SwitchRow
        leading={<IconTile icon="toolbox" hue="green" />}
        title={t('profile.providerMode')}
        subtitle={t(isProviderMode ? 'profile.providerModeOn' : 'profile.providerModeOff')}
        isOn={isProviderMode}
        onChange={setProviderMode}
      />
    </ListCard>
  );
}
