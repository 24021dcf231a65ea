import type { Id } from '@hvac/core/records/common';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { call } from '../../api/client';
import { LEAVERS, listColleagues, type Colleague } from '../../data/messages/colleagues';
import * as commands from '../../data/messages/commands';
import { listChats, readThread, type ChatRow, type Thread } from '../../data/messages/threads';
import type { Client } from '../../sync/types';
import { getClient, useStanding } from '../client';
import { useLive, type Live } from '../live';

const KINDS = ['conversation', 'message', 'readMarker', 'member', 'setting'] as const;

export function useChats(): Live<ChatRow[]> {
  return useLive(KINDS, listChats);
}

export function useThread(id: Id, limit: number): Live<Thread | null> {
  return useLive([...KINDS, 'attention', 'file'], (client) => readThread(client, id, limit), [id, limit]);
}

export function useColleagues(): Live<Colleague[]> {
  return useLive(['member', 'setting'], async ({ records, memberId }) =>
    (await listColleagues(records, memberId)).filter(({ hasLeft }) => !hasLeft),
  );
}

export function useOnlineMembers(): ReadonlySet<Id> {
  return useStore(getClient().sync.presence);
}

async function noteLeavers({ records, api }: Client): Promise<void> {
  const known = await records.list('member');
  const active = new Set((await call(api, 'GET /members')).members.map(({ id }) => id));
  await records.setSetting(
    LEAVERS,
    known.map(({ id }) => id).filter((id) => !active.has(id)),
  );
}

/** Every removal changes the company key. With no signal, the last answer stands. */
export function useLeaverWatch(): void {
  const { keyVersion } = useStanding();
  const offline = useStore(getClient().sync.status).phase === 'offline';
  useEffect(() => {
    if (!offline) noteLeavers(getClient()).catch(() => undefined);
  }, [keyVersion, offline]);
}

export const openDirectChat = (colleagueId: Id): Promise<Id> => commands.openDirectChat(getClient(), colleagueId);

export const createGroup = (title: string, colleagueIds: readonly Id[]): Promise<Id> =>
  commands.createGroup(getClient(), title, colleagueIds);

export const markRead = (id: Id, messageIds: Id[]): Promise<void> => commands.markRead(getClient(), id, messageIds);

export const retryMessage = (id: Id, conversationId: Id): Promise<void> =>
  commands.retryMessage(getClient(), id, conversationId);

export const discardMessage = (id: Id): Promise<void> => getClient().attention.discard(id);
