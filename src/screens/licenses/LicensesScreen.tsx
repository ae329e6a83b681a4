import {MAX_LICENSE_COUNT, type License} from '@havali/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {Header} from '../../components/layout/Header';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useOwnLicenses} from '../../hooks/provider/useOwnProvider';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {AddLicenseSheet} from './AddLicenseSheet';
import {LicenseCard} from './LicenseCard';

function AddLicenseButton({isFull}: {isFull: boolean}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  return (
    <>
      <OfflineBanner message={t('licenseManager.offline')} />
      {isFull && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t('errors.licenseLimitReached')}
        />
      )}
      <Button
        icon="plus"
        label={t('licenseManager.add')}
        disabled={isFull || !isOnline}
        onPress={sheet.onOpen}
      />
      {sheet.isOpen && <AddLicenseSheet onClose={sheet.onClose} />}
    </>
  );
}

function LicenseList({licenses}: {licenses: License[]}): ReactElement {
  const {t} = useLocale();
  if (licenses.length === 0) {
    return (
      <EmptyState
        icon="certificate"
        hue="amber"
        title={t('licenseManager.emptyTitle')}
        message={t('licenseManager.emptyMessage')}
        action="inFooter"
      />
    );
  }
  const approvedCount = licenses.filter(({status}) => status === 'Approved').length;
  const isAllRejected = licenses.every(({status}) => status === 'Rejected');
  const sortedLicenses = [...licenses].sort((first, second) => second.createdAt - first.createdAt);
  return (
    <>
      {!isAllRejected && (
        <LeadCallout
          tone="info"
          icon="certificate"
          title={
            approvedCount > 0
              ? t('dashboard.menu.confirmedLicenseCount', {
                  value: approvedCount,
                  total: licenses.length,
                })
              : t('licenseManager.noneConfirmed')
          }
          message={t('licenseManager.hint')}
        />
      )}
      {sortedLicenses.map(license => (
        <LicenseCard key={license.id} license={license} />
      ))}
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const {t} = useLocale();
  const query = useOwnLicenses();
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <ScrollScreen
      pullToRefresh={pullToRefresh}
      header={<Header title={t('licenseManager.title')} />}
      footer={query.data && <AddLicenseButton isFull={query.data.length >= MAX_LICENSE_COUNT} />}>
      <StaleDataBanner query={query} />
      <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
        {licenses => <LicenseList licenses={licenses} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}
