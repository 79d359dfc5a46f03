import { Button, ButtonRow } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { alsoAsking, openQuestions } from '@/lib/domain/entry/answers';
import type { Names } from '@/lib/domain/entry/summary';
import { fieldsOf } from '@/lib/domain/parse/askedFields';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { SheetControl } from '@/lib/hooks/shared/useSheet';
import { useToday } from '@/lib/hooks/shared/useToday';
import { useQuestion } from '@/lib/hooks/voice/useQuestion';
import type { Question, Unfinished } from '@/types/entry';
import type { Intent } from '@/types/parse';
import type { Trip } from '@/types/trip';
import { DayQuestion } from './DayQuestion';
import { OtherSumsQuestion, OwnerQuestion } from './ExchangeQuestions';
import { HandoverQuestions } from './HandoverQuestions';
import { IntentQuestion } from './IntentQuestion';
import { CategoryQuestion, ItemQuestion, PaymentQuestion } from './ListQuestions';
import { MoneyQuestions } from './MoneyQuestions';
import { PeopleQuestions } from './PeopleQuestions';
import { RefundQuestion } from './RefundQuestion';
import { Summary } from './Summary';
import { TargetQuestion } from './TargetQuestion';

const TITLES: Partial<Record<Intent, string>> = {
  refund: 'Money coming back',
  exchange: 'Getting cash',
  handover: 'Money handed over',
  change: 'Correction',
};

/** These make the whole form of an exchange, or of money handed over. */
const OF_MOVED_MONEY: Question[] = ['amount', 'people', 'date'];

function OpenQuestion({
  control,
  question,
  names,
}: {
  control: SheetControl<Unfinished>;
  question: Unfinished;
  names: Names;
}) {
  const navigation = useAppNavigation();
  const { entry, problems, hasTried, warning, revise, choose, save, discard } = useQuestion(
    question.entryId,
    names,
    (nextId) => control.close(nextId ? () => control.open({ entryId: nextId, problem: null }) : undefined),
  );
  if (!entry) return null;
  const { trip, people, categories, paymentMethods } = names;
  const { heard, isCutOff } = entry;
  const { exchange, handover, keepsAllPrices } = entry.answers;
  const asked = openQuestions(entry);
  const asks = (each: Question) => asked.includes(each);
  const shared = { entry, asked, problems, revise };

  const showAll = () => revise((latest) => alsoAsking(latest, OF_MOVED_MONEY));
  const openForm = () => control.close(() => navigation.navigate('Expense', { tripId: trip.id, entryId: entry.id }));
  const hasMore =
    exchange || handover
      ? !OF_MOVED_MONEY.every(asks)
      : !heard.change && !keepsAllPrices && (!asks('target') || entry.answers.targetId !== undefined);
  const lacksOnlyCash = heard.amount.value === null && hasMore && !problems.gave && !problems.fee;
  const asksOtherSums = asks('amount') && !lacksOnlyCash;

  const footer = (
    <>
      <Notice tone="bad" message={hasTried ? save.error : question.problem} />
      <Notice tone="warning" message={warning && `That is more than was paid. ${warning}`} />
      <ButtonRow>
        <Button kind="plain" label="Discard" disabled={save.isBusy} onPress={discard.run} />
        <Button label={warning ? 'Save anyway' : 'Save'} isBusy={save.isBusy} onPress={save.run} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet control={control} title={TITLES[heard.intent.value] ?? 'Quick check'} footer={footer}>
      <Summary entry={entry} names={names} onOpen={!hasMore ? undefined : exchange || handover ? showAll : openForm} />
      {isCutOff && <Notice tone="warning" message="Listening was cut off, so check that the price is whole." />}
      {asks('intent') && <IntentQuestion intent={heard.intent} onChoose={choose.intent} />}
      {asks('target') && heard.change && <TargetQuestion {...shared} surroundings={names} onChoose={choose.target} />}
      {asks('target') && !heard.change && (
        <RefundQuestion {...shared} trip={trip} onExpense={() => choose.intent('expense')} />
      )}
      <MoneyQuestions {...shared} home={trip.homeCurrency} onCurrency={choose.currency} onSubmit={save.run} />
      {asksOtherSums && exchange && <OtherSumsQuestion {...shared} trip={trip} exchange={exchange} />}
      {asks('payment') && <PaymentQuestion {...shared} methods={paymentMethods} />}
      {asks('category') && (heard.isItemUnclear || problems.item) && <ItemQuestion {...shared} />}
      {asks('category') && fieldsOf(heard).includes('category') && (
        <CategoryQuestion {...shared} categories={categories} />
      )}
      {asks('people') && exchange && <OwnerQuestion {...shared} trip={trip} />}
      {asks('people') && handover && <HandoverQuestions {...shared} {...{ trip, people, handover }} />}
      {asks('people') && !exchange && !handover && <PeopleQuestions {...shared} trip={trip} people={people} />}
      {asks('date') && <DayQuestion {...shared} surroundings={names} />}
    </Sheet>
  );
}

export function QuestionSheet({ trip, control }: { trip: Trip; control: SheetControl<Unfinished> }) {
  const categories = useCategories();
  const paymentMethods = usePaymentMethods();
  const people = usePeople(trip.id);
  const today = useToday();
  const question = control.subject;
  if (!question || !categories || !paymentMethods || !people) return null;
  return (
    <OpenQuestion
      key={question.entryId}
      control={control}
      question={question}
      names={{ trip, categories, paymentMethods, people, today }}
    />
  );
}
