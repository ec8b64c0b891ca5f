import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment, {type Moment} from 'moment';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, metrics, radius} from '../theme';
import {DATE_FORMAT} from '../utils/time';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DAYS_PER_WEEK = 7;

/** Every month gets this many rows, so that the arrows stay in position. */
const WEEK_COUNT = 6;

interface Props {
  /** Dates are in `DATE_FORMAT`. */
  value: string | null;
  firstDate: string;
  onChange: (date: string) => void;
}

function listWeeks(month: Moment): Moment[][] {
  const firstMonday = month.clone().startOf('isoWeek');
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) =>
      firstMonday.clone().add({weeks: weekIndex, days: dayIndex}),
    ),
  );
}

/** A month's calendar, for choosing a day from `firstDate` on. */
export function DayPicker({value, firstDate, onChange}: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    moment(value && value > firstDate ? value : firstDate).startOf('month'),
  );
  const weeks = listWeeks(month);

  function renderDay(day: Moment): ReactElement {
    const date = day.format(DATE_FORMAT);
    if (!day.isSame(month, 'month')) {
      return <View key={date} style={styles.day} />;
    }
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        aria-label={day.format('dddd, MMMM D')}
        aria-selected={isSelected}
        disabled={date < firstDate}
        style={[styles.day, isSelected && styles.selectedDay]}
        onPress={() => onChange(date)}>
        <Text
          variant="control"
          color={isSelected ? 'onBrand' : 'text'}
          maxFontSizeMultiplier={metrics.barFontScale}>
          {day.date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          repeatable
          disabled={month.isSame(firstDate, 'month')}
          onPress={() => setMonth(month.clone().subtract(1, 'month'))}
        />
        <Text variant="heading" centered aria-live="polite" style={styles.cell}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          repeatable
          onPress={() => setMonth(month.clone().add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map(day => (
          <Text
            key={day.day()}
            variant="caption"
            color="textMuted"
            centered
            maxFontSizeMultiplier={metrics.barFontScale}
            style={styles.cell}>
            {day.format('dd')}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Seven touch targets fit at a width of 320.
  calendar: {marginHorizontal: -14},
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
  day: {
    flex: 1,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedDay: {backgroundColor: colors.primary},
}));
