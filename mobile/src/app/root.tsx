import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/kit/crash-boundary';
import { ToastHost } from '@/components/kit/toast-host';
import { FONT_FILES } from '@/constants/fonts';
import { useSession } from '@/hooks/session/use-session';
import { SyncProvider } from '@/providers/sync-provider';
import { ThemeRoot } from '@/providers/theme';

import { NavigationRoot } from './navigation/navigation-root';
import { SignedInStack } from './navigation/signed-in-stack';
import { SignInScreen } from './screens/sign-in-screen';

void SplashScreen.preventAutoHideAsync();

function Screens(): ReactNode {
  const session = useSession();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = session.status !== 'starting' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  // The key gives each user a fresh history, so nobody lands on a colleague's last screen.
  return (
    <NavigationRoot key={session.status === 'signedIn' ? session.user.id : null}>
      {session.status === 'signedIn' ? (
        <SignedInStack />
      ) : (
        <SignInScreen expired={session.expired} email={session.lastEmail} />
      )}
    </NavigationRoot>
  );
}

export function Root(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SyncProvider>
            <ThemeRoot>
              <CrashBoundary>
                <Screens />
              </CrashBoundary>
              <ToastHost />
            </ThemeRoot>
          </SyncProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
