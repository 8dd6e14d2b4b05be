import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import type { Utterance } from '../../../domain/content';
import { useLanguages } from '../../../hooks/useLanguages';
import { getBodyMarker } from '../bodyMarkers';
import { useSkyColor } from './FieldBackdrop';
import { MarkerDot } from './MarkerDot';
import { PlayerFigure } from './PlayerFigure';

/** The side of the square of the figure that the thumbnail shows. */
const CROP_SIZE = 190;

interface ComplaintSummaryProps {
  regionId: string;
  complaint: Utterance;
}

export const ComplaintSummary = memo(function ComplaintSummary({
  regionId,
  complaint,
}: ComplaintSummaryProps): ReactElement {
  const { base, target } = useLanguages();
  const backgroundColor = useSkyColor();
  const { view, x, y } = getBodyMarker(regionId);
  const viewBox = `${x - CROP_SIZE / 2} ${y - CROP_SIZE / 2} ${CROP_SIZE} ${CROP_SIZE}`;

  return (
    <View className="flex-row gap-4">
      <View className="h-24 w-24 overflow-hidden rounded-card" style={{ backgroundColor }}>
        <PlayerFigure view={view} viewBox={viewBox} />
        <View className="absolute inset-0 items-center justify-center">
          <MarkerDot isSelected />
        </View>
      </View>
      <View className="flex-1 justify-center gap-1">
        <ThemedText variant="headingCompact">{complaint[base]}</ThemedText>
        <ThemedText variant="detail" color="foregroundMuted" language={target}>
          {complaint[target]}
        </ThemedText>
      </View>
    </View>
  );
});
