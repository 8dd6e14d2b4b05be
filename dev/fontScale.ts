import { getCssName, TEXT_SIZES } from '../src/theme/tokens';

/** Imitates the phone's font scale, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = Object.entries(TEXT_SIZES)
    .map(([name, { fontSize, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      return `body .text-${getCssName(name)} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px; }`;
    })
    .join('\n');
  document.head.append(style);
}
