import type { CloudFolder } from '@/types/sync';

export const cloudFolder: CloudFolder = { isSupported: false, open: async () => null };
