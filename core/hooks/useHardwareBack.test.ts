import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

test('a new onBack is called through the first subscription', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { rerender } = renderHook(useHardwareBack, { initialProps: jest.fn() });
  const onBack = jest.fn();
  rerender(onBack);
  addListener.mock.calls[0][1]();
  expect(addListener).toHaveBeenCalledTimes(1);
  expect(onBack).toHaveBeenCalled();
});
