import type {ReactElement, ReactNode} from 'react';
import type {Hue, Tone} from '../../theme';
import {Card} from '../layout/Card';
import type {IconName} from '../art/Icon';
import {IconTile} from '../art/IconTile';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface CalloutCardProps {
  tone: Tone;
  icon: IconName;
  hue: Hue;
  title: string;
  message: string;
  /** Details and the next step. */
  children?: ReactNode;
}

export function CalloutCard({
  tone,
  icon,
  hue,
  title,
  message,
  children,
}: CalloutCardProps): ReactElement {
  return (
    <Card tone={tone}>
      <Row gap="md">
        <IconTile icon={icon} hue={hue} size={48} />
        <Column fill>
          <Text role="heading" weight="bold">
            {title}
          </Text>
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
