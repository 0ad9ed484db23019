import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './use-announcement';

const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('queues the announcement on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderHook(() => useAnnouncement('Too long'));

  expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith('Too long', { queue: true });
});

test('announces each change of text on Android, and no render without one', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

  for (const text of ['Empty', 'Empty', undefined, 'Empty', 'Too long']) rerender(text);

  expect(announceForAccessibility.mock.calls).toEqual([['Empty'], ['Empty'], ['Too long']]);
});
