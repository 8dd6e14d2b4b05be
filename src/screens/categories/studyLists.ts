import type { LucideIcon } from 'lucide-react-native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';

export type StudyListType = 'starred' | 'missed';

export const STUDY_LIST_ICONS: Record<StudyListType, LucideIcon> = {
  starred: Star,
  missed: RotateCcw,
};
