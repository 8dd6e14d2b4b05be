import { memo, type ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { createRange } from '../../../domain/arrays';
import { CANVAS, createDotPath, ROUND_STROKE, WHITE, YELLOW } from './canvas';

export const NIGHT_SKY = '#10213A';
export const STADIUM_PLATE = { x: 195, y: 278 };

const STEEL = '#3B4C66';
const CLAY = '#C98A55';
const LIGHT_GRASS = '#2BA468';
const SEATS_PER_ROW = 39;
const SHIRT_COLORS = ['#F08B73', '#5BC0BE', '#6E86AD', '#FFD45E', '#E8ECF2'];

const STAR_PATH = createDotPath(
  createRange(26).map((index) => ({ x: (index * 149) % 390, y: 6 + ((index * index * 37) % 110) })),
);

const LAMP_PATH = createDotPath(
  createRange(8).map((index) => ({ x: -16.5 + (index % 4) * 11, y: index < 4 ? 47.5 : 58.5 })),
);

const SEATS = createRange(3 * SEATS_PER_ROW).map((index) => {
  const x = 5 + (index % SEATS_PER_ROW) * 10;
  const rowY = 141 + Math.floor(index / SEATS_PER_ROW) * 10;
  return { x, y: rowY + 16 * (x / 195 - 1) ** 2 };
});

const CROWD_PATHS = SHIRT_COLORS.map((color, colorIndex) => ({
  color,
  path: createDotPath(SEATS.filter((_, index) => index % SHIRT_COLORS.length === colorIndex)),
}));

function LightTower({ x, beamX }: { x: number; beamX: number }): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d={`M-20 62L${beamX} 290h220L20 62z`} fill={WHITE} opacity={0.05} />
      <Rect x={-2} y={60} width={4} height={100} fill={STEEL} />
      <Rect x={-24} y={40} width={48} height={26} rx={4} fill={STEEL} />
      <Path d={LAMP_PATH} stroke="#FFF3C2" strokeWidth={8} {...ROUND_STROKE} />
    </G>
  );
}

function Stands(): ReactElement {
  return (
    <G>
      <Path d="M0 150q195-34 390 0v50H0z" fill="#1C3354" />
      {CROWD_PATHS.map(({ color, path }) => (
        <Path
          key={color}
          d={path}
          stroke={color}
          strokeWidth={5.4}
          opacity={0.8}
          {...ROUND_STROKE}
        />
      ))}
      <Path d="M0 186q195-34 390 0v30H0z" fill="#0B5334" />
      <Path d="M0 186q195-34 390 0" stroke={YELLOW} strokeWidth={2.5} fill="none" />
    </G>
  );
}

function Field(): ReactElement {
  return (
    <G>
      <Path d="M0 202q195-34 390 0v88H0z" fill="#23945C" />
      <Path d="M0 222q195-34 390 0v16q-195-34-390 0z" fill={LIGHT_GRASS} />
      <Path d="M195 290L84 240q111-52 222 0z" fill={CLAY} />
      <Path d="M195 277l-68-33 68-19 68 19z" fill={LIGHT_GRASS} />
      <Path d="M195 286L0 204M195 286l195-82" stroke={WHITE} strokeWidth={2} />
      <Ellipse cx={195} cy={247} rx={11} ry={4.5} fill={CLAY} />
    </G>
  );
}

export const StadiumBackdrop = memo(function StadiumBackdrop(): ReactElement {
  return (
    <G>
      <Rect {...CANVAS} fill={NIGHT_SKY} />
      <Path d={STAR_PATH} stroke={WHITE} strokeWidth={2} opacity={0.55} {...ROUND_STROKE} />
      <LightTower x={44} beamX={16} />
      <LightTower x={346} beamX={-236} />
      <Stands />
      <Field />
    </G>
  );
});
