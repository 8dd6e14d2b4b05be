const {
  COLORS,
  FONT_FAMILIES,
  getCssName,
  RADII,
  SCREEN_PADDING,
  TEXT_SIZES,
} = require('./src/theme/tokens.ts');

function mapTokens(tokens, getValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [getCssName(name), getValue(value, name)]),
  );
}

module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // ThemeProvider chooses the scheme by setting the color variables.
  darkMode: 'class',
  // These replace Tailwind's scales, so that a class can only name a token.
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(COLORS.light, (_, role) => `var(--color-${getCssName(role)})`),
    },
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    fontSize: mapTokens(TEXT_SIZES, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
    borderRadius: { none: '0px', full: '9999px', ...mapTokens(RADII, (radius) => `${radius}px`) },
    extend: { spacing: { gutter: `${SCREEN_PADDING}px` } },
  },
};
