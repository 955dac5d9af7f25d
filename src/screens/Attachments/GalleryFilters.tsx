import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionSheet } from '../../components/filters/OptionSheet';
import { SheetPill } from '../../components/filters/SheetPill';
import { Pill, PillBar } from '../../components/Pill';
import { SPACING } from '../../constants/layout';
import type { CategoryTotal, GalleryOrder, GalleryQuery } from '../../types/gallery';
import { CATEGORY_OPTIONS, DEFAULT_ORDER, ORDER_OPTIONS } from './galleryOptions';

interface GalleryFiltersProps {
  query: GalleryQuery;
  totals: CategoryTotal[];
  onChange: (query: GalleryQuery) => void;
}

export function GalleryFilters({ query, totals, onChange }: GalleryFiltersProps): ReactElement {
  const categoryOptions = CATEGORY_OPTIONS.filter(({ category }) =>
    totals.some((total) => total.category === category),
  );
  const orderTitle = ORDER_OPTIONS.find(({ value }) => value === query.order)?.title;
  return (
    <View style={styles.filters}>
      <PillBar>
        <SheetPill
          name="Sort"
          value={query.order === DEFAULT_ORDER ? null : orderTitle}
          renderSheet={(sheetProps) => (
            <OptionSheet<GalleryOrder>
              {...sheetProps}
              title="Sort attachments"
              options={ORDER_OPTIONS}
              selectedValue={query.order}
              onChange={(order) => onChange({ ...query, order })}
            />
          )}
        />
        {[{ category: null, label: 'All' }, ...categoryOptions].map(({ category, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={query.category === category}
            onPress={() => onChange({ ...query, category })}
          />
        ))}
      </PillBar>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACING.xs },
});
