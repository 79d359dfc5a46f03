import * as z from 'zod/mini';
import { CATEGORY_COLORS, CATEGORY_ICONS } from '@/lib/constants/categoryLooks';
import { LIMITS } from '@/lib/constants/limits';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { feeField, listNameField, requiredLine, unlessBlank } from '@/lib/domain/fields';
import { toTyped } from '@/lib/domain/money/format';
import { readNumber } from '@/lib/domain/money/readAmount';
import { tidyText } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { repricedAmong } from '@/lib/services/lists/heirs';
import { budgetsOfCategory, convertedBesideExchanges, countExpensesUsing } from '@/lib/storage/queries/lists';
import type { Id } from '@/types/basics';
import type { Category, ListKind, PaymentMethod } from '@/types/lists';
import { useCategories } from './queries';

const categorySchema = z.object({ name: listNameField, icon: z.string(), color: z.string() });

const typedFee = z.transform((typed: string, { issues }) => {
  const { amount } = readNumber(typed.replace('%', ''), { allowZero: true });
  const fee = amount === '0' ? null : amount;
  if (fee === undefined || !feeField.safeParse(fee).success) {
    issues.push({ code: 'custom', message: 'Enter a percentage below 100, such as 2.75.', input: typed });
  }
  return fee ?? null;
});

const methodSchema = z.object({
  name: listNameField,
  isCash: z.boolean(),
  foreignFee: unlessBlank(typedFee),
  aliases: z.pipe(
    z.transform((typed: string) => [
      ...new Set(
        typed
          .split(/[,;\n，、]/)
          .map(tidyText)
          .filter(Boolean),
      ),
    ]),
    z.array(requiredLine(LIMITS.listName, '')),
  ),
});

function useListForm<Values extends object, Input>(
  base: Values | ((changes: Partial<Values>) => Values),
  schema: z.ZodMiniType<Input>,
  store: (input: Input) => Promise<void>,
) {
  const draft = useDraft(base, () => schema);
  const save = useAction(
    async () => {
      const valid = draft.check();
      if (valid) await store(valid);
    },
    { isInline: true },
  );
  return { draft, save };
}

export function useCategoryForm(category: Partial<Category>, onSaved: () => void) {
  const { lists } = useServices();
  const taken = (useCategories() ?? []).map(({ color }) => color);
  const unused = CATEGORY_COLORS.find((color) => !taken.includes(color)) ?? CATEGORY_COLORS[0];
  const { name = '', icon = CATEGORY_ICONS.Heart, color = unused } = category;
  return useListForm({ name, icon, color }, categorySchema, (input) =>
    lists.saveCategory(input, category.id).then(onSaved),
  );
}

export function usePaymentMethodForm(method: Partial<PaymentMethod>, onSaved: () => void) {
  const { lists } = useServices();
  const { id, name = '', aliases = [], foreignFee } = method;
  // A new method's mark follows its name until the user sets it.
  const base = (changes: { name?: string }) => ({
    name,
    aliases: aliases.join(', '),
    isCash: isCashMethod(id ? method : changes),
    foreignFee: foreignFee ? toTyped(foreignFee) : '',
  });
  return useListForm(base, methodSchema, (input) => lists.savePaymentMethod(input, id).then(onSaved));
}

/** What deleting a category or payment method would touch, in every trip. */
export const useListUsage = (kind: ListKind, id: Id) =>
  useLedgerQuery({
    key: ['listUsage', kind, id],
    reads: ['expenses', 'budgets'],
    read: async (ledger) => ({
      expenses: await countExpensesUsing(ledger, kind, id),
      budgets: kind === 'categories' ? (await budgetsOfCategory(ledger, id)).length : 0,
    }),
  }).data;

/** How many of a payment method's expenses would have another rate if they were paid with `method`. */
export const useRepricedCount = (id: Id, method: PaymentMethod) =>
  useLedgerQuery({
    key: ['repricedCount', id, method.id, isCashMethod(method)],
    reads: ['expenses', 'exchanges', 'paymentMethods'],
    read: async (ledger) => (await repricedAmong(ledger, await convertedBesideExchanges(ledger, id), method)).length,
  }).data;
