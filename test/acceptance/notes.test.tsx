import { screen } from '@testing-library/react-native';

import { getNoteField, openPitching, writeNote } from '../steps/browse';
import { pressButton, renderApp, restartApp } from '../renderApp';

describe.each([
  { name: 'letters', typed: 'a', stored: 'a' },
  { name: 'emoji', typed: '🔥', stored: '🔥' },
  { name: 'decomposed accents', typed: 'e\u0301', stored: '\u00e9' },
])('check 12, notes, with $name', ({ typed, stored }) => {
  it('a note of 281 characters cannot be saved', () => {
    const app = renderApp();
    writeNote(typed.repeat(281));

    pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('281 / 280')).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue(typed.repeat(281));
    expect(app.getState().notes).toEqual({});
  });

  it('a note of 280 characters persists after a restart', () => {
    const app = renderApp();
    writeNote(typed.repeat(280));
    pressButton('Save');

    restartApp(app);
    openPitching();

    expect(screen.getByText(stored.repeat(280))).toBeOnTheScreen();
  });
});
