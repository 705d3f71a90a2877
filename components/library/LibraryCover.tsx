import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { Mascot } from '~/components/common/Mascot';
import {
  COVER_PALETTES,
  LARGE_COVER_BACKGROUND,
  type CoverPaletteName,
} from '~/constants/libraryCovers';
import {
  isOriginalVideo,
  type LibraryItem,
  type LibraryTopic,
  type LibraryType,
} from '~/domain/library';

const TYPE_ICONS: Record<LibraryType, LucideIcon> = { book: BookOpen, video: Play, profile: User };

const TOPIC_STYLES: Record<LibraryTopic, { icon: LucideIcon; palette: CoverPaletteName }> = {
  anxiety: { icon: Wind, palette: 'blue' },
  'low-mood': { icon: CloudSun, palette: 'yellow' },
  'stress-burnout': { icon: BatteryLow, palette: 'lavender' },
  sleep: { icon: Moon, palette: 'indigo' },
  'self-compassion': { icon: Heart, palette: 'yellow' },
  habits: { icon: Repeat, palette: 'green' },
  focus: { icon: Target, palette: 'yellow' },
  goals: { icon: Flag, palette: 'blue' },
  mindfulness: { icon: Leaf, palette: 'green' },
  relationships: { icon: Users, palette: 'blue' },
  grief: { icon: Feather, palette: 'lavender' },
  resilience: { icon: Sprout, palette: 'green' },
  meaning: { icon: Compass, palette: 'indigo' },
  movement: { icon: Footprints, palette: 'blue' },
};

const SIZES = {
  small: { width: 56, height: 76, iconSize: 22 },
  large: { width: 84, height: 112, iconSize: 30 },
};

interface LibraryCoverProps {
  item: LibraryItem;
  /** `small` shows the icon of the type, and `large` that of the primary topic. */
  size: keyof typeof SIZES;
}

export function LibraryCover({ item, size }: LibraryCoverProps) {
  const { width, height, iconSize } = SIZES[size];
  // The secondary topic selects the palette, so covers vary within the section of one topic.
  const [primaryTopic, secondaryTopic = primaryTopic] = item.topics;
  const palette = COVER_PALETTES[TOPIC_STYLES[secondaryTopic].palette];
  // A large cover sits on a lavender banner, where only white stands out.
  const colors =
    size === 'small' ? palette : { background: LARGE_COVER_BACKGROUND, circle: palette.background };
  const icon = size === 'small' ? TYPE_ICONS[item.type] : TOPIC_STYLES[primaryTopic].icon;

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-[10px]"
      style={{ width, height, backgroundColor: colors.background }}
    >
      <View
        className="absolute left-[35%] top-[42%] rounded-full"
        style={{ width, height: width, backgroundColor: colors.circle }}
      />
      {isOriginalVideo(item) ? (
        <Mascot size={2 * iconSize} />
      ) : (
        <AppIcon icon={icon} color="onMood" size={iconSize} />
      )}
    </View>
  );
}
