import { altersSignedContent, followThrough, readyToEdit, withoutSignatures } from '@hvac/core/certificates/edit';
import type { Certificate } from '@hvac/core/certificates/records';
import { noteEntries } from '@hvac/core/certificates/stages/stages';
import type { Id } from '@hvac/core/records/common';
import { stampLines } from '@hvac/core/stock/lineTimes';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { actorOf } from '../../data/certificates/actor';
import { Autosave, type AutosaveEvents } from '../../data/certificates/autosave';
import { openDraft } from '../../data/certificates/opening';
import { unsavedTextOf } from '../../platform/unsavedText';
import { getClient } from '../client';
import { confirm } from '../feedback';
import { useLive, type Live } from '../live';
import { cylinderChooser } from '../stock/obviousCylinders';
import { createDraftForm, type DraftForm } from './draftForm';
import { recovered } from './unsavedDrafts';

export type Edit = (draft: Certificate, newId: () => Id) => Certificate;

/** The same object for as long as the draft is open. */
export interface Editing extends Pick<DraftForm, 'get' | 'subscribe'> {
  id: Id;
  /** Applies an edit and saves it. An edit to signed content asks first, and then gives a promise. */
  change(edit: Edit): Promise<void> | undefined;
  /** The same, for a keystroke. */
  type(edit: Edit): Promise<void> | undefined;
  /** Resolves once every change has been validated and the database has it. */
  saved(): Promise<void>;
}

export interface OpenDraft {
  form: DraftForm;
  editing: Editing;
  saveError: Error | null;
}

/** Read once, and again on `reload`. While it is open, `useDraftForm` follows it. */
export function useOpenedCertificate(id: Id): Live<Certificate | null> {
  return useLive(
    [],
    async (client) => {
      await recovered(client);
      return openDraft(client, id);
    },
    [id],
  );
}

const CLEAR_SIGNATURES = {
  title: 'Clear the signatures?',
  message: 'They vouch for the certificate as it stands. If you change it, it must be signed again.',
  label: 'Change and clear',
  cancelLabel: 'Keep as signed',
  danger: true,
};

function createEditing(id: Id, { get, set, subscribe, settle }: DraftForm, autosave: Autosave): Editing {
  const client = getClient();
  function apply(draft: Certificate, typing?: boolean): undefined {
    const now = client.clock.now().toISOString();
    set(autosave.change(stampLines(noteEntries(get(), draft, client.memberId, now), now)), typing);
  }
  const cylinders = cylinderChooser(client, get, apply);
  function edited(edit: Edit, before: Certificate): Certificate {
    const after = followThrough(before, edit(before, client.newId), client.newId);
    cylinders.follow(before, after);
    return after;
  }

  async function clearAndApply(edit: Edit): Promise<void> {
    if (!(await confirm(CLEAR_SIGNATURES))) return;
    const actor = await actorOf(client, client.records);
    apply(withoutSignatures(edited(edit, get()), actor));
  }

  function change(edit: Edit, typing?: boolean): Promise<void> | undefined {
    const before = get();
    const after = edited(edit, before);
    return altersSignedContent(before, after) ? clearAndApply(edit) : apply(after, typing);
  }

  return {
    id,
    get,
    subscribe,
    change,
    type: (edit) => change(edit, true),
    async saved() {
      await cylinders.settled();
      await Promise.all([settle(), autosave.flush()]);
    },
  };
}

/** `events` are taken once, when the draft opens. */
export function useDraftForm(id: Id, opened: Certificate, events: Omit<AutosaveEvents, 'failed'>): OpenDraft {
  const client = getClient();
  const [saveError, failed] = useState<Error | null>(null);
  const [{ form, autosave, editing }] = useState(() => {
    const form = createDraftForm(readyToEdit(opened, client.newId));
    function replaced(certificate: Certificate | null): void {
      if (certificate?.status === 'draft') form.set(readyToEdit(certificate, client.newId));
      events.replaced(certificate);
    }
    const saver = new Autosave(client, unsavedTextOf(client.memberId), id, opened, {
      ...events,
      replaced,
      failed,
    });
    return { form, autosave: saver, editing: createEditing(id, form, saver) };
  });

  useEffect(() => {
    const stop = autosave.watch();
    const leaving = AppState.addEventListener('change', () => autosave.saveSoon());
    return () => {
      leaving.remove();
      stop();
    };
  }, [autosave]);

  return { form, editing, saveError };
}
