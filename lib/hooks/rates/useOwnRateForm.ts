import { useState } from 'react';
import { convertAt, inRealUnits } from '@/lib/domain/money/decimal';
import { toTyped } from '@/lib/domain/money/format';
import { readAmount, readNumber } from '@/lib/domain/money/readAmount';
import { readableRate } from '@/lib/domain/rates/formatRate';
import { rateOf } from '@/lib/domain/rates/rate';
import { useAction } from '@/lib/hooks/shared/useAction';
import type { CurrencyCode, Decimal, Money } from '@/types/basics';
import type { OwnRate } from '@/types/rates';

export interface OwnRateSubject {
  money: Money;
  home: CurrencyCode;
  /** The way of giving it to start on. */
  source?: OwnRate['source'];
  /** The rate in use or the estimate, to start from. */
  suggested: Decimal | null | undefined;
  onSubmit: (own: OwnRate) => Promise<unknown>;
}

type Reading = { own: OwnRate; rate: Decimal; converted: Decimal; problem?: undefined } | { problem: string };

export function useOwnRateForm({ money, home, suggested, onSubmit, source: first = 'typed' }: OwnRateSubject) {
  const start = suggested ? readableRate(suggested, money.currency, home) : null;
  const [source, setSource] = useState(first);
  const [edited, setEdited] = useState<{ figure: string; unit: CurrencyCode } | null>(null);
  const [charged, setCharged] = useState('');
  const [isTried, setIsTried] = useState(false);
  const { figure, unit } = edited ?? { figure: start ? toTyped(start.figure) : '', unit: start?.unit ?? home };
  const other = unit === home ? money.currency : home;

  function read(): Reading {
    if (source === 'charged') {
      const { amount, problem } = readAmount(charged, home);
      if (amount === undefined) return { problem };
      return { own: { source, charged: amount }, rate: rateOf(amount, money.amount), converted: amount };
    }
    const { amount, problem } = readNumber(figure);
    if (amount === undefined) return { problem: figure.trim() ? problem.replace('amount', 'rate') : 'Enter a rate.' };
    const rate = unit === home ? rateOf(1, amount) : rateOf(amount, 1);
    return { own: { source, rate }, rate, converted: inRealUnits(convertAt(money.amount, rate, home), home) };
  }

  const reading = read();
  const action = useAction(onSubmit, { isInline: true });
  return {
    ...{ source, setSource, figure, unit, other, charged, setCharged },
    setFigure: (text: string) => setEdited({ figure: text, unit }),
    /** A figure that the user typed stays, since they meant it the other way round. A suggested one goes. */
    turn: () => setEdited({ figure: edited?.figure ?? '', unit: other }),
    result: 'own' in reading ? reading : null,
    problem: isTried ? reading.problem : undefined,
    failure: action.error,
    isBusy: action.isBusy,
    isDirty: Boolean(edited?.figure || charged),
    submit() {
      setIsTried(true);
      if ('own' in reading) void action.run(reading.own);
    },
  };
}
