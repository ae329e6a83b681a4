import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import type {TextVariant} from '../../theme';
import {Icon} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

export function VerifiedName({name, variant}: {name: string; variant: TextVariant}): ReactElement {
  const {t} = useLocale();
  return (
    <Row gap="xs">
      <Text testID="provider-name" variant={variant} weight="bold" numberOfLines={2}>
        {name}
      </Text>
      <View role="img" aria-label={t('directory.identityVerified')}>
        <Icon name="check-decagram" size={17} color="info" />
      </View>
    </Row>
  );
}
