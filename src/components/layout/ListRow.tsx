import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZE, SPACE, useHasRoomForIcon, type ColorName} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Column, Row} from './Layout';
import {Text} from '../text/Text';
import {Touchable, type TouchableProps} from '../controls/Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  ...props
}: ListRowProps): ReactElement {
  const hasRoomForIcon = useHasRoomForIcon();
  const content = (
    <>
      {leading ??
        (icon && hasRoomForIcon && (
          <Icon name={icon} size={24} color={titleColor ?? 'textSecondary'} />
        ))}
      <Column fill>
        <Row wrap style={styles.titleLine}>
          <Text weight={leading !== undefined || icon ? 'bold' : 'medium'} color={titleColor}>
            {title}
          </Text>
          {value ? (
            <Text variant="label" color="textSecondary">
              {value}
            </Text>
          ) : null}
        </Row>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...props}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingVertical: SPACE.sm + 2,
  },
  titleLine: {justifyContent: 'space-between', columnGap: SPACE.md},
});
