import type {ReactElement} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

export function FieldError({message}: {message?: string}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  ) : null;
}
