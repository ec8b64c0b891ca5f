import {createContext, useContext} from 'react';
import type {Platform} from '../platform/Platform';
import type {AppEnvironment} from '../services/environment';

export const EnvironmentContext = createContext<AppEnvironment | undefined>(undefined);

export function useEnvironment(): AppEnvironment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment requires an EnvironmentContext ancestor');
  }
  return environment;
}

export function usePlatform(): Platform {
  return useEnvironment().platform;
}
