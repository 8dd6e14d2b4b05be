import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedText } from '../../../components/ThemedText';
import type { BodyRegion } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  BODY_MARKERS,
  FIGURE_HEIGHT,
  FIGURE_WIDTH,
  type FigureView,
  MARKER_SIZE,
} from '../bodyMarkers';
import { FieldBackdrop } from './FieldBackdrop';
import { MarkerDot } from './MarkerDot';
import { PlayerFigure } from './PlayerFigure';

const FIGURE_STYLE = { width: FIGURE_WIDTH, height: FIGURE_HEIGHT };
const FIGURE_VIEW_BOX = `${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`;

/** The player's own sides, from the left of the screen to its right. */
const SIDES = { front: ['right', 'left'], back: ['left', 'right'] } as const;

function SideLabels({ view, className }: { view: FigureView; className: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className={`absolute inset-x-3 flex-row justify-between ${className}`}>
      {SIDES[view].map((side) => (
        <View key={side} className="rounded-tag bg-screen-background px-2 py-1.5">
          <ThemedText variant="compact">{t(`pain.sides.${side}`)}</ThemedText>
        </View>
      ))}
    </View>
  );
}

interface BodyDiagramProps {
  view: FigureView;
  selectedRegionId: string | null;
  onSelect(region: BodyRegion): void;
}

export function BodyDiagram({ view, selectedRegionId, onSelect }: BodyDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { base } = useLanguages();

  return (
    <View className="items-center overflow-hidden rounded-card">
      <FieldBackdrop />
      <SideLabels view={view} className="top-3" />
      {/* Repeated beside the legs, since the top scrolls out of view on a small phone. */}
      <SideLabels view={view} className="bottom-24" />
      <View role="radiogroup" aria-label={t('pain.title')} style={FIGURE_STYLE}>
        <PlayerFigure view={view} viewBox={FIGURE_VIEW_BOX} />
        {BODY_MARKERS[view].map(({ regionId, x, y }) => {
          const region = catalog.getBodyRegion(regionId);
          const isSelected = regionId === selectedRegionId;
          return (
            <BasePressable
              key={regionId}
              role="radio"
              aria-checked={isSelected}
              aria-label={getLocalized(region, 'name', base)}
              onPress={() => onSelect(region)}
              className="absolute h-12 w-12 items-center justify-center"
              style={{ left: (FIGURE_WIDTH - MARKER_SIZE) / 2 + x, top: y - MARKER_SIZE / 2 }}
            >
              <MarkerDot isSelected={isSelected} />
            </BasePressable>
          );
        })}
      </View>
    </View>
  );
}
