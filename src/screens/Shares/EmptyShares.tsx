import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import type {ComponentProps, ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {NoSearchResults} from '../../components/NoSearchResults';
import {useAppSelector} from '../../hooks/useStore';
import {selectQueuedShares} from '../../services/shares/shareQueue.slice';
import type {ShareFilter} from '../../services/shares/shares.api';

const contentByFilter: Record<ShareFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: Send,
    title: 'No shares yet',
    message: "Send something from your library and you'll see here when it's opened.",
  },
  opened: {
    icon: Eye,
    title: 'Nothing opened yet',
    message: 'Links appear here as soon as someone opens them.',
  },
  needs_follow_up: {
    icon: CheckCheck,
    tone: 'success',
    title: "You're all caught up",
    message: 'Nobody is waiting to hear from you. Who could you reach out to next?',
  },
};

interface Props {
  filter: ShareFilter;
  search: string | undefined;
  onOpenLibrary: () => void;
}

export function EmptyShares({filter, search, onOpenLibrary}: Props): ReactElement | null {
  const hasQueuedShares = useAppSelector(state => selectQueuedShares(state).length > 0);
  if (search) {
    const advice =
      filter === 'all' ? 'Check the spelling, or try part of the name.' : 'Try looking under All.';
    return <NoSearchResults advice={`No name here matches “${search}”. ${advice}`} />;
  }
  if (filter === 'all' && hasQueuedShares) {
    return null;
  }
  return (
    <EmptyState {...contentByFilter[filter]}>
      <Button label="Open the library" onPress={onOpenLibrary} />
    </EmptyState>
  );
}
