import {MAX_PORTFOLIO_ITEM_COUNT, type ProviderProfile} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useOwnPortfolio} from '../../hooks/provider/useOwnPortfolio';
import {useOwnLicenses} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {joinTexts} from '../../i18n/joinTexts';
import {StatedDetailsRow} from '../statedDetails/StatedDetailsRow';

export function DashboardMenu({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const portfolio = useOwnPortfolio().data;
  const {licenses, reviewCount, workingHours} = provider;
  const approvedLicenseCount = licenses.filter(({status}) => status === 'Approved').length;
  const rejectedLicenseCount =
    useOwnLicenses().data?.filter(({status}) => status === 'Rejected').length ?? 0;
  const approvalText =
    approvedLicenseCount > 0
      ? t('dashboard.menu.confirmedLicenseCount', {
          value: approvedLicenseCount,
          total: licenses.length + rejectedLicenseCount,
        })
      : t('licenseManager.noneConfirmed');
  return (
    <ListCard>
      <ListRow
        icon="pencil-outline"
        title={t('providerPage.editProfile')}
        onPress={() => navigation.navigate('EditProvider')}
      />
      <StatedDetailsRow provider={provider} />
      <ListRow
        icon="image-multiple-outline"
        title={t('providerPage.portfolio')}
        subtitle={
          portfolio?.length
            ? t('portfolioManager.photoCount', {
                value: portfolio.length,
                total: MAX_PORTFOLIO_ITEM_COUNT,
              })
            : undefined
        }
        onPress={() => navigation.navigate('PortfolioManager')}
      />
      <ListRow
        icon="certificate-outline"
        title={t('dashboard.menu.licenses')}
        subtitle={joinTexts(t, [
          licenses.length > 0 ? approvalText : t('dashboard.menu.noLicenses'),
          rejectedLicenseCount > 0 &&
            t('dashboard.menu.rejectedLicenseCount', {value: rejectedLicenseCount}),
        ])}
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow
        icon="message-star-outline"
        title={t('providerPage.reviews')}
        subtitle={
          reviewCount > 0
            ? t('directory.reviewCount', {count: reviewCount})
            : t('providerPage.noReviewsTitle')
        }
        onPress={() => navigation.navigate('ProviderReviews')}
      />
      <ListRow
        icon="clock-outline"
        title={t('availability.workingHours')}
        subtitle={
          workingHours
            ? t('dashboard.menu.openDayCount', {count: workingHours.filter(Boolean).length})
            : t('dashboard.menu.noHours')
        }
        onPress={() => navigation.navigate('WorkingHours')}
      />
      <ListRow
        icon="account-cancel-outline"
        title={t('blockedCustomers.title')}
        onPress={() => navigation.navigate('BlockedCustomers')}
      />
      <ListRow
        icon="eye-outline"
        title={t('dashboard.menu.viewPage')}
        onPress={() => navigation.navigate('ProviderPage', {providerId: provider.id})}
      />
    </ListCard>
  );
}
