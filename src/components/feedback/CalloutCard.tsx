import type {ReactElement, ReactNode} from 'react';
import {useHasRoomForIcon, type Hue, type Tone} from '../../theme';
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
  /** Rendered below the texts, at full width. */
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
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Card tone={tone}>
      <Row gap="md">
        {hasRoomForIcon && <IconTile icon={icon} hue={hue} size={48} />}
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
