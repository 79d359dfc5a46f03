import { ActivityIndicator, ScrollView, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { ListRow } from '@/components/Shared/ListRow';
import { Sheet } from '@/components/Shared/Sheet';
import { Tappable } from '@/components/Shared/Tappable';
import { LIMITS } from '@/lib/constants/limits';
import { BAR_TEXT_SCALE } from '@/lib/constants/theme';
import { useAddPhoto } from '@/lib/hooks/photos/useAddPhoto';
import { usePhotos } from '@/lib/hooks/photos/usePhotos';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { DeletePhotoSheet } from './DeletePhotoSheet';
import { Picture } from './Picture';
import { useStyles } from './style';

export function PhotoStrip({ expense }: { expense: Expense }) {
  const styles = useStyles();
  const colors = useTheme();
  const navigation = useAppNavigation();
  const photos = usePhotos(expense.id);
  const add = useAddPhoto(expense.id);
  const menu = useSheet<Id | null>();
  const deletion = useSheet<Id>();
  const chosenId = menu.subject;

  return (
    <View style={styles.strip}>
      <View style={styles.heading}>
        <AppText variant="label">Photos</AppText>
        {photos && (
          <AppText variant="caption">
            {photos.length > LIMITS.photosPerExpense ? photos.length : `${photos.length} of ${LIMITS.photosPerExpense}`}
          </AppText>
        )}
      </View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tiles}>
        <Tappable
          aria-label="Add photo"
          aria-busy={add.isBusy}
          onPress={() => menu.open(null)}
          style={[styles.tile, styles.add]}
        >
          {add.isBusy ? (
            <ActivityIndicator color={colors.accentText} aria-hidden />
          ) : (
            <Icon name="add" size={24} tone="accentText" />
          )}
          <AppText variant="badge" tone="accentText" isCentered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            Add photo
          </AppText>
        </Tappable>
        {photos?.map(({ id, uri }, index) => (
          <View key={id}>
            <Tappable
              aria-label={`View photo ${index + 1}${uri === null ? ', not here yet' : ''}`}
              onPress={() => navigation.navigate('Photo', { expenseId: expense.id, photoId: id })}
              style={styles.tile}
            >
              <Picture uri={uri} label={`Photo ${index + 1} of ${expense.item}`} isThumbnail />
            </Tappable>
            <Tappable aria-label={`Menu for photo ${index + 1}`} onPress={() => menu.open(id)} style={styles.corner}>
              <View style={styles.more}>
                <Icon name="ellipsis-horizontal" size={15} />
              </View>
            </Tappable>
          </View>
        ))}
      </ScrollView>

      <Sheet control={menu} title="Photo">
        <View>
          <ListRow
            title="Take photo"
            icon="camera-outline"
            trailing={null}
            onPress={() => menu.close(() => add.run('camera'))}
          />
          <ListRow
            title="Choose from library"
            icon="images-outline"
            trailing={null}
            onPress={() => menu.close(() => add.run('library'))}
          />
          {chosenId && (
            <ListRow
              title="Remove"
              icon="trash-outline"
              tone="bad"
              trailing={null}
              onPress={() => menu.close(() => deletion.open(chosenId))}
            />
          )}
        </View>
      </Sheet>
      <DeletePhotoSheet control={deletion} />
    </View>
  );
}
