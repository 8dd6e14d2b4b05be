import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../renderApp';

export function openPain() {
  pressButton(/^Quick Phrases/);
  pressButton(/^Where does it hurt\?/);
}

export function pressCheckbox(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}
