import {useId, type ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {ARTWORK_COLORS} from '../../theme';
import {LOGO_PATHS} from '../../theme/logo';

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
      <Path d={LOGO_PATHS.pin} fill={ARTWORK_COLORS.white} />
      <Path d={LOGO_PATHS.house} fill={ARTWORK_COLORS.logoHouse} />
      <Path d={LOGO_PATHS.door} fill={ARTWORK_COLORS.logoDoor} />
    </Svg>
  );
}
