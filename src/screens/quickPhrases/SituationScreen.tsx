import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { getElement } from '../../domain/arrays';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { EmergencyNotice } from './components/EmergencyNotice';
import { EssentialPhrases } from './components/EssentialPhrases';
import { SituationLine } from './components/SituationLine';
import { StudyButtons } from './components/StudyButtons';

const EMERGENCY_SITUATION_ID = 'situation_emergency';

export function SituationScreen({
  route,
}: StaticScreenProps<{ situationId: string }>): ReactElement {
  const { situationId } = route.params;
  const { catalog } = useRuntime();
  const { base } = useLanguages();
  const situation = catalog.getSituation(situationId);
  const firstSpeaker = getElement(situation.lines, 0).speaker;

  return (
    <ScreenLayout header={<ScreenHeader />} footer={<EssentialPhrases />} contentClassName="gap-5">
      {situationId === EMERGENCY_SITUATION_ID && <EmergencyNotice />}
      <ScreenTitle
        title={getLocalized(situation, 'title', base)}
        subtitle={getLocalized(situation, 'summary', base)}
      />
      <View className="gap-2">
        {situation.lines.map(({ itemId, speaker }) => (
          <SituationLine
            key={itemId}
            item={catalog.getItem(itemId)}
            speaker={speaker}
            isFirstSpeaker={speaker === firstSpeaker}
          />
        ))}
      </View>
      <StudyButtons source={{ type: 'situation', situationId }} />
    </ScreenLayout>
  );
}
