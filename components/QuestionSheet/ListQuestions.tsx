import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field, TextField } from '@/components/Shared/Field';
import type { IconName } from '@/components/Shared/Icon';
import { CheckRow } from '@/components/Shared/ListRow';
import { likeliestFirst, withAnswers } from '@/lib/domain/entry/answers';
import type { Asking } from '@/lib/hooks/voice/useQuestion';
import type { Category, PaymentMethod } from '@/types/lists';

export function PaymentQuestion({
  entry,
  problems,
  revise,
  methods,
}: Asking & { methods: Pick<PaymentMethod, 'id' | 'name'>[] }) {
  const { paymentMethodId, makesPaymentUsual } = entry.answers;
  const chosen = methods.find(({ id }) => id === paymentMethodId);
  return (
    <View>
      <Field label="Payment" error={problems.payment}>
        <ChipRow>
          {methods.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === paymentMethodId}
              onPress={() => revise((latest) => withAnswers(latest, { paymentMethodId: id }))}
            />
          ))}
        </ChipRow>
      </Field>
      {chosen && (
        <CheckRow
          title="Make it the usual on this trip"
          detail={`${chosen.name} is then used whenever you don’t say.`}
          isChecked={makesPaymentUsual}
          onChange={(isChecked) => revise((latest) => withAnswers(latest, { makesPaymentUsual: isChecked }))}
        />
      )}
    </View>
  );
}

export function CategoryQuestion({ entry, problems, revise, categories }: Asking & { categories: Category[] }) {
  return (
    <Field label="Category" error={problems.category}>
      <ChipRow>
        {likeliestFirst(categories, entry.heard.category.options).map(({ id, name, icon }) => (
          <Chip
            key={id}
            label={name}
            icon={icon as IconName}
            isSelected={id === entry.answers.categoryId}
            onPress={() => revise((latest) => withAnswers(latest, { categoryId: id }))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function ItemQuestion({ entry, problems, revise }: Asking) {
  return (
    <TextField
      label="Item"
      value={entry.answers.item ?? ''}
      error={problems.item}
      onChangeText={(text) => revise((latest) => withAnswers(latest, { item: text || null }))}
    />
  );
}
