import type { LucideIcon } from 'lucide-react-native';
import Cigarette from 'lucide-react-native/icons/cigarette';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Schema } from '../../api/types';

const SCHEDULE_ICONS = { early: Sunrise, flexible: Clock, night: Moon };

export function getAnswerIcon(
  field: Schema<'ScoredField'>,
  { schedule = 'flexible', smoking }: Schema<'RoommateProfile'>,
): LucideIcon {
  const icons = {
    budget: Wallet,
    university: GraduationCap,
    schedule: SCHEDULE_ICONS[schedule],
    cleanliness: Sparkles,
    smoking: smoking === 'no' ? CigaretteOff : Cigarette,
    pets: PawPrint,
    partyLevel: Music,
  };
  return icons[field];
}
