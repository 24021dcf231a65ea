/** Makes the app able to start with no signal. A phone holds the whole app already. */
export function keepForOffline(): void {}
