import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useSavePlaybookProgressMutation} from '../../services/playbook/playbook.api';
import {ChecklistCard} from './ChecklistCard';
import {usePlaybook} from './usePlaybook';

/** A new member's checklist, for Home. Everyone else sees `children`, which ask for single steps. */
export function StartHereCard({children}: {children: ReactNode}): ReactElement | null {
  const {playbook, hasFailed} = usePlaybook();
  const [saveProgress] = useSavePlaybookProgressMutation();
  const [runAction, isHiding] = useConfirmedAction();

  function confirmHiding(): Promise<void> {
    return runAction({
      title: 'Hide Start here?',
      message: 'You can still open it from the Library.',
      confirmLabel: 'Hide it',
      destructive: false,
      perform: () => saveProgress({isOnboarded: true}).unwrap(),
    });
  }

  if (!playbook?.isShownOnHome) {
    return playbook || hasFailed ? <>{children}</> : null;
  }
  return (
    <ChecklistCard
      playbook={playbook}
      accessory={
        <IconButton
          icon={X}
          label="Hide Start here"
          disabled={isHiding}
          style={styles.hideButton}
          onPress={confirmHiding}
        />
      }
    />
  );
}

const styles = StyleSheet.create({hideButton: {marginRight: -13}});
