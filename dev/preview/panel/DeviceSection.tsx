import {
  CITIES,
  MAX_PORTFOLIO_ITEM_COUNT,
  calculateDistanceKm,
  type Coordinates,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {
  PERMISSION_NAMES,
  type FakeDevice,
  type FakePermission,
  type PermissionName,
} from '../../fakes/fakeDeviceState';
import {SelectField, SwitchField} from './fields';
import {Section} from './Section';

interface DistrictOption {
  name: string;
  center: Coordinates;
}

const DISTRICT_OPTIONS: DistrictOption[] = CITIES.flatMap(city => city.districts)
  .flatMap(({name, center}) => (center ? {name: name.en, center} : []))
  .sort((left, right) => left.name.localeCompare(right.name));

const PERMISSION_LABELS: Record<PermissionName, string> = {
  locationPermission: 'Location permission',
  calendarPermission: 'Calendar permission',
  notificationPermission: 'Notification permission',
};
const PERMISSION_OPTIONS: FakePermission[] = ['prompt', 'granted', 'denied', 'blocked'];
const IMAGE_PICK_STATUSES = ['picked', 'cancelled', 'blocked', 'unavailable'] as const;
const IMAGE_COUNTS = [1, 3, 10, MAX_PORTFOLIO_ITEM_COUNT];

function findNearestDistrict(position: Coordinates): DistrictOption {
  return DISTRICT_OPTIONS.reduce((nearest, district) =>
    calculateDistanceKm(position, district.center) < calculateDistanceKm(position, nearest.center)
      ? district
      : nearest,
  );
}

export function DeviceSection({device}: {device: FakeDevice}): ReactElement {
  const state = useStore(device);

  function changePermission(name: PermissionName, permission: FakePermission): void {
    device.setState({[name]: permission});
    // On a phone, the app returns to the foreground after a change in the system settings.
    document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  }

  return (
    <Section title="Device">
      <SwitchField
        label="App open"
        isOn={state.isAppOpen}
        onChange={isAppOpen => device.setState({isAppOpen})}
      />
      <SwitchField
        label="In a call (switch off to hang up)"
        isOn={state.isAppOpen && !state.isInForeground}
        onChange={isInCall => device.setState({isInForeground: state.isAppOpen && !isInCall})}
      />
      <SwitchField
        label="iPhone (no alarms)"
        isOn={state.platform === 'ios'}
        onChange={isIos => device.setState({platform: isIos ? 'ios' : 'android', alarms: []})}
      />
      <SwitchField
        label="Online"
        isOn={state.isOnline}
        onChange={isOnline => device.setState({isOnline})}
      />
      <SwitchField
        label="Has a dialer"
        isOn={state.hasDialer}
        onChange={hasDialer => device.setState({hasDialer})}
      />
      {PERMISSION_NAMES.map(name => (
        <SelectField
          key={name}
          label={PERMISSION_LABELS[name]}
          options={PERMISSION_OPTIONS}
          value={state[name]}
          onChange={permission => changePermission(name, permission)}
        />
      ))}
      <SelectField
        label="Image picker result"
        options={IMAGE_PICK_STATUSES}
        value={state.imagePickStatus}
        onChange={imagePickStatus => device.setState({imagePickStatus})}
      />
      <SelectField
        label="Images per gallery pick"
        options={IMAGE_COUNTS}
        value={state.pickedImageCount}
        onChange={pickedImageCount => device.setState({pickedImageCount})}
      />
      <SelectField
        label="Position"
        options={[null, ...DISTRICT_OPTIONS]}
        value={state.position && findNearestDistrict(state.position)}
        formatOption={district => district?.name ?? 'No GPS fix'}
        onChange={district => device.setState({position: district?.center ?? null})}
      />
      <div className="field">
        <p className="hint">The app caches its position. Restart it to apply a new one at once.</p>
        <button onClick={() => window.location.reload()}>Restart app</button>
      </div>
    </Section>
  );
}
