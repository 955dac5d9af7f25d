import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Pill, PillBar } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import type { CategoryTotal, GalleryOrder, GalleryQuery } from '../../types/gallery';
import { CATEGORY_OPTIONS, ORDER_LABELS } from './galleryOptions';

interface GalleryFiltersProps {
  query: GalleryQuery;
  totals: CategoryTotal[];
  onChange: (query: GalleryQuery) => void;
}

export function GalleryFilters({ query, totals, onChange }: GalleryFiltersProps): ReactElement {
  const [isSorting, setIsSorting] = useState(false);
  const options = CATEGORY_OPTIONS.filter(({ category }) =>
    totals.some((total) => total.category === category),
  );

  function changeOrder(order: GalleryOrder): void {
    setIsSorting(false);
    onChange({ ...query, order });
  }

  return (
    <>
      <PillBar>
        <Pill
          label="Sort"
          accessibilityLabel={`Sort: ${ORDER_LABELS[query.order]}`}
          trailingIcon="chevron-down"
          isSelected={false}
          onPress={() => setIsSorting(true)}
        />
        {[{ category: null, label: 'All' }, ...options].map(({ category, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={query.category === category}
            onPress={() => onChange({ ...query, category })}
          />
        ))}
      </PillBar>
      <Sheet isVisible={isSorting} onClose={() => setIsSorting(false)} title="Sort attachments">
        <Card>
          {(Object.keys(ORDER_LABELS) as GalleryOrder[]).map((order) => (
            <ChoiceRow
              key={order}
              control="radio"
              title={ORDER_LABELS[order]}
              isChecked={order === query.order}
              onChange={() => changeOrder(order)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
