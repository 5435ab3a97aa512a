import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/providers/AppProviders';

import { createFakeDependencies, createFakeStorage } from './fakes';
import { encodeStoredValues } from './storedValues';

/** Runs pending promises and the timers that are due within `elapsedMs`. */
export async function flushUpdates(elapsedMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Renders the real routes at `initialUrl` with fakes handed in, and returns the fakes. */
export async function renderApp(initialUrl, { storedState = {}, ...overrides } = {}) {
  const storage = createFakeStorage(encodeStoredValues(storedState));
  const dependencies = createFakeDependencies({ storage, ...overrides });
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await flushUpdates();
  await flushUpdates();
  return dependencies;
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressControl(name, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

/** Presses a button of the most recent alert. `alertSpy` is a Jest spy on `Alert.alert`. */
export async function pressAlertButton(alertSpy, text) {
  const [, , buttons] = alertSpy.mock.lastCall;
  await act(async () => buttons.find((button) => button.text === text).onPress());
}
