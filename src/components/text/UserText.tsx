import type {ReactElement} from 'react';
import {useIsRtl} from '../../hooks/useLocale';
import {Text, type TextProps} from './Text';

const FIRST_LETTER_IS_ARABIC_SCRIPT = /^[^A-Za-z]*?[\u0600-\u06ff]/;

/** A paragraph that a user wrote, aligned by its own script instead of the app's language. */
export function UserText(props: Omit<TextProps, 'align'> & {children: string}): ReactElement {
  const matchesLayout = useIsRtl() === FIRST_LETTER_IS_ARABIC_SCRIPT.test(props.children);
  return <Text {...props} align={matchesLayout ? 'start' : 'end'} />;
}
