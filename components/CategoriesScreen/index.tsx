import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/Icon';
import { ListRow } from '@/components/Shared/ListRow';
import { Screen } from '@/components/Shared/Screen';
import { useCategories } from '@/lib/hooks/lists/queries';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Category } from '@/types/lists';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen() {
  const categories = useCategories() ?? [];
  const shift = useAction(useServices().lists.shiftCategory, { isRepeatable: true });
  const sheet = useSheet<Partial<Category>>();
  return (
    <Screen title="Categories" footer={<Button label="Add category" icon="add" onPress={() => sheet.open({})} />}>
      <Section title="For every trip">
        {categories.map((category, index) => (
          <View key={category.id} style={styles.line}>
            <View style={styles.fill}>
              <ListRow
                title={category.name}
                leading={<IconTile {...category} />}
                trailing={null}
                onPress={() => sheet.open(category)}
              />
            </View>
            <IconButton
              kind="quiet"
              label={`Move ${category.name} up`}
              icon="arrow-up"
              disabled={index === 0}
              onPress={() => shift.run(category.id, -1)}
            />
            <IconButton
              kind="quiet"
              label={`Move ${category.name} down`}
              icon="arrow-down"
              disabled={index === categories.length - 1}
              onPress={() => shift.run(category.id, 1)}
            />
          </View>
        ))}
      </Section>
      {sheet.subject && <CategorySheet control={sheet} category={sheet.subject} categories={categories} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  fill: { flex: 1 },
});
