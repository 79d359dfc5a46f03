import { IconTile } from '@/components/Shared/Icon';
import { ListRow } from '@/components/Shared/ListRow';
import { formatDay } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import { formatExchangeRate } from '@/lib/domain/rates/formatRate';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange } from '@/types/rates';

interface Props {
  exchange: Exchange;
  home: CurrencyCode;
  isWaiting: boolean;
  onPress: () => void;
}

export function ExchangeRow({ exchange, home, isWaiting, onPress }: Props) {
  const { day, gaveAmount, gaveCurrency, gotAmount, gotCurrency } = exchange;
  const waiting = isWaiting ? `\nNot counted until that day’s rate from ${gaveCurrency} to ${home} is known.` : '';
  return (
    <ListRow
      leading={<IconTile icon="cash-outline" />}
      title={`${formatMoney(gotAmount, gotCurrency, home)} for ${formatMoney(gaveAmount, gaveCurrency, home)}`}
      detail={`${formatDay(day)}\n${formatExchangeRate(exchange)}${waiting}`}
      onPress={onPress}
    />
  );
}
