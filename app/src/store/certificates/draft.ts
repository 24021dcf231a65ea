import { altersSignedContent, followThrough, readyToEdit, withoutSignatures } from '@hvac/core/certificates/edit';
import { blocks, problemsOf, stockProblems } from '@hvac/core/certificates/problems';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { stampGasLines } from '@hvac/core/stock/gasLines';
import { useEffect, useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { actorOf } from '../../data/certificates/actor';
import { Autosave, type AutosaveEvents } from '../../data/certificates/autosave';
import { subjectEdit, type SubjectIds } from '../../data/certificates/subjects';
import { gasLineProblems } from '../../data/stock/certificateLines';
import { unsavedTextOf } from '../../platform/unsavedText';
import { getClient } from '../client';
import { confirm } from '../feedback';
import { useLive, type Live } from '../live';
import { recovered } from './unsavedDrafts';

export type Edit = (draft: Certificate, newId: () => Id) => Certificate;

interface Values {
  get(): Certificate;
  set(draft: Certificate, typing?: boolean): void;
  /** `typing` says that the change was a keystroke, which is likely to be followed by another. */
  subscribe(listener: (typing: boolean) => void): () => void;
}

/** The same object for as long as the draft is open. */
export interface Editing extends Pick<Values, 'get' | 'subscribe'> {
  id: Id;
  /** Applies an edit and saves it. An edit to signed content asks first, and then gives a promise. */
  change(edit: Edit): Promise<void> | undefined;
  /** The same, for a keystroke. */
  type(edit: Edit): Promise<void> | undefined;
  /** Copies a known customer, site or unit into the draft. */
  link(ids: SubjectIds): Promise<void>;
  /** Resolves once the database has every change. */
  saved(): Promise<void>;
}

export interface DraftForm {
  form: UseFormReturn<Certificate>;
  editing: Editing;
  saveError: Error | null;
}

export interface Opened {
  certificate: Certificate;
  engineerName: string;
}

/** Read once, and again on `reload`. While it is open, `useDraftForm` follows it. */
export function useOpenedCertificate(id: Id): Live<Opened | null> {
  return useLive(
    [],
    async (client) => {
      await recovered(client);
      const certificate = (await client.records.get('certificate', id))?.body;
      if (!certificate) return null;
      const engineer = await client.records.get('member', certificate.engineerId);
      return { certificate, engineerName: engineer?.body.displayName ?? '' };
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

/** Each error's `type` is the step that it is on. */
async function errorsOf(id: Id, draft: Certificate): Promise<FieldErrors<Certificate>> {
  const overdrawn = stockProblems(await gasLineProblems(getClient().records, id, draft));
  const problems = problemsOf(draft, overdrawn).filter(blocks);
  return Object.fromEntries(problems.map(({ path, step, message }) => [path, { type: step, message }]));
}

/** The draft as it stands. The form copies whatever it is given, photos and all, so it is told once typing stops. */
function valuesOf(form: UseFormReturn<Certificate>): Values {
  const listeners = new Set<(typing: boolean) => void>();
  let current = form.getValues();
  let inForm = current;
  return {
    get: () => current,
    set(draft, typing = false) {
      current = draft;
      if (!typing) {
        for (const key of Object.keys(draft) as (keyof Certificate)[]) {
          if (draft[key] !== inForm[key]) form.setValue(key, draft[key]);
        }
        inForm = draft;
      }
      for (const listener of listeners) listener(typing);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createEditing(id: Id, { get, set, subscribe }: Values, autosave: Autosave): Editing {
  const client = getClient();
  function apply(draft: Certificate, typing?: boolean): undefined {
    const gasLines = stampGasLines(draft.gasLines, client.clock.now().toISOString());
    set(autosave.change({ ...draft, gasLines }), typing);
  }
  const edited = (edit: Edit, before: Certificate): Certificate =>
    followThrough(before, edit(before, client.newId), client.newId);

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
    link: async (ids) => change(await subjectEdit(client.records, ids)),
    saved() {
      // The typing is over, so whatever was waiting for a pause in it can go ahead.
      set(get());
      return autosave.flush();
    },
  };
}

/** `events` are taken once, when the draft opens. */
export function useDraftForm(id: Id, opened: Certificate, events: Omit<AutosaveEvents, 'failed'>): DraftForm {
  const client = getClient();
  const [saveError, failed] = useState<Error | null>(null);
  const [defaultValues] = useState(() => readyToEdit(opened, client.newId));
  const form = useForm<Certificate>({
    defaultValues,
    async resolver(values) {
      const errors = await errorsOf(id, values);
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const [{ autosave, editing }] = useState(() => {
    const values = valuesOf(form);
    function replaced(certificate: Certificate | null): void {
      if (certificate?.status === 'draft') values.set(readyToEdit(certificate, client.newId));
      events.replaced(certificate);
    }
    const saver = new Autosave(client, unsavedTextOf(client.memberId), id, opened, {
      ...events,
      replaced,
      failed,
    });
    return { autosave: saver, editing: createEditing(id, values, saver) };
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
