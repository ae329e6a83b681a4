import type {ReactElement, ReactNode} from 'react';
import {useHasRoomForIcon, type LeadTone} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {LeadBlock} from '../layout/LeadBlock';
import {Text} from '../text/Text';

interface LeadCalloutProps {
  tone: LeadTone;
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function LeadCallout({
  tone,
  icon,
  title,
  message,
  children,
}: LeadCalloutProps): ReactElement {
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <LeadBlock tone={tone}>
      <Column gap="xs">
        <Row gap="sm">
          {hasRoomForIcon && <Icon name={icon} size={26} color="onLead" />}
          <Text role="heading" variant="title" color="onLead">
            {title}
          </Text>
        </Row>
        <Text color="onLead">{message}</Text>
      </Column>
      {children}
    </LeadBlock>
  );
}
