import { checkClipsAreBundled, checkResourceNames } from './audioAssets';

it('rejects clips whose names differ only by a hyphen', () => {
  expect(() => checkResourceNames(['en/home-run.mp3', 'en/homerun.mp3'])).toThrow('en_homerun');
});

it('accepts one file name in two directories', () => {
  expect(() => checkResourceNames(['en/strike.mp3', 'es/strike.mp3'])).not.toThrow();
});

it('rejects a bundle that lacks a clip', () => {
  const bundle = {
    platform: 'ios',
    codePath: 'unused',
    sourceMapPath: 'unused',
    assetDirectory: __dirname,
  } as const;

  expect(() => checkClipsAreBundled(['en/strike.mp3'], bundle)).toThrow('en/strike.mp3');
});
