import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeProgressStore } from '../../../test/fakes/fakeProgressStore';
import { pressButton, renderApp } from '../../../test/renderApp';
import { answerQuestion, reachQuiz } from '../../../test/steps/training';

function renderWithValue(key: string, value: string) {
  return renderApp({
    seed: null,
    services: { progressStore: createFakeProgressStore([[key, value]]) },
  });
}

function typeResetWord(text: string) {
  pressButton('Reset progress');
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), text);
}

it('opens the stored progress when Retry succeeds after a failed read', () => {
  const progressStore = createFakeProgressStore(
    renderApp({ seed: { profile: { xp: 500 } } }).services.progressStore.values,
  );
  screen.unmount();
  progressStore.failNext('read');
  renderApp({ seed: null, services: { progressStore } });

  pressButton('Retry');

  expect(screen.getByText('Low A')).toBeOnTheScreen();
});

it('returns to the same question after Retry', () => {
  const app = renderApp();
  reachQuiz();
  app.services.progressStore.failNext('write');
  answerQuestion(true);

  pressButton('Retry');

  expect(screen.getByText('Base hit!')).toBeOnTheScreen();
});

it('says so when Retry fails again', () => {
  renderWithValue('profile', '{');

  pressButton('Retry');

  expect(screen.getByText('That didn’t work yet.')).toBeOnTheScreen();
});

it('asks for an update when the data is from a newer version', () => {
  renderWithValue('schemaVersion', '2');

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});

it.each([' reset ', 'BORRAR'])(
  'resets an unreadable profile to onboarding when "%s" is typed',
  (text) => {
    renderWithValue('profile', '{');

    typeResetWord(text);
    pressButton('Erase everything');

    expect(screen.getByRole('radio', { name: /I speak English/ })).toBeOnTheScreen();
  },
);

it('does not reset without the typed word', () => {
  renderWithValue('profile', '{');

  typeResetWord('rese');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

it("keeps Android's Back from the covered screen until Retry succeeds", () => {
  const { actions, services } = renderApp();
  services.progressStore.failNext('write');
  act(() => actions.awardAnswerXp());
  const restoreBack = services.redirectBackToExit.mock.results[0].value;
  expect(restoreBack).not.toHaveBeenCalled();

  pressButton('Retry');

  expect(restoreBack).toHaveBeenCalled();
});
