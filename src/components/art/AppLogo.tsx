import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const GREEN = '#117A4B';
const YELLOW = '#FFC928';
const WHITE = '#FFFFFF';
const STITCH_RED = '#D9402A';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect width={120} height={120} rx={28} fill={GREEN} />
      <Path d="M88 84l12 14-22-5z" fill={YELLOW} />
      <Circle cx={74} cy={68} r={27} fill={YELLOW} />
      <Circle cx={50} cy={52} r={34} fill={GREEN} />
      <Path d="M30 72l-9 19 24-9z" fill={WHITE} />
      <G transform="translate(50 52) scale(1.5)">
        <Circle r={20} fill={WHITE} />
        <Path
          d="M-12-16q12 16 0 32M12-16q-12 16 0 32"
          fill="none"
          stroke={STITCH_RED}
          strokeWidth={2.2}
          strokeDasharray={[2.6, 2.6]}
        />
      </G>
    </Svg>
  );
}
