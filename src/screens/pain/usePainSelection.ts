import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getElement } from '../../domain/arrays';
import type { BodyRegion } from '../../domain/content';

type Sheet = { type: 'emergency' } | { type: 'location'; region: BodyRegion };

interface PainSelection {
  selectedRegionId: string | null;
  sheet: Sheet | null;
  selectRegion(region: BodyRegion): void;
  selectComplaint(regionId: string, complaintId: string): void;
  selectEmergency(complaintId: string): void;
  openEmergencySheet(): void;
  closeSheet(): void;
}

export function usePainSelection(): PainSelection {
  const navigation = useNavigation();
  const [selectedRegionId, setSelectedRegionId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<Sheet | null>(null);

  function selectComplaint(regionId: string, complaintId: string): void {
    setSheet(null);
    navigation.navigate('PainDetails', { regionId, complaintId });
  }

  function selectRegion(region: BodyRegion): void {
    setSelectedRegionId(region.id);
    if (region.complaints.length > 1) {
      setSheet({ type: 'location', region });
    } else {
      selectComplaint(region.id, getElement(region.complaints, 0).id);
    }
  }

  function selectEmergency(complaintId: string): void {
    setSheet(null);
    navigation.navigate('PainReport', { complaintId, answerIds: [] });
  }

  return {
    selectedRegionId,
    sheet,
    selectRegion,
    selectComplaint,
    selectEmergency,
    openEmergencySheet: () => setSheet({ type: 'emergency' }),
    closeSheet: () => setSheet(null),
  };
}
