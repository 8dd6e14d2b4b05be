import { setUpDrive } from '../../test/setUpDrive';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function setUpStartedDrive() {
  const context = setUpDrive();
  context.startDrive();
  return context;
}

function expectStatus(context: ReturnType<typeof setUpDrive>, status: 'playing' | 'paused') {
  expect(context.getStatus()).toBe(status);
  expect(context.audioPlayer.isPlaying()).toBe(status === 'playing');
}

describe('the controls', () => {
  it('pause and resume the drive', () => {
    const drive = setUpStartedDrive();

    drive.runner.pause();
    expectStatus(drive, 'paused');

    drive.runner.resume();
    expectStatus(drive, 'playing');
  });

  it('pause and resume it from the lock screen', () => {
    const drive = setUpStartedDrive();

    drive.audioPlayer.sendRemoteCommand('pause');
    expectStatus(drive, 'paused');

    drive.audioPlayer.sendRemoteCommand('play');
    expectStatus(drive, 'playing');
  });

  it('skip from the lock screen', () => {
    const drive = setUpStartedDrive();

    drive.audioPlayer.sendRemoteCommand('next');

    expect(drive.getPosition()).toMatchObject({ itemNumber: 1 });
  });

  it('keep a paused drive paused after a skip', () => {
    const drive = setUpStartedDrive();
    drive.runner.pause();

    drive.runner.skip();

    expectStatus(drive, 'paused');
  });
});

describe('an interruption', () => {
  it('pauses the drive until it ends', () => {
    const drive = setUpStartedDrive();

    drive.audioPlayer.beginInterruption();
    expectStatus(drive, 'paused');

    drive.audioPlayer.endInterruption();
    expectStatus(drive, 'playing');
  });

  it('does not resume a drive that the user paused during it', () => {
    const drive = setUpStartedDrive();

    drive.audioPlayer.beginInterruption();
    drive.runner.pause();
    drive.audioPlayer.endInterruption();

    expectStatus(drive, 'paused');
  });

  it('does not resume a drive that was unplugged during it', () => {
    const drive = setUpStartedDrive();

    drive.audioPlayer.beginInterruption();
    drive.audioPlayer.unplugHeadphones();
    drive.audioPlayer.endInterruption();

    expectStatus(drive, 'paused');
  });

  it('lets the user resume if its end is never reported', () => {
    const drive = setUpStartedDrive();
    drive.audioPlayer.beginInterruption();

    drive.runner.resume();

    expectStatus(drive, 'playing');
  });
});

describe('a storage failure', () => {
  function failStorage({ progressStore, progress }: ReturnType<typeof setUpDrive>) {
    progressStore.failNext('write');
    progress.actions.awardAnswerXp();
  }

  it('pauses the drive until Retry succeeds', () => {
    const drive = setUpStartedDrive();

    failStorage(drive);
    expectStatus(drive, 'paused');

    drive.progress.retryStorage();
    expectStatus(drive, 'playing');
  });

  it('cannot be overridden from the lock screen', () => {
    const drive = setUpStartedDrive();
    failStorage(drive);

    drive.audioPlayer.sendRemoteCommand('play');

    expectStatus(drive, 'paused');
  });

  it('does not resume a drive that the user had paused', () => {
    const drive = setUpStartedDrive();
    drive.runner.pause();
    failStorage(drive);

    drive.progress.retryStorage();

    expectStatus(drive, 'paused');
  });

  it("awards the lesson's XP once if it hits the lesson's own write", () => {
    const drive = setUpStartedDrive();
    drive.advanceToPosition({ round: 4, itemNumber: 2 });
    drive.progressStore.failNext('write');
    drive.runner.skip();

    drive.progress.retryStorage();
    drive.advanceToEnd();

    expect(drive.progress.state.getState().profile?.xp).toBe(30);
  });
});

it('stops without a result when the progress is reset', () => {
  const drive = setUpStartedDrive();

  drive.progress.resetAll();

  expect(drive.getStatus()).toBe('idle');
  expect(drive.audioPlayer.isPlaying()).toBe(false);
});

describe('a single clip', () => {
  it('ends the drive that it replaces, and keeps playing', () => {
    const drive = setUpStartedDrive();

    drive.clipPlayer.playClip('es/a_0.mp3');

    expect(drive.getResult()).toMatchObject({ endReason: 'stopped' });
    expect(drive.audioPlayer.isPlaying()).toBe(true);
  });

  it('does not stop the drive that replaced it when the screen locks', () => {
    const drive = setUpDrive();
    drive.clipPlayer.playClip('es/a_0.mp3');
    drive.startDrive();

    drive.lifecycle.setForeground(false);

    expectStatus(drive, 'playing');
  });

  it('is not stopped by the runner when no drive is running', () => {
    const drive = setUpDrive();
    drive.clipPlayer.playClip('es/a_0.mp3');

    drive.runner.stop();

    expect(drive.audioPlayer.isPlaying()).toBe(true);
  });

  it('becomes inactive when the headphones are unplugged', () => {
    const drive = setUpDrive();
    drive.clipPlayer.playClip('es/a_0.mp3');

    drive.audioPlayer.unplugHeadphones();

    expect(drive.clipPlayer.state.getState().activeClip).toBeNull();
  });
});
