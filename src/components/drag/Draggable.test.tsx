import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { createFakeDragSource } from '../../../dev/fakeDragSource';
import { AppContext } from '../../contexts/AppContext';
import { Draggable } from './Draggable';

const FILE = { path: '/temporary/Lease.eml', mimeType: 'message/rfc822' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function longPressRow(DragSource) {
  const onFallback = jest.fn();
  render(
    <AppContext value={{ views: { DragSource } }}>
      <Draggable createFile={async () => FILE} onFallback={onFallback}>
        {(onLongPress) => <Pressable testID="row" onLongPress={onLongPress} />}
      </Draggable>
    </AppContext>,
  );
  fireEvent(screen.getByTestId('row'), 'touchStart');
  fireEvent(screen.getByTestId('row'), 'longPress');
  await act(() => jest.runAllTimersAsync());
  return onFallback;
}

test('a long press drags the file into an app that accepts it', async () => {
  const drag = createFakeDragSource();
  drag.setAcceptsDrop(true);

  const onFallback = await longPressRow(drag.DragSource);

  expect(drag.droppedFiles).toEqual([FILE]);
  expect(onFallback).not.toHaveBeenCalled();
});

test('a refused drag calls the fallback', async () => {
  expect(await longPressRow(createFakeDragSource().DragSource)).toHaveBeenCalledTimes(1);
});

test('a long press calls the fallback where the system has no drag', async () => {
  expect(await longPressRow(null)).toHaveBeenCalledTimes(1);
});
