import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {FontScaleLimitContext, MAX_PINNED_FONT_SCALE} from '../../theme';
import {Logo} from '../art/Logo';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

/** The logo, name and tagline, for a screen with `hasSky`. */
export function BrandHeader({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useLocale();
  return (
    <Row gap="md" style={style}>
      <Logo size={58} />
      <Column style={styles.texts}>
        <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="label">{t('common.tagline')}</Text>
        </FontScaleLimitContext>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({texts: {flexShrink: 1}});
