import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { createNativeDragSource, FILE_PREPARATION_DELAY_MS } from './NativeDragSource';

const DragSource = createNativeDragSource((props) => <View testID="native-view" {...props} />);
const FILE = { path: '/temporary/Lease.eml', mimeType: 'message/rfc822' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function touchRow(createFile) {
  render(
    <DragSource createFile={createFile} onDragRefused={() => {}}>
      <Text>Row</Text>
    </DragSource>,
  );
  fireEvent(screen.getByText('Row'), 'touchStart');
}

const waitForPreparationDelay = () =>
  act(() => jest.advanceTimersByTimeAsync(FILE_PREPARATION_DELAY_MS));
const endTouch = () => fireEvent(screen.getByText('Row'), 'touchEnd');
const getFilePath = () => screen.getByTestId('native-view').props.filePath;

test('a long press passes its file to the native view', async () => {
  touchRow(async () => FILE);

  await waitForPreparationDelay();

  expect(getFilePath()).toBe(FILE.path);
});

test('a tap writes no file', async () => {
  const createFile = jest.fn();
  touchRow(createFile);

  endTouch();
  await waitForPreparationDelay();

  expect(createFile).not.toHaveBeenCalled();
});

test('the file path is cleared when the touch ends', async () => {
  touchRow(async () => FILE);
  await waitForPreparationDelay();

  endTouch();

  expect(getFilePath()).toBe('');
});

test('a file that is ready only after its touch has ended is not dragged', async () => {
  let resolveFile;
  touchRow(() => new Promise((resolve) => (resolveFile = resolve)));
  await waitForPreparationDelay();
  endTouch();

  await act(async () => resolveFile(FILE));

  expect(getFilePath()).toBe('');
});

test('a file that cannot be written gives the native view no path', async () => {
  touchRow(() => Promise.reject(new Error('The disk is full')));

  await waitForPreparationDelay();

  expect(getFilePath()).toBe('');
});
