import type {ReactElement} from 'react';
import {SupportThread} from './SupportThread';

export function SupportTabScreen(): ReactElement {
  return <SupportThread backButton="none" />;
}
