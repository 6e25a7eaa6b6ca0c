import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/kit/banner';
import { KEYBOARD_CLEARANCE } from '@/components/kit/screen';
import { Text } from '@/components/kit/text';
import { SignInForm } from '@/components/session/sign-in-form';
import { SignInHero } from '@/components/session/sign-in-hero';
import { COLUMN } from '@/constants/layout';
import { useColleagueBacklog } from '@/hooks/session/use-colleague-backlog';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { t } from '@/lib/text';

export function SignInScreen({ expired, email }: { expired: boolean; email: string }): ReactNode {
  const backlog = useColleagueBacklog();
  const paddingBottom = useBottomSpace();
  const { top } = useSafeAreaInsets();
  return (
    <View testID="sign-in" className="flex-1 bg-card">
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SignInHero />
        <View className="-mt-8 grow rounded-t-[32px] bg-card pt-8">
          <View className="grow gap-5" style={[COLUMN, { paddingBottom }]}>
            <View className="gap-1">
              <Text role="heading" variant="headline">
                {t('signIn.title')}
              </Text>
              <Text color="muted">{t('signIn.intro')}</Text>
            </View>
            {expired && <Banner icon="clock" tone="amber" message={t('signIn.expired')} />}
            {backlog > 0 && <Banner icon="sync" tone="blue" message={t('signIn.backlog', { count: backlog })} />}
            <SignInForm email={email} />
          </View>
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the light status bar readable when the form scrolls under it. */}
      <View className="absolute inset-x-0 top-0 bg-night" style={{ height: top }} />
    </View>
  );
}
