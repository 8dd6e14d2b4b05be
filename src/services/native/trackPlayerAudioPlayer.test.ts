import { Event } from 'react-native-track-player';

import { SPEECH_DURATION_MS } from '../../../test/fakes/nativePlayerMock';
import { installTrackPlayerMock, OPERATING_SYSTEMS } from '../../../test/fakes/trackPlayerMock';
import type { AudioPlayerEvents } from '../AudioPlayer';
import { createTrackPlayerAudioPlayer } from './trackPlayerAudioPlayer';

jest.mock(
  'react-native-track-player',
  () => jest.requireActual('../../../test/fakes/trackPlayerMock').library,
);
// `require.context` exists only in Metro.
jest.mock('./audioAssets', () => ({
  findAudioAsset: (file: string) => (file === 'unbundled' ? undefined : file),
}));

function createTracks(...files: string[]) {
  return files.map((file) => ({ file, title: 'Round 1', subtitle: 'Pitching' }));
}

function setUp(os: (typeof OPERATING_SYSTEMS)[number]) {
  const native = installTrackPlayerMock(os);
  const audioPlayer = createTrackPlayerAudioPlayer();

  function recordEvents<Name extends keyof AudioPlayerEvents>(name: Name) {
    const events: AudioPlayerEvents[Name][] = [];
    audioPlayer.addListener(name, (event) => events.push(event));
    return events;
  }

  async function startQueue(...files: string[]) {
    audioPlayer.playQueue(createTracks(...files), 1);
    await native.flushEvents();
  }

  return { native, audioPlayer, recordEvents, startQueue };
}

afterEach(() => jest.restoreAllMocks());

describe.each(OPERATING_SYSTEMS)('on %s', (os) => {
  it('does not set up the native player before the first clip', async () => {
    const { native, audioPlayer } = setUp(os);

    audioPlayer.stop();
    await native.flushEvents();

    expect(native.phone.setupOptions).toBeUndefined();
  });

  it('uses a native player that was set up before a JavaScript reload', async () => {
    const { native, audioPlayer } = setUp(os);
    await native.api.setupPlayer({});

    audioPlayer.play('a', 1);
    await native.flushEvents();

    expect(native.player.isAudible()).toBe(true);
  });

  describe('a clip', () => {
    it('plays at its rate and emits ended', async () => {
      const { native, audioPlayer, recordEvents } = setUp(os);
      const endedEvents = recordEvents('ended');

      audioPlayer.play('a', 0.75);
      await native.advanceTime(SPEECH_DURATION_MS / 0.75);

      expect(native.player).toMatchObject({ playedUrls: ['a'], rate: 0.75 });
      expect(endedEvents).toHaveLength(1);
    });

    it('does not enable the media notification', async () => {
      const { native, audioPlayer } = setUp(os);

      audioPlayer.play('a', 1);
      await native.flushEvents();

      expect(native.phone.options).toBeUndefined();
    });

    it('is dropped when another replaces it before it loads', async () => {
      const { native, audioPlayer } = setUp(os);

      audioPlayer.play('a', 1);
      audioPlayer.play('b', 1);
      await native.advanceTime(5000);

      expect(native.player.playedUrls).toEqual(['b']);
    });

    it('starts without delay after the previous clip was stopped', async () => {
      const { native, audioPlayer } = setUp(os);
      audioPlayer.play('a', 1);
      await native.advanceTime(500);
      audioPlayer.stop();
      await native.flushEvents();

      audioPlayer.play('b', 1);
      await native.flushEvents();

      expect(native.player.tracks).toMatchObject([{ url: 'b' }]);
      expect(native.player.isAudible()).toBe(true);
    });

    it('does not receive the ended event of the clip that it replaced', async () => {
      const { native, audioPlayer, recordEvents } = setUp(os);
      const endedEvents = recordEvents('ended');
      audioPlayer.play('a', 1);
      await native.flushEvents();

      native.player.render(SPEECH_DURATION_MS);
      audioPlayer.play('b', 1);
      await native.flushEvents();

      expect(endedEvents).toEqual([]);
    });

    it.each(['corrupt', 'unbundled'])('emits one error and no ended when %s', async (file) => {
      const { native, audioPlayer, recordEvents } = setUp(os);
      const [errorEvents, endedEvents] = [recordEvents('error'), recordEvents('ended')];
      native.player.failingUrls.add('corrupt');

      audioPlayer.play(file, 1);
      await native.advanceTime(1000);

      expect(errorEvents).toEqual([{ file }]);
      expect(endedEvents).toEqual([]);
    });

    it('survives the reset of the queue that was stopped before it', async () => {
      const { native, audioPlayer, startQueue } = setUp(os);
      await startQueue('a', 'b');
      audioPlayer.stop();
      await native.flushEvents();

      audioPlayer.play('c', 1);
      await native.advanceTime(1000);

      expect(native.player.playedUrls).toEqual(['c']);
    });
  });

  describe('a queue', () => {
    it('reports each index, including those of appended tracks', async () => {
      const { native, audioPlayer, recordEvents, startQueue } = setUp(os);
      const indexEvents = recordEvents('activeIndexChanged');
      await startQueue('a', 'b');

      audioPlayer.appendToQueue(createTracks('c'));
      await native.advanceTime(3 * SPEECH_DURATION_MS);

      expect(indexEvents).toEqual([{ index: 0 }, { index: 1 }, { index: 2 }]);
    });

    it('passes its text to the lock screen', async () => {
      const { native, startQueue } = setUp(os);

      await startQueue('a');

      expect(native.player.tracks).toEqual([{ url: 'a', title: 'Round 1', artist: 'Pitching' }]);
    });

    it('is removed from the native player after it ends', async () => {
      const { native, startQueue } = setUp(os);
      await startQueue('a');

      await native.advanceTime(SPEECH_DURATION_MS + 1000);

      expect(native.player.tracks).toEqual([]);
    });

    it('emits progress once a second', async () => {
      const { native, recordEvents, startQueue } = setUp(os);
      const progressEvents = recordEvents('progress');
      await startQueue('a', 'b', 'c');

      await native.advanceTime(3000);

      expect(progressEvents).toHaveLength(3);
    });

    it('emits no progress while paused', async () => {
      const { native, audioPlayer, recordEvents, startQueue } = setUp(os);
      const progressEvents = recordEvents('progress');
      await startQueue('a');
      audioPlayer.pause();
      await native.flushEvents();

      await native.emitNativeEvent(Event.PlaybackProgressUpdated);

      expect(progressEvents).toEqual([]);
    });

    it('continues after failing tracks and reports each once', async () => {
      const { native, recordEvents, startQueue } = setUp(os);
      const errorEvents = recordEvents('error');
      native.player.failingUrls.add('corrupt');
      await startQueue('a', 'corrupt', 'unbundled', 'b', 'c');

      await native.advanceTime(3 * SPEECH_DURATION_MS);

      expect(native.player.playedUrls).toEqual(['a', 'b', 'c']);
      expect(errorEvents).toEqual([{ file: 'corrupt' }, { file: 'unbundled' }]);
    });

    it('ends when its last track fails', async () => {
      const { native, recordEvents, startQueue } = setUp(os);
      const endedEvents = recordEvents('ended');
      await startQueue('a', 'unbundled');

      await native.advanceTime(SPEECH_DURATION_MS);

      expect(endedEvents).toHaveLength(1);
    });

    it('keeps playing after a skip while a track is loading', async () => {
      const { native, audioPlayer, startQueue } = setUp(os);
      await startQueue('a', 'b', 'c');

      audioPlayer.skipToIndex(2);
      await native.advanceTime(500);

      expect(native.player.playedUrls).toEqual(['c']);
    });

    it('stays paused after a skip', async () => {
      const { native, audioPlayer, startQueue } = setUp(os);
      await startQueue('a', 'b');

      audioPlayer.pause();
      audioPlayer.skipToIndex(1);
      await native.advanceTime(500);

      expect(native.player).toMatchObject({ index: 1, playedUrls: [] });
    });

    it('does not mistake its own pause for one by the system', async () => {
      const { native, audioPlayer, recordEvents, startQueue } = setUp(os);
      const events = [recordEvents('pausedBySystem'), recordEvents('interrupted')];
      await startQueue('a');

      audioPlayer.pause();
      audioPlayer.resume();
      await native.flushEvents();

      expect(events.flat()).toEqual([]);
    });

    it('emits pausedBySystem when the headphones are unplugged', async () => {
      const { native, recordEvents, startQueue } = setUp(os);
      const pauseEvents = recordEvents('pausedBySystem');
      await startQueue('a');

      await native.unplugHeadphones();

      expect(pauseEvents).toHaveLength(1);
    });

    it.each([
      [Event.RemotePlay, 'play'],
      [Event.RemotePause, 'pause'],
      [Event.RemoteNext, 'next'],
    ])('forwards %s as the command %s', async (event, command) => {
      const { native, recordEvents, startQueue } = setUp(os);
      const commandEvents = recordEvents('remoteCommand');
      await startQueue('a');

      await native.emitNativeEvent(event);

      expect(commandEvents).toEqual([{ command }]);
    });
  });
});

describe('when Android refuses the setup in the background', () => {
  async function failSetup() {
    jest.spyOn(console, 'warn').mockImplementation();
    const context = setUp('android');
    const errorEvents = context.recordEvents('error');
    context.native.phone.isForeground = false;
    context.audioPlayer.play('a', 1);
    await context.native.flushEvents();
    return { ...context, errorEvents };
  }

  it('emits error', async () => {
    const { errorEvents } = await failSetup();

    expect(errorEvents).toEqual([{ file: 'a' }]);
  });

  it('retries the setup for the next clip', async () => {
    const { native, audioPlayer } = await failSetup();

    native.phone.isForeground = true;
    audioPlayer.play('b', 1);
    await native.advanceTime(500);

    expect(native.player.playedUrls).toEqual(['b']);
  });
});
