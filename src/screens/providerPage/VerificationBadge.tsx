import type {LicenseType} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../components/art/Icon';
import {Button} from '../../components/controls/Button';
import {Touchable} from '../../components/controls/Touchable';
import {Badge} from '../../components/feedback/Badge';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {PlainList} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, SPACE} from '../../theme';

type VerifiedSubject = 'identity' | LicenseType;

const SUBJECT_ICONS: Record<VerifiedSubject, IconName> = {
  identity: 'check-decagram',
  trade: 'certificate',
  vocational: 'school',
  criminalRecord: 'shield-check',
  other: 'file-check',
};

const ADVICE_TOPICS = [
  {name: 'notChecked', icon: 'help-circle-outline'},
  {name: 'price', icon: 'handshake-outline'},
  {name: 'deposit', icon: 'cash-remove'},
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
        <LeadCallout
          tone="info"
          icon={icon}
          title={t('verification.checked.title')}
          message={t(`verification.checked.${subject}`)}
        />
        <PlainList>
          {ADVICE_TOPICS.map(topic => (
            <ListRow
              key={topic.name}
              icon={topic.icon}
              title={t(`verification.${topic.name}.title`)}
              subtitle={t(`verification.${topic.name}.text`)}
            />
          ))}
        </PlainList>
        <Button label={t('common.understood')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
});
