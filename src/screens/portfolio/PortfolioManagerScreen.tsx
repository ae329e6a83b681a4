import {MAX_PORTFOLIO_ITEM_COUNT} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {Chip} from '../../components/controls/Chip';
import {ListCard} from '../../components/layout/Card';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Header} from '../../components/layout/Header';
import {Row} from '../../components/layout/Layout';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {Text} from '../../components/text/Text';
import {useOwnPortfolio} from '../../hooks/provider/useOwnPortfolio';
import {usePortfolioUploads} from '../../hooks/provider/usePortfolioUploads';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {AddPhotosButton} from './AddPhotosButton';
import {PortfolioGrid} from './PortfolioGrid';
import {UploadRow} from './UploadRow';

function PortfolioSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map(rowIndex => (
        <Row key={rowIndex} gap="md">
          <SkeletonBlock flex={1} height={200} />
          <SkeletonBlock flex={1} height={200} />
        </Row>
      ))}
    </Skeleton>
  );
}

export function PortfolioManagerScreen(): ReactElement {
  const {t} = useLocale();
  const query = useOwnPortfolio();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const {uploads, addImages} = usePortfolioUploads(query.data ?? []);
  const [isEditing, setIsEditing] = useState(false);
  const itemCount = query.data?.length ?? 0;
  return (
    <ScrollScreen
      pullToRefresh={pullToRefresh}
      header={
        <Header
          title={t('portfolioManager.title')}
          subtitle={
            itemCount > 0
              ? t('portfolioManager.photoCount', {
                  value: itemCount,
                  total: MAX_PORTFOLIO_ITEM_COUNT,
                })
              : undefined
          }
          trailing={
            itemCount > 0 && (
              <Chip
                icon={isEditing ? 'check' : 'pencil-outline'}
                label={t(isEditing ? 'portfolioManager.finishEditing' : 'portfolioManager.edit')}
                isTinted={isEditing}
                onPress={() => setIsEditing(!isEditing)}
              />
            )
          }
        />
      }
      footer={
        query.data && (
          <>
            {uploads.length > 0 && (
              <Text variant="label" color="textSecondary" align="center">
                {t('portfolioManager.unsentCount', {count: uploads.length})}
              </Text>
            )}
            <AddPhotosButton
              remainingCount={MAX_PORTFOLIO_ITEM_COUNT - itemCount - uploads.length}
              onPicked={addImages}
            />
          </>
        )
      }>
      <StaleDataBanner query={query} />
      {uploads.length > 0 && (
        <ListCard>
          {uploads.map(upload => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </ListCard>
      )}
      <QueryBoundary query={query} skeleton={<PortfolioSkeleton />}>
        {items =>
          items.length > 0 ? (
            <PortfolioGrid items={items} isEditing={isEditing} />
          ) : (
            uploads.length === 0 && (
              <EmptyState
                icon="image-multiple"
                hue="teal"
                title={t('portfolioManager.emptyTitle')}
                message={t('portfolioManager.emptyMessage')}
                action="inFooter"
              />
            )
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}
