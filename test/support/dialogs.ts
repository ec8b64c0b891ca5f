import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {pressLabel} from './renderApp';

/** Presses a confirmation's button. The mocked `Modal` never reports its dismissal, so this does. */
export async function answerDialog(label: string) {
  await screen.findByLabelText(label);
  const {onDismiss} = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible).props;
  await pressLabel(label);
  await act(async () => onDismiss());
}
