import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { Button, Card, ListRow, Sheet, TextField } from '@/components/ui';
import type { GoogleAuth, GoogleCredential } from '@/lib/services';

const DEMO_EMAIL = 'demo@example.com';

type SignInRequest = { resolve: ((credential: GoogleCredential | null) => void) | null };

const useSignInRequest = create<SignInRequest>(() => ({ resolve: null }));

/** Stands in for Google's prompt. Only the dev server accepts the tokens that it returns. */
export const testAccountAuth: GoogleAuth = {
  signIn: () => new Promise((resolve) => useSignInRequest.setState({ resolve })),
};

function completeSignIn(email: string | null) {
  const credential = email === null ? null : { idToken: `dev:${email}`, serverAuthCode: null };
  useSignInRequest.getState().resolve?.(credential);
  useSignInRequest.setState({ resolve: null });
}

export function TestAccountChooser() {
  const isOpen = useSignInRequest((request) => request.resolve !== null);

  return (
    <BottomSheetModalProvider>
      <Sheet
        isOpen={isOpen}
        title="Choose a test account"
        description="The dev server signs in any address. A new one starts an empty account."
        onClose={() => completeSignIn(null)}
      >
        <Card>
          <ListRow
            icon="person-outline"
            tone="accent"
            title="Demo account"
            subtitle={DEMO_EMAIL}
            onPress={() => completeSignIn(DEMO_EMAIL)}
          />
        </Card>
        <EmailForm />
      </Sheet>
    </BottomSheetModalProvider>
  );
}

function EmailForm() {
  const [email, setEmail] = useState('');
  const [error, setError] = useState<string>();

  function submitEmail() {
    const result = z.email().safeParse(email.trim());
    if (result.success) {
      completeSignIn(result.data);
    } else {
      setError('Enter an address like you@example.com.');
    }
  }

  return (
    <>
      <TextField
        label="Another address"
        placeholder="you@example.com"
        inputMode="email"
        autoCapitalize="none"
        value={email}
        error={error}
        onChangeText={setEmail}
        onSubmitEditing={submitEmail}
      />
      <Button label="Sign in" onPress={submitEmail} />
    </>
  );
}
