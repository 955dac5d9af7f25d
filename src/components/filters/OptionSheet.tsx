import type { ReactElement } from 'react';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import type { RowProps } from '../Row';
import { Sheet, type SheetProps } from '../Sheet';

interface Option<Value> extends Pick<RowProps, 'title' | 'icon' | 'tone'> {
  value: Value;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'message'
> {
  options: Option<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons that close their sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Card>
        {options.map(({ value, ...rowProps }) => (
          <ChoiceRow
            key={String(value)}
            {...rowProps}
            control="radio"
            isChecked={value === selectedValue}
            onChange={() => {
              onChange(value);
              sheetProps.onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
