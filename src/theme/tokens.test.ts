import { type ColorRole, COLORS } from './tokens';

const WCAG_AA_CONTRAST = 4.5;

const SURFACES: ColorRole[] = ['screenBackground', 'cardBackground', 'mutedBackground'];
const CONTAINERS: ColorRole[] = ['primaryContainer', 'errorContainer', 'rewardContainer'];

const BACKGROUNDS_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['foreground', [...SURFACES, ...CONTAINERS]],
  ['foregroundMuted', [...SURFACES, ...CONTAINERS]],
  ['foregroundInverse', ['foreground', 'error']],
  ['primary', [...SURFACES, 'primaryContainer']],
  ['error', [...SURFACES, 'errorContainer']],
  ['onPrimary', ['primary']],
  ['onReward', ['reward']],
  ['onRewardContainer', [...SURFACES, 'rewardContainer']],
];

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme meets WCAG AA for', (_, colors) => {
  const pairs = BACKGROUNDS_BY_TEXT_ROLE.flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  );

  it.each(pairs)('%s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });

  it.each(['foreground', 'foregroundMuted', 'reward'] as const)(
    'the dark %s on the scoreboard',
    (text) => {
      expect(
        calculateContrast(COLORS.dark[text], colors.scoreboardBackground),
      ).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    },
  );
});
