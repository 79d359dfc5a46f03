import { IconTile } from '@/components/Shared/Icon';
import { ListRow } from '@/components/Shared/ListRow';
import { describeExchange, describeExchangeRate } from '@/lib/domain/cash/wording';
import { formatDay } from '@/lib/domain/days';
import { isUnpriced } from '@/lib/domain/rates/cashRates';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange } from '@/types/rates';

interface Props {
  exchange: Exchange;
  home: CurrencyCode;
  /** Whose it was, on a trip where that needs saying. */
  owner: string | null;
  isWaiting: boolean;
  onPress: () => void;
}

export function ExchangeRow({ exchange, home, owner, isWaiting, onPress }: Props) {
  const lines = [
    [formatDay(exchange.day), owner].filter(Boolean).join(' · '),
    describeExchangeRate(exchange, home),
    isWaiting && `Waiting for that day’s ${exchange.gaveCurrency} rate`,
    isUnpriced(exchange, home) && 'Add its cost from the statement',
  ];
  return (
    <ListRow
      leading={<IconTile icon={exchange.isWithdrawal ? 'card-outline' : 'swap-horizontal'} />}
      title={describeExchange(exchange, home)}
      detail={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
