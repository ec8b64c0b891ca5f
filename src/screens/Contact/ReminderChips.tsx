import Bell from 'lucide-react-native/icons/bell';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import {DayPicker} from '../../components/DayPicker';
import {Sheet} from '../../components/Sheet';
import {useNow} from '../../hooks/useNow';
import {DATE_FORMAT} from '../../utils/time';
import {formatReminderDate} from './describeContact';

interface Props {
  date: string | null;
  onChange: (date: string) => void;
}

/** Tomorrow, the chosen day or else the day after, and a calendar for any other. */
export function ReminderChips({date, onChange}: Props): ReactElement {
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const getDateAfter = (dayCount: number): string =>
    moment(now).add(dayCount, 'days').format(DATE_FORMAT);
  const tomorrow = getDateAfter(1);
  const options = [tomorrow, date && date !== tomorrow ? date : getDateAfter(2)].sort();

  return (
    <>
      <ChipRow role="tablist">
        {options.map(option => (
          <Chip
            key={option}
            label={formatReminderDate(option, now)}
            icon={option === date ? Bell : undefined}
            selected={option === date}
            onPress={() => onChange(option)}
          />
        ))}
        <Chip label="Pick a day" onPress={() => setIsPicking(true)} />
      </ChipRow>
      <Sheet visible={isPicking} title="Remind me on" onRequestClose={() => setIsPicking(false)}>
        <DayPicker
          value={date}
          firstDate={tomorrow}
          onChange={pickedDate => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
        />
      </Sheet>
    </>
  );
}
