import {useId, type ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {ARTWORK_COLORS} from '../../theme';

const PIN_PATH =
  'M48 15c-15 0-27 11.7-27 26.3C21 58.5 39 73.7 45.4 80a3.7 3.7 0 0 0 5.2 0C57 73.7 75 58.5 75 41.3 75 26.7 63 15 48 15Z';
const HOUSE_PATH =
  'M46.3 27.6a2.6 2.6 0 0 1 3.4 0l11.4 9.9c.6.5.9 1.2.9 2V52a2.6 2.6 0 0 1-2.6 2.6H36.6A2.6 2.6 0 0 1 34 52V39.5c0-.8.3-1.5.9-2Z';
const DOOR_PATH = 'M43 54.6v-7.4c0-3.2 2.7-5.2 5-6.8 2.3 1.6 5 3.6 5 6.8v7.4Z';

export function Logo({size}: {size: number}): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={ARTWORK_COLORS.logoTop} />
          <Stop offset={1} stopColor={ARTWORK_COLORS.logoBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={26} fill={`url(#${gradientId})`} />
      <Path d={PIN_PATH} fill={ARTWORK_COLORS.white} />
      <Path d={HOUSE_PATH} fill={ARTWORK_COLORS.logoHouse} />
      <Path d={DOOR_PATH} fill={ARTWORK_COLORS.logoDoor} />
    </Svg>
  );
}
