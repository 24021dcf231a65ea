/** Whether the system has agreed never to clear the app's data by itself. A phone never does. */
export const isStoragePersistent = async (): Promise<boolean> => true;
