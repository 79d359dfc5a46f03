import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/Icon';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { readPrices, type Surroundings } from '@/lib/domain/entry/expenses';
import { meaningProblem } from '@/lib/domain/entry/refunds';
import { formatAmounts } from '@/lib/domain/money/format';
import { signed } from '@/lib/domain/refunds';
import { sharersOf } from '@/lib/domain/sharing/describe';
import { useRefunded } from '@/lib/hooks/queries/expenses';
import { useCategories, usePaymentMethods } from '@/lib/hooks/queries/lists';
import { usePeople } from '@/lib/hooks/queries/people';
import type { SheetControl } from '@/lib/hooks/useSheet';
import { useDetails } from '@/lib/hooks/voice/useDetails';
import { useQuestion } from '@/lib/hooks/voice/useQuestion';
import type { Question } from '@/lib/hooks/voice/useVoiceCapture';
import type { Entry } from '@/types/entry';
import type { PaymentMethod } from '@/types/lists';
import type { Trip } from '@/types/trip';
import { CategoryQuestion, PaymentQuestion } from './ListQuestions';
import { MoneyQuestions } from './MoneyQuestions';
import { PeopleQuestions } from './PeopleQuestions';
import { RefundQuestion } from './RefundQuestion';
import { useStyles } from './style';

/** What was heard, and exactly what Save would store. */
function Understood({ entry, trip, categories, people }: Surroundings & { entry: Entry }) {
  const styles = useStyles();
  const { heard, answers } = entry;
  const category = categories.find(({ id }) => id === answers.categoryId);
  const { kind } = answers.meaning ?? { kind: heard.isRefund ? 'refund' : 'expense' };
  const refunded = useRefunded(answers.meaning?.refundOf ?? null)?.expense;
  const details = useDetails(trip.id, {
    ...answers,
    kind,
    day: heard.day,
    payerId: answers.payerId ?? refunded?.payerId ?? null,
    sharedBy: answers.sharedBy ?? sharersOf(refunded?.shares ?? {}, people).map(({ id }) => id),
  });
  const prices = readPrices(answers).prices.map((price) => ({ ...price, amount: signed({ kind }, price.amount) }));
  return (
    <Card style={styles.summary}>
      <AppText tone="secondary" numberOfLines={6}>{`“${heard.transcript}”`}</AppText>
      <View style={styles.row}>
        <IconTile icon={category?.icon ?? 'help-outline'} color={category?.color} />
        <View style={styles.grow}>
          <View style={styles.summaryLine}>
            <AppText variant="name" style={styles.shrink}>
              {refunded?.item ?? heard.item ?? category?.name ?? (kind === 'refund' ? 'Refund' : 'Expense')}
            </AppText>
            <AppText variant="amount" style={styles.shrink}>
              {formatAmounts(prices, trip.homeCurrency)}
            </AppText>
          </View>
          {details ? <AppText variant="caption">{details}</AppText> : null}
        </View>
      </View>
    </Card>
  );
}

interface OpenProps extends Surroundings {
  control: SheetControl<Question>;
  question: Question;
  paymentMethods: PaymentMethod[];
}

function OpenQuestion({ control, question, trip, ...lists }: OpenProps) {
  const { entry, problems, hasTried, warning, revise, chooseCurrency, save, discard } = useQuestion(
    question.entryId,
    lists,
    () => control.close(),
  );
  if (!entry) return null;
  const { heard, isCutOff } = entry;
  // Most questions fall away once a refund has its expense.
  const asked = meaningProblem(entry) ? [] : entry.asked;
  const shared = { entry, problems, revise };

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
    <Sheet control={control} title={heard.isRefund ? 'Money coming back' : 'Quick check'} footer={footer}>
      <Understood entry={entry} trip={trip} categories={lists.categories} people={lists.people} />
      {isCutOff && <Notice tone="warning" message="Listening was cut off, so check that the price is whole." />}
      {heard.isRefund && <RefundQuestion entry={entry} revise={revise} trip={trip} />}
      <MoneyQuestions {...shared} home={trip.homeCurrency} onCurrency={chooseCurrency} onSubmit={save.run} />
      {asked.includes('payment') && <PaymentQuestion {...shared} methods={lists.paymentMethods} />}
      {asked.includes('category') && <CategoryQuestion {...shared} categories={lists.categories} />}
      {asked.includes('people') && <PeopleQuestions {...shared} trip={trip} people={lists.people} />}
    </Sheet>
  );
}

export function QuestionSheet({ trip, control }: { trip: Trip; control: SheetControl<Question> }) {
  const categories = useCategories();
  const paymentMethods = usePaymentMethods();
  const people = usePeople(trip.id);
  const question = control.subject;
  if (!question || !categories || !paymentMethods || !people) return null;
  return <OpenQuestion key={question.entryId} {...{ control, question, trip, categories, paymentMethods, people }} />;
}
