import type { Core } from '@/lib/services/core';

export const createPeopleService = (_core: Core, _parts?: object) => ({});
