import type { Core } from '@/lib/services/core';

export const createSharingService = (_core: Core, _parts?: object) => ({});
