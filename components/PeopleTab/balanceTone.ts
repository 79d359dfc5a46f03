import type { Tone } from '@/components/Shared/AppText';
import { standingOf, type Standing } from '@/lib/domain/settlement/wording';
import type { Decimal } from '@/types/basics';

const TONES: Record<Standing, Tone> = { owes: 'warning', getsBack: 'good', settled: 'secondary' };

export const balanceTone = (balance: Decimal): Tone => TONES[standingOf(balance)];
