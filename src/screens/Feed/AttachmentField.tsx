import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import type {Item} from '../../services/generated/api';
import {ItemChooserSheet} from '../Library/ItemChooser';
import {ItemPanel} from './AttachedItem';

interface Props {
  item: Item | undefined;
  disabled: boolean;
  onChange: (itemId: string | null) => void;
}

export function AttachmentField({item, disabled, onChange}: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);

  function openChooser(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <>
      {item ? (
        <ItemPanel
          item={item}
          action={
            <IconButton
              icon={X}
              label="Remove the item"
              disabled={disabled}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <Button
          label="Attach an item"
          variant="tinted"
          icon={Paperclip}
          compact
          disabled={disabled}
          onPress={openChooser}
        />
      )}
      <ItemChooserSheet
        visible={isChoosing}
        title="Attach an item"
        onChoose={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
