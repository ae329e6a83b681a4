import {SORT_ORDERS, hasExcludingFilter, type SortOrder} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Chip} from '../../components/controls/Chip';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {OptionSheet} from '../../components/overlays/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {SPACE, useFontScale} from '../../theme';
import {FilterSheet, type FilterProps} from './FilterSheet';

interface FilterBarProps extends FilterProps {
  sortOrder: SortOrder;
  onSelectSortOrder: (sortOrder: SortOrder) => void;
}

// Below this ratio of window width to font scale, chips with icons do not fit in one row.
const MIN_WIDTH_FOR_ICONS = 360;
// Below this ratio, three labels do not.
const MIN_WIDTH_FOR_FILTERS_LABEL = 240;

export function FilterBar({
  sortOrder,
  onSelectSortOrder,
  ...filterProps
}: FilterBarProps): ReactElement {
  const {filters, onChangeFilters} = filterProps;
  const {t} = useLocale();
  const sortSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const scaledWidth = useWindowDimensions().width / useFontScale();
  const hasIcons = scaledWidth >= MIN_WIDTH_FOR_ICONS;
  const hasFiltersLabel = scaledWidth >= MIN_WIDTH_FOR_FILTERS_LABEL;
  const hasSheetFilter = hasExcludingFilter({...filters, isOpenNow: false});
  const sortName = t(`providerList.sortOrders.${sortOrder}`);

  return (
    <>
      <Row wrap={hasFiltersLabel} style={styles.bar}>
        <Chip
          trailingIcon="chevron-down"
          label={sortName}
          aria-label={`${t('providerList.sortBy')}: ${sortName}`}
          onPress={sortSheet.onOpen}
          style={[styles.chip, styles.sortChip]}
        />
        <Chip
          role="checkbox"
          icon={hasIcons ? 'clock-outline' : undefined}
          label={t('providerList.openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => onChangeFilters({...filters, isOpenNow: !filters.isOpenNow})}
          style={styles.chip}
        />
        {!hasFiltersLabel ? (
          <IconButton
            icon="tune-variant"
            variant={hasSheetFilter ? 'tinted' : 'surface'}
            label={t('providerList.filters')}
            onPress={filterSheet.onOpen}
          />
        ) : (
          <Chip
            icon={hasIcons ? 'tune-variant' : undefined}
            label={t('providerList.filters')}
            isSelected={hasSheetFilter}
            onPress={filterSheet.onOpen}
            style={styles.chip}
          />
        )}
      </Row>
      <OptionSheet
        {...sortSheet}
        title={t('providerList.sortBy')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`providerList.sortOrders.${value}`),
          description: value === 'recommended' ? t('providerList.recommendedHint') : undefined,
        }))}
        selectedValue={sortOrder}
        onSelect={onSelectSortOrder}
      />
      {filterSheet.isOpen && <FilterSheet {...filterProps} onClose={filterSheet.onClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 6, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
  chip: {flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm},
  sortChip: {flexShrink: 1},
});
