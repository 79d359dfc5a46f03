import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONTS } from '@/lib/constants/theme';
import { messageOf } from '@/lib/domain/errors';
import { startServices, type Services } from '@/lib/services/services';

export type OpenApp = (onWaiting: () => void) => Promise<{ services: Services; queryClient: QueryClient }>;

type Launch =
  | { stage: 'opening' | 'waiting' }
  | { stage: 'failed'; reason: string }
  | { stage: 'ready'; services: Services; queryClient: QueryClient };

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semibold]: Inter_600SemiBold,
  ...Ionicons.font,
};

export function useLaunch(open: OpenApp): Launch {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launch, setLaunch] = useState<Launch>({ stage: 'opening' });

  useEffect(() => {
    open(() => setLaunch({ stage: 'waiting' })).then(
      (app) => setLaunch({ stage: 'ready', ...app }),
      (error) => setLaunch({ stage: 'failed', reason: messageOf(error) }),
    );
  }, [open]);

  useEffect(() => (launch.stage === 'ready' ? startServices(launch.services) : undefined), [launch]);

  return areFontsLoaded || fontError ? launch : { stage: 'opening' };
}
