import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../theme';
import {Banner} from './Banner';
import {Button} from './Button';

interface Props {
  /** What the next page holds, such as "Older posts". */
  subject: string;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The end of a list whose next page is loading or has failed. */
export function PagingFooter({subject, hasFailed, onRetry}: Props): ReactElement {
  const colors = useColors();
  return hasFailed ? (
    <Banner
      message={`${subject} didn't load.`}
      action={<Button label="Try again" variant="plain" tone="danger" onPress={() => onRetry()} />}
    />
  ) : (
    <ActivityIndicator aria-label={`Loading ${subject.toLowerCase()}`} color={colors.link} />
  );
}
