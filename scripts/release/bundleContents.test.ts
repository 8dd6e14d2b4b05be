import { checkSources } from './bundleContents';

it.each([
  'dev/fakeAudioPlayer.ts',
  'test/fakes/fakeClock.ts',
  'src/domain/streak.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', (source) => {
  expect(() => checkSources(['src/App.tsx', source])).toThrow(source);
});

it("accepts a library's own dev directory", () => {
  expect(() => checkSources(['src/App.tsx', 'node_modules/library/dev/index.js'])).not.toThrow();
});

it('rejects paths that are not relative to the repository root', () => {
  expect(() => checkSources(['../app/src/App.tsx'])).toThrow('does not list src/App.tsx');
});
