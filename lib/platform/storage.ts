import type { StorageAdapter } from '@/types/adapters';

// A phone runs one copy of the app and keeps its documents.
export const storage: StorageAdapter = { claim: async () => undefined, isDurable: async () => true };
