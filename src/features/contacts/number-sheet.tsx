import { Keyboard } from 'react-native';

import { Button, Sheet, type SheetControlProps } from '@/components/ui';

import { NumberFields, type NumberFormOptions, useNumberForm } from './number-form';
import type { Person } from './person';

type NumberSheetProps = SheetControlProps &
  NumberFormOptions & { title?: string; description?: string };

/** Takes a typed number and an optional name. `onAdd` is followed by `onClose`. */
export function NumberSheet({
  title = 'Enter a number',
  description,
  isOpen,
  onClose,
  onAdd,
  ...initialValues
}: NumberSheetProps) {
  function addPerson(person: Person) {
    Keyboard.dismiss();
    onAdd(person);
    onClose();
  }

  return (
    <Sheet title={title} description={description} isOpen={isOpen} onClose={onClose}>
      <NumberSheetForm {...initialValues} onAdd={addPerson} />
    </Sheet>
  );
}

function NumberSheetForm(options: NumberFormOptions) {
  const form = useNumberForm(options);

  return (
    <>
      <NumberFields variant="sheet" form={form} />
      <Button label="Add number" className="mt-2" onPress={() => void form.handleSubmit()} />
    </>
  );
}
