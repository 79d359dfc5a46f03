import { Platform } from 'react-native';
import { Section } from '@/components/Shared/Card';
import { ListRow } from '@/components/Shared/ListRow';

/** Only the browser build carries a recogniser. */
export function Credits() {
  if (Platform.OS !== 'web') return null;
  return (
    <Section title="Credits">
      <ListRow
        icon="mic-outline"
        title="Speech by Moonshine"
        detail="The model is by Useful Sensors, and runs on Microsoft’s ONNX Runtime. Both are under the MIT licence."
      />
    </Section>
  );
}
