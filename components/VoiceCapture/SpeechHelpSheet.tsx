import { Platform } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Sheet } from '@/components/Shared/Sheet';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { SheetControl } from '@/lib/hooks/shared/useSheet';
import { useSpeechStatus } from '@/lib/hooks/voice/useSpeechStatus';
import type { SpeechObstacle } from '@/types/speech';

const PROMISE = 'Your voice never leaves this device.';

const EXPLANATIONS: Record<SpeechObstacle, { title: string; message: string }> = {
  denied: {
    title: 'Allow the microphone',
    message: `${Platform.select({
      ios: 'Turn on Microphone and Speech Recognition for this app in Settings.',
      android: 'In Settings, open Permissions and allow the microphone.',
      default: 'Allow the microphone in this site’s settings, behind the icon beside the address.',
    })} It listens only while you hold the button. ${PROMISE}`,
  },
  noMicrophone: {
    title: 'No microphone found',
    message: 'Connect a microphone, or close the app that is using it, and hold the button again.',
  },
  downloadable: {
    title: 'Download the speech model',
    message: `${PROMISE} That takes an English speech model. Download it once, best on Wi-Fi before the trip, and talking works offline.`,
  },
  broken: {
    title: 'Listening stopped',
    message:
      'The speech recogniser failed or was interrupted, and nothing was saved. Hold the button and say it again.',
  },
  needsDictation: {
    title: 'Turn on English dictation',
    message: `${PROMISE} That takes Apple’s English speech model. In Settings, under General, Keyboard, add an English keyboard and turn on Dictation. The model then downloads on Wi-Fi, so do it before the trip.`,
  },
  unavailable: {
    title: 'Talking is not available here',
    message: `${Platform.select({
      android: 'This phone cannot recognise English by itself, which takes Android 13 or later.',
      ios: 'This phone cannot recognise English by itself.',
      default: 'This browser cannot run the speech recogniser. A recent Chrome, Edge, Firefox or Safari can.',
    })} The app will not send your voice to a server. A typed sentence works the same way.`,
  },
};

export function SpeechHelpSheet({ control, onType }: { control: SheetControl<SpeechObstacle>; onType: () => void }) {
  const { openSettings } = useServices().adapters.speech;
  const { download } = useSpeechStatus();
  const settings = useAction(async () => openSettings?.(), { failure: 'Settings could not be opened.' });
  const obstacle = control.subject;
  if (!obstacle) return null;
  const { title, message } = EXPLANATIONS[obstacle];

  const footer = (
    <>
      {openSettings && (obstacle === 'denied' || obstacle === 'needsDictation') && (
        <Button label="Open Settings" onPress={() => control.close(() => void settings.run())} />
      )}
      {obstacle === 'downloadable' && (
        <Button
          label="Download"
          icon="download-outline"
          isBusy={download.isBusy}
          onPress={async () => (await download.run()) && control.close()}
        />
      )}
      <Button kind="plain" label="Type instead" onPress={() => control.close(onType)} />
    </>
  );
  return (
    <Sheet control={control} title={title} footer={footer}>
      <AppText tone="secondary">{message}</AppText>
    </Sheet>
  );
}
