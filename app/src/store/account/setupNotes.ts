import { unsavedTextOf } from '../../platform/unsavedText';

const NAME = 'setup';

/** What has been typed into Company Setup, kept for one sign-in through a reload or a closed app. */
export interface SetupNotes<Values> {
  typed: Partial<Values>;
  keep(values: Partial<Values>): void;
  forget(): void;
}

/** The form itself still holds the text, so a full disk or a torn note is not worth an error. */
function quietly<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

export function setupNotes<Values>(identityId: string): SetupNotes<Values> {
  const unsavedText = unsavedTextOf(identityId);
  return {
    typed: quietly(() => JSON.parse(new Map(unsavedText.entries()).get(NAME) ?? '{}') as Partial<Values>) ?? {},
    keep: (values) => quietly(() => unsavedText.write(NAME, JSON.stringify(values))),
    forget: () => quietly(() => unsavedText.remove(NAME)),
  };
}
