import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';

import { createTestPlatform } from './nativePlatform';

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launchApp(path, platformOverrides) {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path === '' ? null : `slopewise://${path}`);
  render(<App platform={createTestPlatform(platformOverrides)} />);
  await advanceTime(500);
  await advanceTime(500);
}

export async function pressText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await advanceTime(500);
}
