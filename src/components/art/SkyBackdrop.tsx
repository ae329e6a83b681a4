import type {ReactElement} from 'react';
import {useTheme} from '../../theme';
import {GradientFill} from './GradientFill';

/** A sky at the top of its parent that fades into the page background. */
export function SkyBackdrop({height = 420}: {height?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <GradientFill colors={[colors.skyTop, colors.skyMiddle, colors.background]} style={{height}} />
  );
}
