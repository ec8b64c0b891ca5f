import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import type {IconAppearance} from '../../components/IconTile';
import type {CoachingGroup} from '../../services/generated/api';
import {formatDay, lowerCaseRelativeTime} from '../../utils/time';

interface GroupDefinition extends IconAppearance {
  title: string;
  badge: string;
  /** Who is in the group, and what to do about it. */
  advice: string;
  emptyMessage: string;
}

export const coachingGroups: Record<CoachingGroup, GroupDefinition> = {
  slowing_down: {
    title: 'Slowing down',
    badge: 'Slowing',
    icon: TrendingDown,
    tone: 'warning',
    advice: 'In the last 7 days they shared less than half as much as usual. Check in with them.',
    emptyMessage: 'Everyone is keeping up their pace.',
  },
  not_started: {
    title: 'Not started',
    badge: 'Not started',
    icon: CircleDashed,
    tone: 'danger',
    advice: "They haven't shared anything yet. Help them send their first message.",
    emptyMessage: 'Everyone has shared something.',
  },
  new: {
    title: 'New this week',
    badge: 'New',
    icon: Sparkles,
    tone: 'info',
    advice: 'They joined in the last 7 days. Say hello, and point them to Start here.',
    emptyMessage: 'People appear here for 7 days after they join.',
  },
  first_conversion: {
    title: 'First conversion',
    badge: 'First conversion',
    icon: Trophy,
    tone: 'success',
    advice: 'They had their first conversion in the last 7 days. Celebrate it in the feed.',
    emptyMessage: 'People appear here for 7 days after their first conversion.',
  },
};

export function describeLastShare(lastSharedAt: string | null, now: number): string {
  return lastSharedAt
    ? `Last shared ${lowerCaseRelativeTime(formatDay(lastSharedAt, now))}`
    : 'No shares yet';
}
