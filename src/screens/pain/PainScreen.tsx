import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { FIGURE_VIEWS } from './bodyMarkers';
import { BodyDiagram } from './components/BodyDiagram';
import { ComplaintSheet } from './components/ComplaintSheet';
import { EmergencyButton } from './components/EmergencyButton';
import { PainHeader } from './components/PainHeader';
import { RegionList } from './components/RegionList';
import { UrgentWarning } from './components/UrgentWarning';
import { usePainSelection } from './usePainSelection';

const VIEWS = [...FIGURE_VIEWS, 'list'] as const;

export function PainScreen(): ReactElement {
  const { t } = useTranslation();
  const { emergencies } = useRuntime().catalog.pain;
  const { base } = useLanguages();
  const [view, setView] = useState<(typeof VIEWS)[number]>('front');
  const { sheet, selectedRegionId, ...selection } = usePainSelection();

  return (
    <ScreenLayout header={<PainHeader title={t('pain.title')} />} contentClassName="gap-3">
      <EmergencyButton onPress={selection.openEmergencySheet} />
      <SegmentedControl
        label={t('pain.viewLabel')}
        options={VIEWS}
        value={view}
        getOptionLabel={(option) => t(`pain.views.${option}`)}
        onChange={(option) => setView(option)}
      />
      {view === 'list' ? (
        <RegionList selectedRegionId={selectedRegionId} onSelect={selection.selectRegion} />
      ) : (
        <BodyDiagram
          view={view}
          selectedRegionId={selectedRegionId}
          onSelect={selection.selectRegion}
        />
      )}
      {sheet?.type === 'location' && (
        <ComplaintSheet
          title={t('pain.locationTitle', { region: getLocalized(sheet.region, 'name', base) })}
          complaints={sheet.region.complaints}
          onSelect={(complaintId) => selection.selectComplaint(sheet.region.id, complaintId)}
          onDismiss={selection.closeSheet}
        />
      )}
      {sheet?.type === 'emergency' && (
        <ComplaintSheet
          title={t('pain.emergency.title')}
          complaints={emergencies}
          onSelect={selection.selectEmergency}
          onDismiss={selection.closeSheet}
        >
          <UrgentWarning />
        </ComplaintSheet>
      )}
    </ScreenLayout>
  );
}
