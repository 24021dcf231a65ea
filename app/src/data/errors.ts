export class StorageFull extends Error {
  constructor(cause: unknown) {
    super('Not saved: this device seems to be out of storage. Free some space, then try again.', { cause });
  }
}

export class TrialEnded extends Error {
  constructor() {
    super('Your trial has ended, so records are read-only. Choose a plan under More to carry on.');
  }
}

export class SignedOut extends Error {
  constructor() {
    super('You are not signed in, so these records are read-only.');
  }
}

export class CertificateIssued extends Error {
  constructor() {
    super('An issued certificate cannot be changed. Make a correction instead.');
  }
}

export class UpdateNeeded extends Error {
  constructor() {
    super('This was saved by a newer version of the app. Update the app, then try again.');
  }
}

export class RecordGone extends Error {
  constructor() {
    super('This record has been deleted, so the change was not saved.');
  }
}

export class OpenInAnotherTab extends Error {
  constructor() {
    super('HVAC Certificates is open in another tab. Close that tab, then try again.');
  }
}

export class StorageBusy extends Error {
  constructor() {
    super(
      'The browser has not let go of your records since the app was last open. Nothing is lost. Close any other tab of this app, then try again.',
    );
  }
}

/** SQLite, Node, Android, iOS and browsers each have their own words for it. The browser's SQLite says only "I/O". */
const FULL = /disk is full|disk I\/O error|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

export function explainStorage(error: unknown): unknown {
  return error instanceof Error && FULL.test(`${error.name} ${error.message}`) ? new StorageFull(error) : error;
}
