import type { PhotoFiles } from '@/types/photoDoors';

export const photoFiles = {} as PhotoFiles;
