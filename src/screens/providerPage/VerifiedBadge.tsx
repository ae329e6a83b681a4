import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/feedback/Badge';
import {Button} from '../../components/controls/Button';
import {Icon} from '../../components/art/Icon';
import {IconTile} from '../../components/art/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {Touchable} from '../../components/controls/Touchable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, SPACE} from '../../theme';

const TOPICS = [
  {name: 'checked', icon: 'card-account-details-outline', hue: 'blue'},
  {name: 'notChecked', icon: 'help-circle-outline', hue: 'amber'},
  {name: 'price', icon: 'handshake-outline', hue: 'green'},
  {name: 'deposit', icon: 'cash-remove', hue: 'red'},
] as const;

/** The badge, which opens an explanation of what verification covers. */
export function VerifiedBadge(): ReactElement {
  const {t} = useLocale();
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t('directory.identityVerified')}
        onPress={sheet.onOpen}
        style={styles.button}>
        <Badge tone="info" icon="check-decagram" label={t('directory.identityVerified')} />
        <Icon name="information-outline" size={18} color="textSecondary" />
      </Touchable>
      <Sheet {...sheet} title={t('verification.title')}>
        <View>
          {TOPICS.map(({name, icon, hue}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} hue={hue} />}
              title={t(`verification.${name}.title`)}
              subtitle={t(`verification.${name}.text`)}
            />
          ))}
        </View>
        <Button label={t('common.understood')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    marginBottom: -SPACE.sm,
  },
});
