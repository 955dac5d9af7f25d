import type { ReactElement } from 'react';
import type { PressHandler } from '../hooks/useAsyncPress';
import { Card } from './Card';
import { Row, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

interface SheetAction extends Pick<
  RowProps,
  'title' | 'caption' | 'icon' | 'isDestructive' | 'isLocked'
> {
  onPress: PressHandler;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'message'> {
  actions: SheetAction[];
}

/** A menu. It closes before the chosen action runs, so that the action can open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Card>
        {actions.map(({ onPress, ...rowProps }) => (
          <Row
            key={rowProps.title}
            {...rowProps}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              return onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
