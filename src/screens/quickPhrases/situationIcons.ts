import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

const SITUATION_ICONS: Record<string, LucideIcon> = {
  situation_mound_visit: Users,
  situation_in_the_cage: Zap,
  situation_first_day: Handshake,
  situation_at_the_trainer: Stethoscope,
  situation_at_the_bank: Landmark,
  situation_first_interview: Mic,
  situation_ordering_food: Utensils,
  situation_emergency: Siren,
};

export function getSituationIcon(situationId: string): LucideIcon {
  return SITUATION_ICONS[situationId] ?? MessagesSquare;
}
