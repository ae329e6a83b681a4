import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {useFontScale, type TextVariant} from '../../theme';
import {Icon} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

// Above this, most names wrap and fill the row, which separates a trailing badge from them.
const MAX_TRAILING_BADGE_FONT_SCALE = 1.4;

export function VerifiedName({name, variant}: {name: string; variant: TextVariant}): ReactElement {
  const {t} = useLocale();
  const isBadgeLeading = useFontScale() > MAX_TRAILING_BADGE_FONT_SCALE;
  return (
    <Row gap="xs" style={isBadgeLeading && styles.reversed}>
      <Text testID="provider-name" variant={variant} weight="bold" numberOfLines={2}>
        {name}
      </Text>
      <View role="img" aria-label={t('directory.identityVerified')}>
        <Icon name="check-decagram" size={17} color="info" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  reversed: {flexDirection: 'row-reverse', justifyContent: 'flex-end'},
});
