import type { Core } from '@/lib/services/core';

export const createBackupService = (_core: Core, _parts?: object) => ({});
