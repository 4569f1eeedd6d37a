import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { create } from 'zustand';

import { Button, Sheet } from '@/components/ui';
import type { ContactsPermission } from '@/lib/contacts-service';

type PermissionRequest = {
  title: string;
  resolve: ((permission: ContactsPermission | null) => void) | null;
};

const usePermissionRequest = create<PermissionRequest>(() => ({ title: '', resolve: null }));

/** Stands in for the system's prompt and its settings page. Resolves to null when dismissed. */
export function promptForPermission(title: string): Promise<ContactsPermission | null> {
  return new Promise((resolve) => usePermissionRequest.setState({ title, resolve }));
}

function answerPrompt(permission: ContactsPermission | null) {
  usePermissionRequest.getState().resolve?.(permission);
  usePermissionRequest.setState({ resolve: null });
}

export function ContactsPermissionPrompt() {
  const { title, resolve } = usePermissionRequest();

  return (
    <BottomSheetModalProvider>
      <Sheet
        isOpen={resolve !== null}
        title={title}
        description="On a phone, the system asks this. The browser preview uses sample contacts."
        onClose={() => answerPrompt(null)}
      >
        <Button label="Allow full access" onPress={() => answerPrompt('granted')} />
        <Button label="Limit access" variant="secondary" onPress={() => answerPrompt('limited')} />
        <Button label="Don’t allow" variant="secondary" onPress={() => answerPrompt('denied')} />
      </Sheet>
    </BottomSheetModalProvider>
  );
}
