import { createTestRuntime } from '../../test/createTestRuntime';
import { FAKE_CLIP_DURATION_MS } from '../../test/fakes/fakeServices';

it('plays at the speed chosen in Settings', () => {
  const { clipPlayer, services } = createTestRuntime({ seed: { profile: { audioRate: 1.25 } } });

  clipPlayer.playClip('a.mp3');

  expect(services.audioPlayer.playedRates).toEqual([1.25]);
});

it('continues a sequence past a missing file', () => {
  const { clipPlayer, services } = createTestRuntime();
  services.audioPlayer.missingFiles.add('b.mp3');

  clipPlayer.playSequence(['a.mp3', 'b.mp3', 'c.mp3']);
  jest.advanceTimersByTime(2 * FAKE_CLIP_DURATION_MS);

  expect(services.audioPlayer.playedFiles).toEqual(['a.mp3', 'c.mp3']);
});

it('drops the rest of a sequence when another clip starts', () => {
  const { clipPlayer, services } = createTestRuntime();
  clipPlayer.playSequence(['a.mp3', 'b.mp3']);

  clipPlayer.playClip('c.mp3');
  jest.advanceTimersByTime(3 * FAKE_CLIP_DURATION_MS);

  expect(services.audioPlayer.playedFiles).toEqual(['a.mp3', 'c.mp3']);
});

it('stops when the app goes to the background', () => {
  const { clipPlayer, services } = createTestRuntime();
  clipPlayer.playClip('a.mp3');

  services.lifecycle.setForeground(false);

  expect(services.audioPlayer.isPlaying()).toBe(false);
});

it('stops when a write fails', () => {
  const { clipPlayer, services, actions } = createTestRuntime();
  clipPlayer.playClip('a.mp3');

  services.progressStore.failNext('write');
  actions.awardAnswerXp();

  expect(services.audioPlayer.isPlaying()).toBe(false);
});
