import { fireEvent, screen } from '@testing-library/react-native';

import { completeNavigation, pressButton, pressTab } from '../renderApp';

/** These steps operate the English interface. */

export function openPitching() {
  pressTab('Categories');
  pressButton(/^Pitching/);
  completeNavigation();
}

export function getNoteField() {
  return screen.getByPlaceholderText('A tip to remember it by');
}

/** Opens the editor of "fastball", the first item of Pitching, and types `note`. */
export function writeNote(note: string) {
  openPitching();
  pressButton(/^(Add|Edit) note: fastball$/);
  fireEvent.changeText(getNoteField(), note);
}
