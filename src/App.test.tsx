import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createTestRuntime } from '../test/createTestRuntime';
import { createDrivingOptions } from '../test/drivingFixtures';
import { advanceTime, pressTab, renderApp } from '../test/renderApp';
import { App } from './App';

it('renders nothing on an active-time tick that changes no displayed value', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App runtime={createTestRuntime()} />
    </Profiler>,
  );
  ['Categories', 'Games', 'Progress', 'Home'].forEach(pressTab);
  advanceTime(10_000);
  onRender.mockClear();

  advanceTime(10_000);

  expect(onRender).not.toHaveBeenCalled();
});

it('opens on a drive that is still playing when Android recreates the activity', () => {
  const runtime = createTestRuntime();
  runtime.drivingRunner.start(createDrivingOptions({ source: { categoryId: 'pitching' } }));

  render(<App runtime={runtime} />);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('applies the stored appearance to native controls', () => {
  const app = renderApp({ seed: { profile: { appearance: 'dark' } } });

  expect(app.services.setNativeAppearance).toHaveBeenCalledWith('dark');
});

it('shows on Home what changed while another screen covered it', () => {
  const app = renderApp();
  pressTab('Games');
  act(() => app.actions.awardAnswerXp());

  pressTab('Home');

  expect(screen.getByText('490 XP to Low A')).toBeOnTheScreen();
});
