import type { StorageDoor } from '@/types/doors';

// A phone runs one copy of the app and keeps its documents.
export const storage: StorageDoor = { claim: async () => undefined, isDurable: async () => true };
