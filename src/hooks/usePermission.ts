import type {Permission} from '../services/generated/api';
import {selectHasPermission} from '../services/session/session.slice';
import {useAppSelector} from './useStore';

export function usePermission(permission: Permission): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}
