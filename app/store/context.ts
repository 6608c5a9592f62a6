import { createContext, use, type Context } from 'react';
import type { Services } from '~/services/services';
import type { Account } from './account';
import type { Store } from './store';

export const StoreContext = createContext<Store | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('This screen is outside the store or the account that it needs.');
  return value;
}

export const useAppStore = (): Store => useProvided(StoreContext);
export const useAccount = (): Account => useProvided(AccountContext);
export const useServices = (): Services => useAppStore().services;
