import type { Core } from '@/lib/services/core';

export const createPlaceService = (_core: Core, _parts?: object) => ({ start: () => () => {} });
