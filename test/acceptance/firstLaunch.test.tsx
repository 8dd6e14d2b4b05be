import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp } from '../renderApp';

it('check 1, first launch: a Spanish device preselects Spanish to English and opens Home in Spanish', () => {
  renderApp({ seed: null, services: { deviceLocale: 'es-DO' } });
  expect(screen.getByRole('radio', { name: /Hablo español/ })).toBeChecked();

  pressButton('Continuar');

  expect(screen.getByRole('button', { name: /Empezar a entrenar/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('0 días seguidos')).toBeOnTheScreen();
});

it('takes the interface language from the chosen card, not from the device', () => {
  renderApp({ seed: null, services: { deviceLocale: 'es-DO' } });

  fireEvent.press(screen.getByRole('radio', { name: /I speak English/ }));
  pressButton('Continue');

  expect(screen.getByRole('button', { name: /Start Training/ })).toBeOnTheScreen();
});

it('opens Home directly on the second launch', () => {
  const app = renderApp({ seed: null });
  pressButton('Continue');

  restartApp(app);

  expect(screen.getByRole('button', { name: /Start Training/ })).toBeOnTheScreen();
});

it('hides the splash screen', () => {
  const app = renderApp({ seed: null });

  expect(app.services.hideSplashScreen).toHaveBeenCalled();
});
