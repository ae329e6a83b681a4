import {MAX_PORTFOLIO_ITEM_COUNT, type ProviderProfile} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../components/art/Icon';
import {PlainList} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Photo} from '../../components/media/Photo';
import {Tile} from '../../components/provider/Tile';
import {useOwnPortfolio} from '../../hooks/provider/useOwnPortfolio';
import {useOwnLicenses} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {joinTexts} from '../../i18n/joinTexts';
import {SPACE} from '../../theme';

const THUMBNAIL_SIZE = {width: 34, height: 28};
const THUMBNAIL_COUNT = 3;

function MenuIcon({name}: {name: IconName}): ReactElement {
  return <Icon name={name} size={THUMBNAIL_SIZE.height} color="info" />;
}

function PortfolioMenuTile(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const items = useOwnPortfolio().data;
  const thumbnails = items
    ?.slice(0, THUMBNAIL_COUNT)
    .map(({id, imageKey}) => (
      <Photo key={id} fileKey={imageKey} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
    ));
  return (
    <Tile
      leading={
        items?.length ? (
          <Row gap="xs">{thumbnails}</Row>
        ) : (
          <MenuIcon name="image-multiple-outline" />
        )
      }
      title={t('providerPage.portfolio')}
      subtitle={
        items &&
        (items.length > 0
          ? t('portfolioManager.photoCount', {value: items.length, total: MAX_PORTFOLIO_ITEM_COUNT})
          : t('dashboard.menu.noPhotos'))
      }
      onPress={() => navigation.navigate('PortfolioManager')}
    />
  );
}

function LicenseMenuTile({licenses}: Pick<ProviderProfile, 'licenses'>): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const approvedCount = licenses.filter(({status}) => status === 'Approved').length;
  const rejectedCount =
    useOwnLicenses().data?.filter(({status}) => status === 'Rejected').length ?? 0;
  const approvalText =
    approvedCount > 0
      ? t('dashboard.menu.confirmedLicenseCount', {
          value: approvedCount,
          total: licenses.length + rejectedCount,
        })
      : t('licenseManager.noneConfirmed');
  return (
    <Tile
      leading={<MenuIcon name="certificate-outline" />}
      title={t('licenseManager.title')}
      subtitle={joinTexts(t, [
        licenses.length > 0 ? approvalText : t('dashboard.menu.noLicenses'),
        rejectedCount > 0 && t('dashboard.menu.rejectedLicenseCount', {value: rejectedCount}),
      ])}
      onPress={() => navigation.navigate('Licenses')}
    />
  );
}

export function DashboardMenu({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {id, categoryIds, licenses, prices, reviewCount, workingHours} = provider;
  return (
    <>
      <SectionHeader
        title={t('dashboard.menu.title')}
        action={{
          label: t('dashboard.menu.viewPage'),
          onPress: () => navigation.navigate('ProviderPage', {providerId: id}),
        }}
      />
      <Row wrap gap="sm">
        <Tile
          aria-label={t('editProvider.title')}
          leading={<MenuIcon name="account-edit-outline" />}
          title={t('editProvider.title')}
          subtitle={t('dashboard.menu.profileFields')}
          onPress={() => navigation.navigate('EditProvider')}
        />
        <PortfolioMenuTile />
        <Tile
          leading={<MenuIcon name="tag-outline" />}
          title={t('statedDetails.title')}
          subtitle={
            prices.length > 0
              ? t('statedDetails.priceCount', {value: prices.length, total: categoryIds.length})
              : t('statedDetails.noPrices')
          }
          onPress={() => navigation.navigate('StatedDetails')}
        />
        <Tile
          leading={<MenuIcon name="clock-outline" />}
          title={t('availability.workingHours')}
          subtitle={
            workingHours
              ? t('dashboard.menu.openDayCount', {count: workingHours.filter(Boolean).length})
              : t('dashboard.menu.noHours')
          }
          onPress={() => navigation.navigate('WorkingHours')}
        />
        <LicenseMenuTile licenses={licenses} />
        <Tile
          leading={<MenuIcon name="message-star-outline" />}
          title={t('providerPage.reviews')}
          subtitle={
            reviewCount > 0
              ? t('directory.reviewCount', {count: reviewCount})
              : t('providerPage.noReviewsTitle')
          }
          onPress={() => navigation.navigate('ProviderReviews')}
        />
      </Row>
      <PlainList>
        <ListRow
          icon="account-cancel-outline"
          title={t('blockedCustomers.title')}
          onPress={() => navigation.navigate('BlockedCustomers')}
        />
      </PlainList>
    </>
  );
}

const styles = StyleSheet.create({thumbnail: {...THUMBNAIL_SIZE, borderRadius: SPACE.xs + 2}});
