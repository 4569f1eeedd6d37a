import { revalidateLogic, useForm } from '@tanstack/react-form';
import { View } from 'react-native';
import { z } from 'zod';

import { PhoneField, TextField } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { sanitizeName } from '@/lib/names';
import { phoneInputSchema } from '@/lib/phone-numbers';
import { MAX_NAME_LENGTH } from '@rules/limits';

import type { Person } from './person';

const numberFormSchema = z.object({
  name: z.string().transform(sanitizeName),
  phone: phoneInputSchema,
});

export type NumberFormOptions = {
  initialName?: string;
  initialNumber?: string;
  onAdd: (person: Person) => void;
};

export function useNumberForm({ initialName = '', initialNumber = '', onAdd }: NumberFormOptions) {
  const { region } = useProfile();

  return useForm({
    defaultValues: { name: initialName, phone: { region, text: initialNumber } },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: numberFormSchema },
    onSubmit: ({ value }) => {
      const { name, phone } = numberFormSchema.parse(value);
      onAdd({ name, phoneE164: phone });
    },
  });
}

type NumberFieldsProps = {
  form: ReturnType<typeof useNumberForm>;
  /** `inline` fields share one heading, so their labels become placeholders. */
  variant: 'sheet' | 'inline';
};

export function NumberFields({ form, variant }: NumberFieldsProps) {
  const getLabelProps = (label: string) =>
    variant === 'inline' ? { label, placeholder: label, isLabelHidden: true } : { label };

  return (
    <View className={variant === 'sheet' ? 'gap-4 pt-1.5' : 'gap-3'}>
      <form.Field name="name">
        {(field) => (
          <TextField
            {...getLabelProps('Name (optional)')}
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            value={field.state.value}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="phone">
        {(field) => (
          <PhoneField
            {...getLabelProps('Phone number')}
            autoFocus={variant === 'sheet'}
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChange={field.handleChange}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.Field>
    </View>
  );
}
