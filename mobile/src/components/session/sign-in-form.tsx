import { signInSchema } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { Field } from '@/components/kit/field';
import { Text } from '@/components/kit/text';
import { useServerAddress } from '@/hooks/session/use-server-address';
import { useSignIn } from '@/hooks/session/use-sign-in';
import type { SignInResult } from '@/lib/sync/types';
import { t } from '@/lib/text';

import { ServerSheet } from './server-sheet';

const resolver = zodResolver(signInSchema);

const FAILURES = {
  invalid_credentials: 'errors.invalid_credentials',
  unknown_account: 'errors.unknown_account',
  too_many_requests: 'errors.too_many_requests',
  timeout: 'signIn.timeout',
  unreachable: 'signIn.unreachable',
  storage_failed: 'signIn.storage_failed',
  failed: 'errors.server_error',
} as const satisfies Record<Exclude<SignInResult, 'ok'>, string>;

export function SignInForm({ email }: { email: string }): ReactNode {
  const signIn = useSignIn();
  const server = useServerAddress();
  const [failure, setFailure] = useState<string>();
  const [editingServer, setEditingServer] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({ resolver, defaultValues: { email, password: '' } });
  const needsServer = server.editable && server.address === '';

  const submit = handleSubmit(async (credentials) => {
    if (needsServer) return setEditingServer(true);
    setFailure(undefined);
    const result = await signIn(credentials);
    if (result !== 'ok') setFailure(t(FAILURES[result]));
  });

  return (
    <View className="grow justify-between gap-5">
      <View className="gap-4">
        <Field
          control={control}
          name="email"
          icon="mail"
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <Field
          control={control}
          name="password"
          icon="lock"
          label={t('signIn.password')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => formState.isSubmitting || submit()}
        />
        {failure !== undefined && <Banner icon="alert" tone="red" message={failure} />}
      </View>
      <View className="gap-3">
        <Button label={t('signIn.submit')} busy={formState.isSubmitting} onPress={submit} />
        <Text variant="small" color="muted" align="center">
          {t('signIn.noAccount')}
        </Text>
        {server.editable && (
          <Button
            compact
            variant="plain"
            icon="server"
            label={needsServer ? t('server.notSet') : t('server.current', { address: server.address })}
            disabled={formState.isSubmitting}
            onPress={() => setEditingServer(true)}
          />
        )}
      </View>
      {editingServer && <ServerSheet onClose={() => setEditingServer(false)} />}
    </View>
  );
}
