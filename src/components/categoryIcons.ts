import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Backpack from 'lucide-react-native/icons/backpack';
import Bus from 'lucide-react-native/icons/bus';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Diamond from 'lucide-react-native/icons/diamond';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import Scale from 'lucide-react-native/icons/scale';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';

const CATEGORY_ICONS: Record<string, LucideIcon> = {
  first_words: MessageCircle,
  clubhouse: Shirt,
  dugout: Armchair,
  hitting: Zap,
  pitching: Target,
  mound_visit: Users,
  catching: Hand,
  infield: Diamond,
  outfield: Sun,
  running: Footprints,
  signs: Pointer,
  rules: Scale,
  equipment: Backpack,
  weight_room: Dumbbell,
  body: HeartPulse,
  analytics: ChartLine,
  media: Mic,
  travel: Bus,
  money: Wallet,
  daily_life: House,
};

export function getCategoryIcon(categoryId: string): LucideIcon {
  const icon = CATEGORY_ICONS[categoryId];
  if (icon === undefined) {
    throw new RangeError(`categoryId "${categoryId}" has no entry in CATEGORY_ICONS`);
  }
  return icon;
}
