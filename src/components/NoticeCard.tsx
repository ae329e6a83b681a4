import type {ReactElement, ReactNode} from 'react';
import type {Hue, Tone} from '../theme';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface NoticeCardProps {
  tone: Tone;
  icon: IconName;
  hue: Hue;
  title: string;
  message: string;
  /** Details and the next step. */
  children?: ReactNode;
}

export function NoticeCard({
  tone,
  icon,
  hue,
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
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
