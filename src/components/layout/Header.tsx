import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../hooks/useLocale';
import {SPACE, createThemedStyles} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Column, Row} from './Layout';
import {Text} from '../text/Text';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'plain' | 'surface';
}

export function BackButton({kind = 'back', variant}: BackButtonProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={t(`common.${kind}`)}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  /** A string, or a control such as a search field. */
  title: string | ReactElement;
  subtitle?: string;
  /** Pass `none` on the root screen of a tab. */
  backButton?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
  /** Filters or a progress bar below the title. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  backButton = 'back',
  trailing,
  children,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const isTabRoot = backButton === 'none';
  return (
    <View style={[styles.header, {paddingTop: useSafeAreaInsets().top}]}>
      <Row gap="xs" style={[styles.bar, isTabRoot && styles.tabRootBar]}>
        {!isTabRoot && <BackButton kind={backButton} />}
        <Column fill>
          {typeof title === 'string' ? (
            <Text role="heading" variant={isTabRoot ? 'title' : 'heading'} numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

/** A transparent row of controls for a screen with `hasSky`. */
export function SkyHeader({
  children,
  trailing,
}: {
  children?: ReactNode;
  trailing?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.skyHeader, {paddingTop: useSafeAreaInsets().top + SPACE.sm}]}>
      <Row fill gap="md">
        {children}
      </Row>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  bar: {minHeight: 60, paddingVertical: SPACE.sm, paddingStart: SPACE.xs, paddingEnd: SPACE.md},
  tabRootBar: {paddingStart: SPACE.lg},
  skyHeader: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs},
}));
