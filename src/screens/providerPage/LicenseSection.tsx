import {LICENSE_TYPES, type LicenseSummary} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/feedback/Badge';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {SPACE, useFontScale} from '../../theme';
import {PageSection} from './PageSection';
import {VerificationBadge} from './VerificationBadge';

// With less width for the title, the status wraps below it.
const MIN_TITLE_WIDTH = 110;

export function LicenseSection({licenses}: {licenses: LicenseSummary[]}): ReactElement | null {
  const {t} = useLocale();
  const flexBasis = MIN_TITLE_WIDTH * useFontScale();
  if (licenses.length === 0) {
    return null;
  }
  const approvedTypes = LICENSE_TYPES.filter(type =>
    licenses.some(license => license.type === type && license.status === 'Approved'),
  );
  return (
    <PageSection title={t('providerPage.licenses')}>
      {approvedTypes.length > 0 && (
        <Row wrap style={styles.badges}>
          {approvedTypes.map(type => (
            <VerificationBadge key={type} subject={type} />
          ))}
        </Row>
      )}
      {licenses.map(({id, title, status}) => (
        <Row key={id} accessible wrap style={styles.license}>
          <Text weight="medium" style={[styles.title, {flexBasis}]}>
            {title}
          </Text>
          {status === 'Approved' ? (
            <Badge tone="primary" icon="check" label={t('providerPage.licenseApproved')} />
          ) : (
            <Badge tone="neutral" label={t('providerPage.licensePending')} />
          )}
        </Row>
      ))}
    </PageSection>
  );
}

const styles = StyleSheet.create({
  badges: {columnGap: SPACE.sm, paddingBottom: SPACE.xs},
  title: {flexGrow: 1},
  license: {
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingVertical: SPACE.md,
  },
});
