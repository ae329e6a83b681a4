import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE, type LeadTone} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Column} from '../layout/Layout';
import {LeadBlock} from '../layout/LeadBlock';
import {Text} from '../text/Text';

interface LeadCalloutProps {
  tone: LeadTone;
  /** Drawn as a watermark behind the texts. */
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
  return (
    <LeadBlock tone={tone}>
      <View style={styles.watermark}>
        <Icon name={icon} size={120} color="leadControl" />
      </View>
      <Column gap="xs">
        <Text role="heading" variant="title" color="onLead">
          {title}
        </Text>
        <Text color="onLead">{message}</Text>
      </Column>
      {children}
    </LeadBlock>
  );
}

const styles = StyleSheet.create({
  watermark: {position: 'absolute', top: -SPACE.md, end: -SPACE.md},
});
