import type {ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {TimelineEntry} from '../../services/generated/api';
import {useIsTextLarge} from '../../theme';
import {formatTimeAgo} from '../../utils/time';
import {timelineAppearances} from '../ShareDetail/timelineAppearances';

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
      leading={!isTextLarge && <IconTile {...timelineAppearances[entry.kind]} size={36} round />}
      trailing={
        <Text variant="caption" color="textMuted">
          {formatTimeAgo(entry.createdAt, now)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
