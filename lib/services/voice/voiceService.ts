import type { Core } from '@/lib/services/core';

export const createVoiceService = (_core: Core, _parts?: object) => ({});
