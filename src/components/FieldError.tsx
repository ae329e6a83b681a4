import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

export function FieldError({message}: {message?: string}): ReactElement | null {
  return message ? (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" aria-live="polite" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  ) : null;
}
