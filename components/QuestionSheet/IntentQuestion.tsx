import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import type { Intent, ParseResult } from '@/types/parse';

/** Only those that write. For the others there is Discard. */
const NAMES: Partial<Record<Intent, string>> = {
  expense: 'An expense',
  refund: 'A refund',
  exchange: 'Cash withdrawn or changed',
  handover: 'Money handed over',
  change: 'A correction',
};

export function IntentQuestion({
  intent,
  onChoose,
}: Pick<ParseResult, 'intent'> & { onChoose: (intent: Intent) => void }) {
  return (
    <Field label="This is">
      <ChipRow>
        {intent.options.map(
          (option) =>
            NAMES[option] && (
              <Chip
                key={option}
                label={NAMES[option]}
                isSelected={option === intent.value}
                onPress={() => option !== intent.value && onChoose(option)}
              />
            ),
        )}
      </ChipRow>
    </Field>
  );
}
