import { sectionsOf, type PlacedSection } from '@hvac/core/certificates/form';
import { changedPaths, type Path } from '@hvac/core/certificates/paths';
import { problemsOf, type KnownProblems, type Problem } from '@hvac/core/certificates/problems';
import type { Certificate } from '@hvac/core/certificates/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createFormControl, type FieldError, type FieldErrors } from 'react-hook-form';

/** A draft as it was last validated, with the fields that apply to it and what is wrong with them. */
export interface Checked {
  draft: Certificate;
  sections: PlacedSection[];
  problems: Problem[];
}

export interface DraftForm {
  /** The draft as it is this instant. Later changes do not alter what it gave. */
  get(): Certificate;
  /** `typing` puts validation off until a pause, since another key is likely to follow. */
  set(draft: Certificate, typing?: boolean): void;
  /** Hears of each change. Given a path, it is spared the keystrokes that leave that field alone. */
  subscribe(listener: () => void, path?: Path): () => void;
  /** The outcome of the last validation. */
  checked(): Checked;
  /** Hears of each validation, and whether it was a pause in typing that set it off. */
  onChecked(listener: (paused: boolean) => void): () => void;
  /** Resolves once every change has been validated, without waiting for a pause. */
  settle(): Promise<unknown>;
  /** Adds what the stock records say to each validation from now on. */
  know(problems: KnownProblems): void;
}

/** Keyed by field path. One whose type is `odd` only asks. */
type Errors = Record<string, FieldError & { problem: Problem }>;

/** Longer than the gap between two keys of one figure. */
const PAUSE_MS = 400;

/**
 * react-hook-form holds an open draft's values and errors, and its resolver is the editor's only validation. Values
 * are set a whole part at a time: the library changes a deeper path in place, and names a list's items by index.
 */
export function createDraftForm(defaultValues: Certificate): DraftForm {
  let known: KnownProblems = {};
  let examined: Omit<Checked, 'problems'> | undefined;

  function errorsOf(held: Certificate): FieldErrors<Certificate> {
    // The library copies what it is given. Whatever is still equal keeps its identity, and so is not drawn again.
    const draft = replaceEqualDeep(examined?.draft, { ...held });
    examined = { draft, sections: sectionsOf(draft) };
    const problems = problemsOf(draft, known, examined.sections);
    return Object.fromEntries(
      problems.map((problem) => [problem.path, { type: problem.kind, message: problem.message, problem }]),
    );
  }

  const checkedWith = (errors: FieldErrors<Certificate> = {}): Checked => ({
    ...(examined as Omit<Checked, 'problems'>),
    problems: Object.values(errors as Errors).map(({ problem }) => problem),
  });

  const errors = errorsOf(defaultValues);
  const form = createFormControl<Certificate>({
    defaultValues,
    errors,
    resolver: (held) => ({ values: {}, errors: errorsOf(held) }),
  });
  let checked = checkedWith(errors);
  // Until it has a subscriber, the library answers with the default values.
  form.subscribe({ formState: { errors: true }, callback: (state) => (checked = checkedWith(state.errors)) });

  let timer: ReturnType<typeof setTimeout> | undefined;
  let validating: Promise<unknown> = Promise.resolve();
  let paused = false;

  function validate(atPause: boolean = false): void {
    clearTimeout(timer);
    timer = undefined;
    paused = atPause;
    validating = form.trigger();
  }

  // Read once a change, since `getValues` makes a new object each time.
  let values = form.getValues();
  // The library's own subscription to values copies the whole draft at each change, and then visits every subscriber.
  const listeners = new Map<() => void, Path | undefined>();

  return {
    get: () => values,
    set(draft, typing) {
      const before = values;
      for (const part of Object.keys(draft) as (keyof Certificate)[]) {
        if (draft[part] !== before[part]) form.setValue(part, draft[part]);
      }
      values = form.getValues();
      const changed = typing && changedPaths(before, draft);
      for (const [listener, path] of listeners) if (!changed || !path || changed.has(path)) listener();
      if (!typing) return validate();
      clearTimeout(timer);
      timer = setTimeout(() => validate(true), PAUSE_MS);
    },
    subscribe(listener, path) {
      listeners.set(listener, path);
      return () => listeners.delete(listener);
    },
    checked: () => checked,
    onChecked: (listener) => form.subscribe({ formState: { errors: true }, callback: () => listener(paused) }),
    settle() {
      if (timer !== undefined) validate();
      return validating;
    },
    know(problems) {
      const before = known;
      known = replaceEqualDeep(known, problems);
      if (known !== before) validate();
    },
  };
}
