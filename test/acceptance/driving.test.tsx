import { screen } from '@testing-library/react-native';

import { advanceTracks, LESSON_TRACK_COUNT, startDrive } from '../steps/driving';
import { renderApp, setForeground } from '../renderApp';

it('check 6, driving mode: with the screen locked, four rounds play and a driving record is stored', () => {
  const app = renderApp();
  const { playedFiles } = app.services.audioPlayer;
  startDrive();

  setForeground(app, false);
  advanceTracks(LESSON_TRACK_COUNT);

  expect(playedFiles).toHaveLength(LESSON_TRACK_COUNT);
  expect(playedFiles.filter((file) => file.includes('driving_round'))).toEqual(
    [1, 2, 3, 4].map((round) => `en/driving_round_${round}.mp3`),
  );
  expect(app.getSessionRecords()).toMatchObject([
    { type: 'driving', categoryId: 'first_words', xpEarned: 30 },
  ]);
  setForeground(app, true);
  expect(screen.getByLabelText('XP earned: +30')).toBeOnTheScreen();
});
