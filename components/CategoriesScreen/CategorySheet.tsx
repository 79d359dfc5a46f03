import { EntrySheet } from '@/components/AppSettings/EntrySheet';
import { IconButton } from '@/components/Shared/Button';
import { ChipRow } from '@/components/Shared/Chip';
import { Field, TextField } from '@/components/Shared/Field';
import { CATEGORY_ICONS } from '@/lib/constants/categoryLooks';
import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { useCategoryForm } from '@/lib/hooks/lists/useListForms';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Category } from '@/types/lists';

interface Props {
  control: AnySheetControl;
  category: Partial<Category>;
  categories: Category[];
}

export function CategorySheet({ control, category, categories }: Props) {
  const { lists } = useServices();
  const form = useCategoryForm(category, () => control.close());
  const { values, errors, set } = form.draft;
  const entry = categories.find(({ id }) => id === category.id && id !== OTHER_CATEGORY_ID);
  const others = categories.filter((each) => each !== entry);
  return (
    <EntrySheet
      control={control}
      title={category.id ? 'Edit category' : 'New category'}
      form={form}
      removal={
        entry ? { kind: 'categories', entry, others, heirId: OTHER_CATEGORY_ID, onRemove: lists.removeCategory } : null
      }
    >
      <TextField
        label="Name"
        hint="Say it in a sentence to choose it by voice."
        autoFocus={!category.id}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <Field label="Icon">
        <ChipRow>
          {Object.entries(CATEGORY_ICONS).map(([label, icon]) => (
            <IconButton
              key={icon}
              kind={icon === values.icon ? 'primary' : 'quiet'}
              label={label}
              icon={icon}
              isSelected={icon === values.icon}
              onPress={() => set({ icon })}
            />
          ))}
        </ChipRow>
      </Field>
    </EntrySheet>
  );
}
