import type {LicenseType} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/art/Icon';
import {IconTile} from '../../components/art/IconTile';
import {Button} from '../../components/controls/Button';
import {Touchable} from '../../components/controls/Touchable';
import {Badge} from '../../components/feedback/Badge';
import {ListRow} from '../../components/layout/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {SIZE} from '../../theme';

type VerifiedSubject = 'identity' | LicenseType;

const SUBJECT_ICONS: Record<VerifiedSubject, IconName> = {
  identity: 'check-decagram',
  trade: 'certificate',
  vocational: 'school',
  criminalRecord: 'shield-check',
  other: 'file-check',
};

const COMMON_TOPICS = [
  {name: 'notChecked', icon: 'help-circle-outline', hue: 'amber'},
  {name: 'price', icon: 'handshake-outline', hue: 'green'},
  {name: 'deposit', icon: 'cash-remove', hue: 'red'},
] as const;

/** The badge of an approved document, which opens an explanation of what was checked. */
export function VerificationBadge({subject}: {subject: VerifiedSubject}): ReactElement {
  const {t} = useLocale();
  const sheet = useDisclosure();
  const icon = SUBJECT_ICONS[subject];
  const label = t(
    subject === 'identity' ? 'directory.identityVerified' : `licenseTypes.${subject}`,
  );
  return (
    <>
      <Touchable aria-label={label} onPress={sheet.onOpen} style={styles.button}>
        <Badge tone="info" icon={icon} label={label} />
      </Touchable>
      <Sheet {...sheet} title={t('verification.title')}>
        <View>
          <ListRow
            leading={<IconTile icon={icon} hue="blue" />}
            title={t('verification.checked.title')}
            subtitle={t(`verification.checked.${subject}`)}
          />
          {COMMON_TOPICS.map(topic => (
            <ListRow
              key={topic.name}
              leading={<IconTile icon={topic.icon} hue={topic.hue} />}
              title={t(`verification.${topic.name}.title`)}
              subtitle={t(`verification.${topic.name}.text`)}
            />
          ))}
        </View>
        <Button label={t('common.understood')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {justifyContent: 'center', minHeight: SIZE.touchTarget, maxWidth: '100%'},
});
