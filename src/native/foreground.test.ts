import {AppState} from 'react-native';
import {foreground} from './foreground';

function collectChanges(initialState, ...laterStates) {
  const changes = [];
  AppState.currentState = initialState;
  foreground.subscribe(isInForeground => changes.push(isInForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  laterStates.forEach(state => handleChange(state));
  return changes;
}

it('reports a headless run as not in the foreground', () => {
  expect(collectChanges('background')).toEqual([false]);
});

it.each(['background', 'inactive'])('reports the return from a call in the state %s', state => {
  expect(collectChanges('active', state, 'active')).toEqual([true, false, true]);
});
