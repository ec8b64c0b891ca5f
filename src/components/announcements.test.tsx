import {render} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {Banner} from './Banner';
import {TextField} from './TextField';
import {showSuccessToast} from './toast';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

test("VoiceOver announces a field's error", () => {
  render(<TextField label="Title" error="The title is required." />);
  expect(announce).toHaveBeenCalledWith('The title is required.', {queue: true});
});

test('VoiceOver announces an error banner', () => {
  render(<Banner message="That didn't save." />);
  expect(announce).toHaveBeenCalledWith("That didn't save.", {queue: true});
});

test('VoiceOver announces a success toast', () => {
  showSuccessToast('Link copied.');
  expect(announce).toHaveBeenCalledWith('Link copied.', {queue: true});
});

test('Android makes no second announcement beside the live region', () => {
  const replacedSystem = jest.replaceProperty(Platform, 'OS', 'android');
  render(<Banner message="That didn't save." />);
  replacedSystem.restore();
  expect(announce).not.toHaveBeenCalled();
});
