import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import type {IconAppearance} from '../../components/IconTile';
import type {TimelineEntry} from '../../services/generated/api';

/** Shared by the timelines of a share and of a contact. */
export const timelineAppearances: Record<TimelineEntry['kind'], IconAppearance> = {
  sent: {icon: Send, tone: 'neutral'},
  opened: {icon: Eye, tone: 'info'},
  watched: {icon: Play, tone: 'accent'},
  read: {icon: BookOpen, tone: 'accent'},
  clicked: {icon: MousePointerClick, tone: 'success'},
  followed_up: {icon: Check, tone: 'warning'},
  converted: {icon: Trophy, tone: 'success'},
};
