import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';

import type { Tone } from '~/constants/theme';
import type { CommitmentTemplateId } from '~/functions/src/contracts/commitments';
import type { PartnerEventDocument } from '~/functions/src/contracts/partnerEvents';

export const COMMITMENT_ICONS: Record<CommitmentTemplateId, LucideIcon> = {
  move: Footprints,
  goOutside: Sun,
  meditate: Flower,
  journal: PencilLine,
  read: BookOpen,
  windDown: Moon,
  reachOut: MessageCircle,
  keepHabit: Sprout,
};

export const EVENT_ICONS: Record<PartnerEventDocument['templateId'], LucideIcon> = {
  checkingIn: Hand,
  goingWell: Sun,
  needEncouragement: HeartHandshake,
  proudOfYou: PartyPopper,
  wellDone: Sparkles,
  keepGoing: Footprints,
  thinkingOfYou: Heart,
  thankYou: Flower,
  habitsCompleted: Check,
};

export const EVENT_TONES: Record<PartnerEventDocument['type'], Tone> = {
  checkin: 'primary',
  celebration: 'warning',
  countUpdate: 'success',
};
