import { create, useStore } from 'zustand';
import type { Client, Standing } from '../sync/types';

/** The open account, or null before sign-in and unlock. */
export const useOpenClient = create<{ client: Client | null }>(() => ({ client: null }));

/** For commands and for screens behind sign-in, which are mounted only while an account is open. */
export function getClient(): Client {
  const { client } = useOpenClient.getState();
  if (!client) throw new Error('Sign in to continue.');
  return client;
}

export function useStanding(): Standing {
  return useStore(getClient().standing);
}
