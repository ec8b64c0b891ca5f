import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ActivityCounts} from '../../services/generated/api';

interface ActivityMetric {
  key: keyof ActivityCounts;
  label: string;
  icon: LucideIcon;
}

export const activityMetrics: ActivityMetric[] = [
  {key: 'shareCount', label: 'Shares', icon: Send},
  {key: 'followUpCount', label: 'Follow-ups', icon: Flag},
  {key: 'conversionCount', label: 'Conversions', icon: Trophy},
];

export function hasActivity(counts: ActivityCounts): boolean {
  return activityMetrics.some(({key}) => counts[key] > 0);
}
