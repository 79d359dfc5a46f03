import type { Core } from '@/lib/services/core';

export const createBookService = (_core: Core, _parts?: object) => ({});
