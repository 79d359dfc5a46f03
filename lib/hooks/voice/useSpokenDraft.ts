import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Id } from '@/types/basics';

/** Null once the entry no longer waits, or what it was for has been deleted. */
export function useSpokenDraft(entryId: Id) {
  const { voice } = useServices();
  return useQuery({
    queryKey: ['spokenDraft', entryId],
    queryFn: () => voice.draftOf(entryId).catch(() => null),
    gcTime: 0,
  }).data;
}
