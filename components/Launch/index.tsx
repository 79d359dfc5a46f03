import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/Shared/EmptyState';
import { KeyboardProvider } from '@/components/Shared/keyboard';
import { Layer } from '@/components/Shared/Layer';
import { ToastProvider } from '@/components/Shared/Toasts';
import { useAppearance } from '@/lib/hooks/shared/useAppearance';
import { useLaunch, type OpenApp } from '@/lib/hooks/shared/useLaunch';
import { ServicesContext } from '@/lib/hooks/shared/useServices';
import { Themed } from './Themed';

void preventAutoHideAsync();

function AsChosen({ children }: { children: ReactNode }) {
  const [appearance] = useAppearance();
  return appearance && <Themed appearance={appearance}>{children}</Themed>;
}

/** Opens the ledger behind the splash screen, then gives the screens their services, theme and toasts. */
export function Launch({ open, children }: { open: OpenApp; children: ReactNode }) {
  const launch = useLaunch(open);
  if (launch.stage === 'opening') return null;
  if (launch.stage !== 'ready') {
    return (
      <Themed appearance="dark">
        {launch.stage === 'failed' ? (
          <EmptyState
            icon="warning-outline"
            title="Your trips could not be opened"
            message={`Nothing was changed. ${launch.reason}`}
          />
        ) : (
          <EmptyState
            icon="copy-outline"
            title="Already open in another tab"
            message="Carry on there, or close that tab and this one will take over."
          />
        )}
      </Themed>
    );
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={launch.services}>
            <QueryClientProvider client={launch.queryClient}>
              <AsChosen>
                <ToastProvider>
                  <Layer>{children}</Layer>
                </ToastProvider>
              </AsChosen>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
