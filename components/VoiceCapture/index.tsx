import type { Trip } from '@/types/trip';

export function VoiceCapture(_props: { trip: Trip }) {
  return null;
}
