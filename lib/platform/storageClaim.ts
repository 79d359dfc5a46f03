export interface StorageClaim {
  /** False where the platform may clear the app's data without being asked. */
  isDurable: Promise<boolean>;
}

/** Resolves once this copy of the app is the only one using the data. A phone runs just one. */
export const claimStorage = async (_onWaiting: () => void): Promise<StorageClaim> => ({
  isDurable: Promise.resolve(true),
});
