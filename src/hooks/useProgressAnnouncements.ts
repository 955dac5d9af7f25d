import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatPercent } from '../utils/format';

const STEP_COUNT = 4;

/** Announces to a screen reader each quarter that `fraction` passes. The caller announces the end. */
export function useProgressAnnouncements(fraction: number): void {
  const step = Math.floor(fraction * STEP_COUNT);
  useEffect(() => {
    if (step > 0 && step < STEP_COUNT) {
      AccessibilityInfo.announceForAccessibility(`${formatPercent(step / STEP_COUNT)} done`);
    }
  }, [step]);
}
