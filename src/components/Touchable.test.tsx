import {render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {tapAt} from '../../test/support/taps';
import {Button} from './Button';

/** Each press replaces the button with a new one, as a changing list or screen does. */
function Counter(props) {
  const [count, setCount] = useState(0);
  return <Button key={count} label={`${count}`} onPress={() => setCount(count + 1)} {...props} />;
}

async function tapTwice(secondTap, props = {}) {
  render(<Counter {...props} />);
  await tapAt(screen.getByRole('button'));
  await tapAt(screen.getByRole('button'), secondTap);
}

test.each([180, 350])('a second tap after %d ms does nothing', async delayMs => {
  await tapTwice({delayMs, x: 108});
  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('a later tap counts', async () => {
  await tapTwice({delayMs: 500});
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('a quick tap on a neighboring control counts', async () => {
  await tapTwice({delayMs: 180, x: 144});
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('a repeatable control takes both taps', async () => {
  await tapTwice({delayMs: 180}, {repeatable: true});
  expect(screen.getByText('2')).toBeOnTheScreen();
});
