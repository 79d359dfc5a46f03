import type { Core } from '@/lib/services/core';

export const createRateService = (_core: Core, _parts?: object) => ({ start: () => () => {} });
