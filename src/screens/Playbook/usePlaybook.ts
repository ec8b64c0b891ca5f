import {useEffect, useState} from 'react';
import type {Playbook} from '../../services/generated/api';
import {isKeyboardReady, useGetKeyboardStatusQuery} from '../../services/keyboard/keyboard.api';
import {
  useGetPlaybookQuery,
  useSavePlaybookProgressMutation,
} from '../../services/playbook/playbook.api';

interface PlaybookState {
  playbook: Playbook | undefined;
  /** Undefined while a request runs. */
  error: unknown;
  /** Stays true once a request has failed, so that a retry does not close what Home shows instead. */
  hasFailed: boolean;
  refetch(): PromiseLike<unknown>;
}

/** Only the phone knows that its keyboard is set up, so this also reports that step. */
export function usePlaybook(): PlaybookState {
  const {data: playbook, error, isFetching, fulfilledTimeStamp, refetch} = useGetPlaybookQuery();
  const {data: keyboardStatus} = useGetKeyboardStatusQuery();
  const [saveProgress] = useSavePlaybookProgressMutation();
  const [hasFailed, setHasFailed] = useState(false);
  if (error && !hasFailed) {
    setHasFailed(true);
  }
  const isKeyboardUnreported =
    keyboardStatus !== undefined &&
    isKeyboardReady(keyboardStatus) &&
    playbook?.steps.some(step => step.kind === 'keyboard' && !step.isDone);

  // After a failure, the next reply's `fulfilledTimeStamp` tries again.
  useEffect(() => {
    if (isKeyboardUnreported) {
      saveProgress({hasKeyboard: true});
    }
  }, [fulfilledTimeStamp, isKeyboardUnreported, saveProgress]);

  return {playbook, error: isFetching ? undefined : error, hasFailed, refetch};
}
