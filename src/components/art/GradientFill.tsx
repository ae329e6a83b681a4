import {useId, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface GradientFillProps {
  /** Evenly spaced, from top to bottom. */
  colors: string[];
  isDiagonal?: boolean;
  /** Makes the last colour transparent. On a phone, a stop ignores the alpha of its colour. */
  fadesOut?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent with a linear gradient. */
export function GradientFill({
  colors,
  isDiagonal,
  fadesOut,
  style,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isDiagonal ? 1 : 0} y2={1}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={fadesOut && index === colors.length - 1 ? 0 : 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden', pointerEvents: 'none'}});
