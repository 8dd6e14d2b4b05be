import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { RESULT_INPUT_DELAY_MS } from '../src/components/result/ResultFooter';
import {
  createTestRuntime,
  killProcess,
  type TestRuntime,
  type TestRuntimeOptions,
} from './createTestRuntime';

export function renderApp(options?: TestRuntimeOptions) {
  const runtime = createTestRuntime(options);
  render(<App runtime={runtime} />);
  return runtime;
}

/** Launches the app again on what `runtime` stored. */
export function restartApp(runtime: TestRuntime) {
  screen.unmount();
  return renderApp(killProcess(runtime));
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Waits until the footer of a result screen accepts touches, then presses its button. */
export function pressResultButton(name: string) {
  advanceTime(RESULT_INPUT_DELAY_MS);
  pressButton(name);
}

export function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Runs the task in which `usePendingNavigation` navigates. */
export function completeNavigation() {
  advanceTime(0);
}

export function pressTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  completeNavigation();
}

export function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function setForeground(runtime: TestRuntime, isForeground: boolean) {
  act(() => runtime.services.lifecycle.setForeground(isForeground));
}
