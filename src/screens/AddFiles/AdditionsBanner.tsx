import {useNavigation} from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useAdditions} from './useAdditions';

/** Leads back to the list of "Add files" while a file is on its way or has failed. */
export function AdditionsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const {addingCount, failedCount, summary} = useAdditions();
  if (addingCount + failedCount === 0) {
    return null;
  }
  const tone = failedCount > 0 ? 'warning' : 'info';
  return (
    <Banner
      tone={tone}
      icon={Upload}
      message={summary}
      action={
        <Button
          label="View"
          aria-label="View added files"
          variant="plain"
          tone={tone}
          onPress={() => navigation.navigate('AddFiles', {})}
        />
      }
    />
  );
}
