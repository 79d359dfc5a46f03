// A phone's app is installed whole, and the system updates it while it is closed.
export const takeUpdate = async (): Promise<void> => {};
export const keepOfflineCopy = async (): Promise<void> => {};
