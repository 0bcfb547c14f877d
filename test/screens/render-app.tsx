import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { usePromptStore } from '@/components/overlays/prompts';
import { AppProviders } from '@/components/startup/AppProviders';
import type { Ports } from '@/ports';
import { hideToast } from '@/state/toast';

import type { TestContext } from '../test-context';

/** Runs the timers of the next `durationMs`, and the queries and renders that they start. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders the real routes at `initialUrl`, on the install of a `TestContext`. */
export async function renderApp({ ports }: { ports: Ports }, initialUrl = '/') {
  hideToast();
  usePromptStore.setState({ prompt: null });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders ports={ports}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Taps the topmost control whose label, or one of whose texts, is `name`. */
export async function tapControl(name: string | RegExp) {
  const controls = await screen.findAllByRole(/^(button|radio|checkbox|tab)$/, { name });
  fireEvent.press(controls.at(-1)!);
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1)!, text);
  await advanceTime();
}

export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}

/** Chooses `value` in the date or time picker that is open. */
export async function answerPicker({ ports: { dateTimePicker } }: TestContext, value: string | null) {
  await waitFor(() => expect(dateTimePicker.openDialogs).toHaveLength(1));
  dateTimePicker.openDialogs.pop()!.resolveDialog(value);
  await advanceTime();
}

/** Waits until the focused screen displays `text` at least once. */
export async function expectText(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

/** Waits until an element of the focused screen has the accessibility label `label`. */
export async function expectLabel(label: string | RegExp) {
  expect(await screen.findAllByLabelText(label)).not.toHaveLength(0);
}
