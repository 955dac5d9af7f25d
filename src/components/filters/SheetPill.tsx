import { useState, type ReactElement } from 'react';
import type { IconName } from '../../constants/itemKinds';
import { Pill } from '../Pill';
import type { SheetProps } from '../Sheet';

interface SheetPillProps {
  name: string;
  /** Replaces `name` and highlights the pill. */
  value?: string | null;
  trailingIcon?: IconName;
  renderSheet: (sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>) => ReactElement;
}

/** A pill whose value is chosen in a sheet. */
export function SheetPill({
  name,
  value,
  trailingIcon = 'chevron-down',
  renderSheet,
}: SheetPillProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Pill
        label={value ?? name}
        accessibilityLabel={value ? `${name}: ${value}` : name}
        isSelected={Boolean(value)}
        trailingIcon={trailingIcon}
        onPress={() => setIsVisible(true)}
      />
      {renderSheet({ isVisible, onClose: () => setIsVisible(false) })}
    </>
  );
}
