import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--mute-audio', '--autoplay-policy=no-user-gesture-required'],
  };
}
