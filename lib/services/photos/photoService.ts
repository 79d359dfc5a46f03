import type { Core } from '@/lib/services/core';

export const createPhotoService = (_core: Core, _parts?: object) => ({ start: () => () => {} });
