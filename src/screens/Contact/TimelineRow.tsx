import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {IconTile, type IconAppearance} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {TimelineEntry} from '../../services/generated/api';
import {useIsTextLarge} from '../../theme';
import {formatTimeAgo} from '../../utils/time';

const appearances: Record<TimelineEntry['kind'], IconAppearance> = {
  sent: {icon: Send, tone: 'neutral'},
  opened: {icon: Eye, tone: 'info'},
  watched: {icon: Play, tone: 'accent'},
  read: {icon: FileText, tone: 'info'},
  clicked: {icon: MousePointerClick, tone: 'success'},
  followed_up: {icon: Check, tone: 'warning'},
  converted: {icon: Trophy, tone: 'success'},
};

interface Props {
  entry: TimelineEntry;
  now: number;
  onPress: () => void;
}

export function TimelineRow({entry, now, onPress}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.subtitle ?? undefined}
      leading={!isTextLarge && <IconTile {...appearances[entry.kind]} size={36} round />}
      trailing={
        <Text variant="caption" color="textMuted">
          {formatTimeAgo(entry.createdAt, now)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
