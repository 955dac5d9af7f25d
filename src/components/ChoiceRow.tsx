import type { ReactElement } from 'react';
import { playSelectionHaptic } from '../hooks/feedback';
import { Checkbox } from './Checkbox';
import { Row, type RowProps } from './Row';
import { SwitchIndicator } from './SwitchIndicator';

interface ChoiceRowProps extends Omit<RowProps, 'onPress' | 'trailing' | 'role'> {
  control: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

/** A row that is one checkbox, radio button or switch, so that the whole row is its target. */
export function ChoiceRow({
  control,
  isChecked,
  onChange,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role={control}
      aria-checked={isChecked}
      trailing={
        control === 'switch' ? (
          <SwitchIndicator isOn={isChecked} />
        ) : (
          <Checkbox isChecked={isChecked} isRound={control === 'radio'} />
        )
      }
      onPress={() => {
        playSelectionHaptic();
        return onChange(control === 'radio' || !isChecked);
      }}
    />
  );
}
