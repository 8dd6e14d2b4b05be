import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

export function openPain() {
  pressButton(/^Quick Phrases/);
  pressButton(/^Where does it hurt\?/);
}

export function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export function pressCheckbox(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}
