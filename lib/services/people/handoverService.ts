import type { Core } from '@/lib/services/core';

export const createHandoverService = (_core: Core, _parts?: object) => ({});
