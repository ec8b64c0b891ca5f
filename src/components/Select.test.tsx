import {render, screen} from '@testing-library/react-native';
import {Select} from './Select';

const options = [
  {value: 'script', label: 'Script'},
  {value: 'video', label: 'Video'},
];

test('a select gives screen readers its label and the selected option', () => {
  render(<Select label="Type" options={options} value="video" onChange={jest.fn()} />);
  expect(screen.getByRole('combobox', {name: 'Type'})).toHaveAccessibilityValue({text: 'Video'});
});
