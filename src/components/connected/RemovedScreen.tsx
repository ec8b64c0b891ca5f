import {useNavigation} from '@react-navigation/native';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import type {ReactElement} from 'react';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {ScrollBody} from '../ScreenBody';
import {StackScreen} from './AppScreen';

/** Replaces a screen whose item or category was deleted while it was open. */
export function RemovedScreen({title}: {title: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <StackScreen title="Library">
      <ScrollBody>
        <EmptyState
          icon={ArchiveX}
          tone="neutral"
          title={title}
          message="It's no longer in your team's library.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}
