import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ProgressSeed } from '../../../dev/seedProgress';
import { version } from '../../../package.json';
import { pressButton, renderApp, setForeground } from '../../../test/renderApp';

const REMINDER_SEED: ProgressSeed = { profile: { reminderTime: '18:30' } };

function flushPromises() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

function openSettings(seed: ProgressSeed = {}) {
  const app = renderApp({ seed });
  pressButton(/^(Settings|Ajustes)$/);
  return app;
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: /^Daily reminder/ });
}

async function toggleReminder() {
  fireEvent.press(getReminderSwitch());
  await flushPromises();
}

describe('direction', () => {
  function switchDirection() {
    pressButton(/^Language · Idioma/);
    pressButton('Switch · Cambiar');
  }

  it('switches the interface at once after confirmation', () => {
    openSettings();

    switchDirection();

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('keeps the progress', () => {
    const app = openSettings({
      profile: { xp: 700 },
      itemProgress: { pitching_changeup: { box: 4 } },
    });

    switchDirection();

    expect(app.getXp()).toBe(700);
    expect(app.getProgressByItemId().pitching_changeup?.box).toBe(4);
  });

  it('changes nothing on Cancel', () => {
    const app = openSettings();

    pressButton(/^Language · Idioma/);
    pressButton('Cancel');

    expect(app.getState().profile?.direction).toBe('en_to_es');
  });
});

describe('preferences', () => {
  it.each([
    { role: 'radio', name: '0.75×', expected: { audioRate: 0.75 } },
    { role: 'radio', name: 'Dark', expected: { appearance: 'dark' } },
    { role: 'switch', name: /^Show American Life/, expected: { showAmericanLife: true } },
    { role: 'switch', name: /^Crash reports/, expected: { crashReportsOn: true } },
  ])('stores $expected', ({ role, name, expected }) => {
    const app = openSettings();

    fireEvent.press(screen.getByRole(role, { name, checked: false }));

    expect(screen.getByRole(role, { name })).toBeChecked();
    expect(app.getState().profile).toMatchObject(expected);
  });

  it('has no American Life switch for a Spanish speaker', () => {
    openSettings({ profile: { direction: 'es_to_en' } });

    expect(screen.queryByRole('switch', { name: /Vida en Estados Unidos/ })).toBeNull();
  });
});

describe('reminder', () => {
  it('schedules 30 reminders when turned on', async () => {
    const app = openSettings();

    await toggleReminder();

    expect(getReminderSwitch()).toBeChecked();
    expect(app.services.reminders.scheduled?.epochTimesMs).toHaveLength(30);
  });

  it('schedules the picked time', async () => {
    const app = openSettings(REMINDER_SEED);

    fireEvent.changeText(screen.getByLabelText('Reminder time'), '20:15');
    await flushPromises();

    expect(app.services.reminders.scheduled?.epochTimesMs[0]).toBe(
      Date.parse('2027-03-10T20:15-05:00'),
    );
  });

  it('cancels the reminders when turned off', async () => {
    const app = openSettings();
    await toggleReminder();

    await toggleReminder();

    expect(app.services.reminders.scheduled).toBeNull();
  });

  it('stays off and shows the note when the permission is denied', async () => {
    openSettings().services.reminders.permission = 'denied';

    await toggleReminder();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('turns off and shows the note when the permission is revoked', async () => {
    const app = openSettings(REMINDER_SEED);

    setForeground(app, false);
    app.services.reminders.permission = 'denied';
    setForeground(app, true);
    await flushPromises();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('opens the system settings from the note', async () => {
    const { reminders } = openSettings().services;
    reminders.permission = 'denied';
    await toggleReminder();

    pressButton('Open phone settings');

    expect(reminders.settingsOpenCount).toBe(1);
  });

  it('says so when the system settings cannot be opened', async () => {
    const { reminders } = openSettings().services;
    reminders.permission = 'denied';
    jest.spyOn(reminders, 'openSystemSettings').mockRejectedValue(new Error('planned failure'));
    await toggleReminder();

    pressButton('Open phone settings');
    await flushPromises();

    expect(screen.getByText('We couldn’t open your phone’s settings.')).toBeOnTheScreen();
  });

  it('turns on when a failed permission request is retried', async () => {
    const { reminders } = openSettings().services;
    jest.spyOn(reminders, 'requestPermission').mockRejectedValueOnce(new Error('planned failure'));
    await toggleReminder();

    pressButton('Try again');
    await flushPromises();

    expect(getReminderSwitch()).toBeChecked();
  });

  it('shows a scheduling failure until a retry succeeds', async () => {
    const { reminders } = openSettings().services;
    jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('planned failure'));
    await toggleReminder();
    expect(screen.getByText(/^We couldn’t update your reminders/)).toBeOnTheScreen();

    pressButton('Try again');
    await flushPromises();

    expect(screen.queryByText(/^We couldn’t update your reminders/)).toBeNull();
    expect(reminders.scheduled).not.toBeNull();
  });
});

it('erases the progress and opens Onboarding after the typed confirmation', () => {
  const app = openSettings({ profile: { xp: 700 } });

  pressButton(/^Reset all progress/);
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), 'reset');
  pressButton('Erase everything');

  expect(screen.getByText('I speak English')).toBeOnTheScreen();
  expect(app.services.progressStore.values.size).toBe(0);
});

it('shows the package version in About', () => {
  openSettings();

  pressButton(/^About Doble Play/);

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});
