import type {ReactElement, ReactNode} from 'react';
import {RequestValuesContext} from '../../hooks/useSendShare';
import {useMissingFields} from './useMissingFields';

/** Hosts the sheet in which `useSendShare` asks for the user's missing values, on any screen. */
export function MissingFieldsProvider({children}: {children: ReactNode}): ReactElement {
  const {requestValues, sheet} = useMissingFields();
  return (
    <RequestValuesContext value={requestValues}>
      {children}
      {sheet}
    </RequestValuesContext>
  );
}
