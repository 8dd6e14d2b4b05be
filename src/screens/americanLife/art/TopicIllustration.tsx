import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import {
  ApartmentDrawing,
  FamilyHomeDrawing,
  GreetingDrawing,
  GroceryBagDrawing,
} from './dailyLifeDrawings';
import { BankDrawing, MoneyTransferDrawing, PayStubDrawing, TipJarDrawing } from './moneyDrawings';
import { INK, WHITE } from './palette';
import {
  AmbulanceDrawing,
  DriverLicenseDrawing,
  MedicalBagDrawing,
  PassportDrawing,
} from './serviceDrawings';

/** Each drawing fits a square of 120 units and stands on y = 100. */
const ILLUSTRATIONS: Record<string, { background: string; Drawing: ComponentType }> = {
  life_banking: { background: '#BFE4F5', Drawing: BankDrawing },
  life_healthcare: { background: '#CDEBD9', Drawing: MedicalBagDrawing },
  life_emergencies: { background: '#FBC9BE', Drawing: AmbulanceDrawing },
  life_paycheck: { background: '#FFE08A', Drawing: PayStubDrawing },
  life_sending_money: { background: '#DCD5F5', Drawing: MoneyTransferDrawing },
  life_documents: { background: '#FFD5A8', Drawing: PassportDrawing },
  life_renting: { background: '#BFE4F5', Drawing: ApartmentDrawing },
  life_tipping: { background: '#F8C6D6', Drawing: TipJarDrawing },
  life_motor_vehicle_office: { background: '#B5E2CB', Drawing: DriverLicenseDrawing },
  life_shopping: { background: '#DCD5F5', Drawing: GroceryBagDrawing },
  life_social_cues: { background: '#FFE08A', Drawing: GreetingDrawing },
  life_far_from_home: { background: '#FFD5A8', Drawing: FamilyHomeDrawing },
};

interface TopicIllustrationProps {
  topicId: string;
  size: number;
  /** Extends the background across the parent. */
  isBanner?: boolean;
}

/** Decorative: the topic's title stands beside it. */
export function TopicIllustration({
  topicId,
  size,
  isBanner = false,
}: TopicIllustrationProps): ReactElement {
  const illustration = ILLUSTRATIONS[topicId];
  if (illustration === undefined) {
    throw new RangeError(`topicId "${topicId}" has no illustration`);
  }
  const { background, Drawing } = illustration;

  return (
    <View
      className="items-center overflow-hidden rounded-card"
      style={{ width: isBanner ? '100%' : size, height: size, backgroundColor: background }}
    >
      <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={52} fill={WHITE} opacity={0.3} />
        <Rect x={10} y={98} width={100} height={6} rx={3} fill={INK} opacity={0.1} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <Drawing />
        </G>
      </Svg>
    </View>
  );
}
