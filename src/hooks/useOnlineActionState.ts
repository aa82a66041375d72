import type { SheetAction } from '../components/modals/ActionSheet';
import { useIsOnline } from './useIsOnline';

/** Returns the fields to spread over a sheet's action that needs the network. */
export function useOnlineActionState(): Pick<SheetAction, 'description' | 'disabled'> {
  return useIsOnline() ? {} : { disabled: true, description: 'Available when you’re online' };
}
