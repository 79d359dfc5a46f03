import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { useToast } from '@/lib/hooks/shared/useToast';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { CurrencyCode } from '@/types/basics';
import type { OwnRate } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { useEstimatedRate } from './queries';

/** An own rate for all of a trip's unconverted money in one currency. */
export function useUnconvertedRate(
  { id, homeCurrency, endDate }: Trip,
  currency: CurrencyCode,
  sheet: AnySheetControl,
) {
  const { rates } = useServices();
  const toast = useToast();
  const today = useToday();
  const undo = useAction(rates.clearOwnRates);
  return {
    suggested: useEstimatedRate(currency, homeCurrency, endDate !== null && endDate < today ? endDate : today)?.rate,
    async onSubmit(own: OwnRate) {
      if (own.source !== 'typed') return;
      const changed = await rates.setRateOfUnconverted(id, { currency, homeCurrency }, own.rate);
      const action = { label: 'Take back', onPress: () => void undo.run(id, changed) };
      sheet.close(() => toast({ message: `${currency} converted at your own rate`, action }));
    },
  };
}
