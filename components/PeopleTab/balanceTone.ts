import type { Tone } from '@/components/Shared/AppText';
import { sideOf, type BalanceSide } from '@/lib/domain/settlement/wording';
import type { Decimal } from '@/types/basics';

const TONES: Record<BalanceSide, Tone> = { owes: 'warning', getsBack: 'good', settled: 'secondary' };

export const balanceTone = (balance: Decimal): Tone => TONES[sideOf(balance)];
