import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useProgressAnnouncements } from './useProgressAnnouncements';

test('each quarter is announced once', () => {
  const { rerender } = renderHook(useProgressAnnouncements, { initialProps: 0 });

  [0.1, 0.25, 0.3, 0.6, 0.74, 0.8, 1].forEach((fraction) => rerender(fraction));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['25% done'],
    ['50% done'],
    ['75% done'],
  ]);
});
