import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import {RADIUS, THEMES} from '../../theme';

const QUIET_ZONE_MODULE_COUNT = 4;
// Many scanners read only dark modules on a light background, so the dark theme does not apply.
const {colors} = THEMES.light;

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

function createModulePath(rows: boolean[][]): string {
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

export function QrCode({text, label, size}: QrCodeProps): ReactElement {
  const code = useMemo(() => encode(text, {ecc: 'M', border: QUIET_ZONE_MODULE_COUNT}), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={createModulePath(code.data)} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.compactCard, backgroundColor: colors.surface},
});
