import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GradientFill} from '../../components/art/GradientFill';
import {Skyline} from '../../components/art/Skyline';
import {RADIUS, SPACE, useTheme} from '../../theme';

export const SKY_COVER_HEIGHT = 124;

/** The background of the top of a `Card`. It takes no space in the card's layout. */
export function SkyCover(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.cover}>
      <GradientFill colors={[colors.skyTop, colors.skyMiddle]} />
      <Skyline style={styles.skyline} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: SKY_COVER_HEIGHT,
    overflow: 'hidden',
    borderTopStartRadius: RADIUS.card - 1,
    borderTopEndRadius: RADIUS.card - 1,
  },
  skyline: {position: 'absolute', bottom: -SPACE.md, width: '100%'},
});
