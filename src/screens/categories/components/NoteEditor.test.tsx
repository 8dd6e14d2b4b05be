import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { getNoteField, writeNote } from '../../../../test/steps/browse';
import { pressButton, renderApp } from '../../../../test/renderApp';

const SEED = { notes: { pitching_fastball: 'Stored' } };

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

it('shows a saved note in its row, as plain text', () => {
  renderApp();
  writeNote('*Ask* {{name}} $t(common.back)');

  pressButton('Save');

  expect(screen.getByText('*Ask* {{name}} $t(common.back)')).toBeOnTheScreen();
});

it('deletes a note whose text is cleared', () => {
  const app = renderApp({ seed: SEED });
  writeNote(' ');

  pressButton('Delete note');

  expect(app.getState().notes).toEqual({});
});

it('says how many characters to remove', () => {
  renderApp();

  writeNote('a'.repeat(283));

  expect(screen.getByText('3 characters too many')).toBeOnTheScreen();
});

it('closes without a question when the draft is unchanged', () => {
  renderApp({ seed: SEED });
  writeNote('Stored');

  pressButton('Cancel');

  expect(screen.queryByRole('heading', { name: 'Your note' })).not.toBeOnTheScreen();
});

it.each([
  ['a tap outside the sheet', () => pressButton('Close')],
  ['Android’s Back', pressAndroidBack],
])('keeps the draft after %s, even when repeated', (_, dismiss) => {
  renderApp();
  writeNote('Draft');

  dismiss();
  dismiss();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Draft');
});

it('saves the draft after Keep', () => {
  const app = renderApp();
  writeNote('Draft');
  pressButton('Cancel');

  pressButton('Keep');
  pressButton('Save');

  expect(app.getState().notes).toEqual({ pitching_fastball: 'Draft' });
});

it('keeps the stored note after Discard', () => {
  renderApp({ seed: SEED });
  writeNote('Draft');
  pressButton('Cancel');

  pressButton('Discard');

  expect(screen.queryByRole('heading', { name: 'Your note' })).not.toBeOnTheScreen();
  expect(screen.getByText('Stored')).toBeOnTheScreen();
});

it('keeps the draft through a storage failure', () => {
  const app = renderApp();
  writeNote('Draft');

  app.services.progressStore.failNext();
  act(() => app.actions.awardAnswerXp());
  act(() => app.progress.retryStorage());

  expect(getNoteField()).toHaveDisplayValue('Draft');
});
