import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {metrics, useColors, useIsTextLarge} from '../../theme';
import {formatClockTime, formatDay, formatTimeAgo} from '../../utils/time';
import {timelineAppearances} from './timelineAppearances';
import type {TimelineEntry} from './timelineEntries';

const COLLAPSED_ENTRY_COUNT = 6;
const ICON_SIZE = 32;

/** "5 min ago" within the hour, "8:02 AM" earlier today, otherwise "Friday, 8:02 AM". */
function formatEntryTime(time: string, now: number): string {
  if (moment(now).diff(time, 'hours') < 1) {
    return formatTimeAgo(time, now);
  }
  const clockTime = formatClockTime(time);
  return moment(time).isSame(now, 'day') ? clockTime : `${formatDay(time, now)}, ${clockTime}`;
}

interface RowData extends TimelineEntry {
  timeText: string;
  onPress?: () => void;
}

function Entry({title, timeText, onPress}: RowData): ReactElement {
  const isTextLarge = useIsTextLarge();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      style={[styles.entry, !isTextLarge && styles.singleLineEntry]}
      onPress={onPress}>
      <Text variant="control">{title}</Text>
      <Text variant="caption" color="textMuted">
        {timeText}
      </Text>
    </Container>
  );
}

function renderEntry(row: RowData): ReactElement {
  return <Entry {...row} />;
}

function renderCircle({kind}: RowData): ReactElement {
  return (
    <View style={styles.circle}>
      <IconTile {...timelineAppearances[kind]} size={ICON_SIZE} round />
    </View>
  );
}

interface Props {
  entries: TimelineEntry[];
  now: number;
  onPressOpen: (eventId: string) => void;
}

export function TimelineCard({entries, now, onPressOpen}: Props): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  // Timeline keeps its first render functions, so everything that changes is passed as row data.
  const rows = visibleEntries.map(({eventId, ...entry}): RowData => ({
    ...entry,
    timeText: formatEntryTime(entry.time, now),
    onPress: eventId ? () => onPressOpen(eventId) : undefined,
  }));

  return (
    <Card title="Timeline" style={styles.card}>
      {/* Timeline wraps each detail in a disabled button, which would hide the entry's own button
          from screen readers. So the detail column only draws the line, beside the entry. */}
      <Timeline
        data={rows}
        isUsingFlatlist={false}
        columnFormat="single-column-right"
        lineColor={colors.border}
        renderDetail={() => null}
        renderTime={renderEntry}
        renderCircle={renderCircle}
        style={styles.timeline}
        rowContainerStyle={styles.timeline}
        eventContainerStyle={styles.event}
        eventDetailStyle={styles.eventDetail}
      />
      {visibleEntries.length < entries.length && (
        <Button label="Show earlier" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
      {rows.some(row => row.onPress) && (
        <Text variant="caption" color="textMuted">
          Opened it yourself? Tap that open to remove it.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 16},
  timeline: {flex: 0, flexBasis: 'auto'},
  event: {
    flex: 0,
    flexBasis: 'auto',
    width: ICON_SIZE / 2 + 1,
    marginRight: ICON_SIZE / 2 + 11,
    paddingRight: 0,
  },
  eventDetail: {paddingTop: 0, paddingBottom: 0},
  entry: {flex: 1, minHeight: metrics.touchTarget, paddingBottom: 12},
  singleLineEntry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingTop: 5,
  },
  circle: {position: 'absolute', left: 0},
});
