import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { RowProps } from '../../components/Row';
import { Sheet, type SheetProps } from '../../components/Sheet';

interface Option<Value> extends Pick<RowProps, 'title' | 'icon' | 'tone'> {
  value: Value;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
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
