import moment from 'moment';
import {memo, type ReactElement} from 'react';
import {CardSegment} from '../../components/Card';
import {Text} from '../../components/Text';
import type {Share} from '../../services/generated/api';
import {formatClockTime, formatDay, formatTimeAgo} from '../../utils/time';
import {getItemTitle, ShareRow} from './ShareRow';

interface Props {
  share: Share;
  /** When the neighboring rows were sent, which decides where each day's card starts and ends. */
  previousCreatedAt: string | undefined;
  nextCreatedAt: string | undefined;
  now: number;
}

export const ShareListRow = memo(function ShareListRowContent({
  share,
  previousCreatedAt,
  nextCreatedAt,
  now,
}: Props): ReactElement {
  const {createdAt} = share;
  const isSameDay = (time: string | number | undefined): boolean =>
    time !== undefined && moment(createdAt).isSame(time, 'day');
  const timeText = isSameDay(now) ? formatTimeAgo(createdAt, now) : formatClockTime(createdAt);
  return (
    <CardSegment
      isFirst={!isSameDay(previousCreatedAt)}
      isLast={!isSameDay(nextCreatedAt)}
      heading={
        <Text variant="captionStrong" color="textMuted" role="heading">
          {formatDay(createdAt, now)}
        </Text>
      }>
      <ShareRow
        share={share}
        subtitle={getItemTitle(share)}
        note={share.convertedAt ? 'Converted' : timeText}
      />
    </CardSegment>
  );
});
