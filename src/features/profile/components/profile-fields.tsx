import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Field, PhoneField, SmsBubble, TextField } from '@/components/ui';
import { formatSignature } from '@rules/sms-text';

import type { ProfileForm } from '../use-profile-form';
import { TimeZoneField } from './time-zone-field';

type ProfileFieldsProps = Pick<ProfileForm, 'form' | 'serverErrors'> & {
  timeZoneNotice?: ReactNode;
};

export function ProfileFields({ form, serverErrors, timeZoneNotice }: ProfileFieldsProps) {
  return (
    <View className="gap-5">
      <form.Field name="displayName">
        {({ state, handleChange }) => (
          <TextField
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            value={state.value}
            error={state.meta.errors[0]?.message ?? serverErrors.displayName}
            onChangeText={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="phoneE164">
        {({ state, handleChange }) => (
          <PhoneField
            label="Your mobile number"
            autoComplete="tel"
            value={state.value}
            error={state.meta.errors[0]?.message ?? serverErrors.phoneE164}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="timeZone">
        {({ state, handleChange }) => (
          <TimeZoneField
            value={state.value}
            error={serverErrors.timeZone}
            onChange={handleChange}
          />
        )}
      </form.Field>
      {timeZoneNotice}
      <Field label="What people will see">
        <Card className="py-3.5">
          <form.Subscribe selector={(state) => state.values.displayName.trim() || 'Your name'}>
            {(displayName) => (
              <SmsBubble
                variant="incoming"
                text={`Team meeting moved to 3 PM.\n${formatSignature(displayName)}`}
              />
            )}
          </form.Subscribe>
        </Card>
      </Field>
    </View>
  );
}
