import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, navigateTo } from './appDriver.tsx';

export async function openSettings(backend, launchOptions) {
  const device = await launchApp(backend, launchOptions);
  await navigateTo('Settings');
  return device;
}

export async function tapVersionLine(tapCount) {
  const versionLine = await screen.findByText('Sidelight 1.0.0');
  for (let index = 0; index < tapCount; index++) fireEvent.press(versionLine);
}

export async function setAppActive(isActive) {
  await act(async () => focusManager.setFocused(isActive));
}
