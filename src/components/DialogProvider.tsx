import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, View} from 'react-native';
import {Button} from './Button';
import {IconTile, type IconAppearance} from './IconTile';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  destructive?: boolean;
}

export interface MenuAction extends IconAppearance {
  label: string;
  description?: string;
  destructive?: boolean;
  onPress: () => void;
}

interface Dialogs {
  /** Resolves to the user's decision after the sheet has closed. Use `useConfirmedAction`. */
  askForConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Runs the chosen action after the sheet has closed. */
  showMenu(title: string, actions: MenuAction[]): void;
  /** Cancels the open confirmation or menu, if there is one. */
  dismissDialog(): void;
}

const DialogContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs requires a DialogProvider ancestor');
  }
  return dialogs;
}

export function DialogProvider({children}: {children: ReactNode}): ReactElement {
  const [sheet, setSheet] = useState<{title: string; content: ReactNode}>();
  const [isVisible, setIsVisible] = useState(false);
  const onClosed = useRef<() => void>(undefined);

  const dialogs = useMemo<Dialogs>(() => {
    function openSheet(title: string, content: ReactNode, onCancel?: () => void): void {
      Keyboard.dismiss();
      onClosed.current = onCancel;
      setSheet({title, content});
      setIsVisible(true);
    }
    function closeSheet(action: () => void): void {
      onClosed.current = action;
      setIsVisible(false);
    }
    return {
      askForConfirmation: ({
        title,
        message,
        confirmLabel,
        cancelLabel = 'Cancel',
        destructive = true,
      }) =>
        new Promise(resolve => {
          const content = (
            <>
              <Text color="textMuted">{message}</Text>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => closeSheet(() => resolve(true))}
              />
              <Button label={cancelLabel} variant="plain" onPress={() => setIsVisible(false)} />
            </>
          );
          openSheet(title, content, () => resolve(false));
        }),
      showMenu(title, actions) {
        const rows = actions.map(({label, description, destructive, icon, tone, onPress}) => (
          <ListRow
            key={label}
            title={label}
            titleTone={destructive ? 'danger' : undefined}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} size={40} />}
            trailing={null}
            onPress={() => closeSheet(onPress)}
          />
        ));
        openSheet(title, <View>{rows}</View>);
      },
      dismissDialog: () => setIsVisible(false),
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      <Sheet
        visible={isVisible}
        title={sheet?.title ?? ''}
        onRequestClose={() => setIsVisible(false)}
        onClosed={() => onClosed.current?.()}>
        {sheet?.content}
      </Sheet>
    </DialogContext>
  );
}
