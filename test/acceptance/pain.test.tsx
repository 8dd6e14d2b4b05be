import { screen } from '@testing-library/react-native';

import { FAKE_CLIP_DURATION_MS } from '../fakes/fakeServices';
import { pressCheckbox } from '../steps/pain';
import { advanceTime, pressButton, pressRadio, renderApp } from '../renderApp';

it('where does it hurt: seven taps from Home speak the elbow, when and since when in English', () => {
  const app = renderApp({ seed: { profile: { direction: 'es_to_en' } } });

  pressButton(/^Frases rápidas/);
  pressButton(/^¿Dónde te duele\?/);
  pressRadio('Codo derecho');
  pressButton(/^Adentro/);
  pressCheckbox('Al tirar');
  pressRadio('Ayer');
  pressButton('Decirlo en inglés');
  advanceTime(3 * FAKE_CLIP_DURATION_MS);

  expect(screen.getByText('The inside of my right elbow hurts.')).toBeOnTheScreen();
  expect(screen.getByText('Me duele la parte de adentro del codo derecho.')).toBeOnTheScreen();
  expect(app.services.audioPlayer.playedFiles).toEqual([
    'en/pain_right_elbow_inside.mp3',
    'en/pain_trigger_throwing.mp3',
    'en/pain_onset_yesterday.mp3',
  ]);
});
