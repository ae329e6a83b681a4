import {findTextDirection, normalizeUserText} from '@havali/domain';
import type {ReactElement} from 'react';
import {useIsRtl} from '../../hooks/useLocale';
import {Text, type TextProps} from './Text';

export interface UserTextProps extends Omit<TextProps, 'align'> {
  children: string;
}

/** A paragraph that a user wrote, aligned by its own script instead of the app's language. */
export function UserText({children, ...props}: UserTextProps): ReactElement {
  const matchesLayout = useIsRtl() === (findTextDirection(children) === 'rtl');
  return (
    <Text {...props} align={matchesLayout ? 'start' : 'end'}>
      {normalizeUserText(children)}
    </Text>
  );
}
