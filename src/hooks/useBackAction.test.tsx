import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackAction } from './useBackAction';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const listeners = new Set();

/** Android asks the newest listener first. Returns whether one handled the press. */
function pressBack() {
  return [...listeners].reverse().some((listener) => listener());
}

function renderBackAction(action) {
  return renderHook(useBackAction, { initialProps: action });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  useIsFocused.mockReturnValue(true);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('the back button runs the current action', () => {
  const currentAction = jest.fn();
  renderBackAction(jest.fn()).rerender(currentAction);

  pressBack();

  expect(currentAction).toHaveBeenCalledTimes(1);
});

test('a render does not put an earlier action before a later one', () => {
  const earlierHook = renderBackAction(jest.fn());
  const laterAction = jest.fn();
  renderBackAction(laterAction);
  earlierHook.rerender(jest.fn());

  pressBack();

  expect(laterAction).toHaveBeenCalledTimes(1);
});

test('a covered screen leaves the back button to the navigator', () => {
  useIsFocused.mockReturnValue(false);
  renderBackAction(jest.fn());

  expect(pressBack()).toBe(false);
});

test('a null action leaves the back button to the navigator', () => {
  renderBackAction(null);

  expect(pressBack()).toBe(false);
});
