import type {ReactElement, ReactNode} from 'react';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface RadioGroupFieldProps {
  label: string;
  /** Controls with the role `radio`. */
  children: ReactNode;
}

export function RadioGroupField({label, children}: RadioGroupFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" weight="bold">
        {label}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {children}
      </Row>
    </Column>
  );
}
