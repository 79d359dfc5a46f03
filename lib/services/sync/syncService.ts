import type { Core } from '@/lib/services/core';

export const createSyncService = (_core: Core, _parts?: object) => ({ start: () => () => {} });
