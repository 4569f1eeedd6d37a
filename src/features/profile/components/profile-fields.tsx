import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Field, PhoneField, SmsBubble, TextField } from '@/components/ui';
import { formatSignature } from '@rules/sms-text';

import type { ProfileForm } from '../use-profile-form';
import { TimeZoneField } from './time-zone-field';

type ProfileFieldsProps = {
  form: ProfileForm;
  phoneNotice?: ReactNode;
  timeZoneNotice?: ReactNode;
};

export function ProfileFields({ form, phoneNotice, timeZoneNotice }: ProfileFieldsProps) {
  const { values, updateValues } = form;
  // A number is invalid until its last digit, so errors wait for the first attempt to save.
  const errors = form.failure ? form.errors : {};
  const signature = formatSignature(values.displayName.trim() || 'Your name');

  return (
    <View className="gap-5">
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        value={values.displayName}
        error={errors.displayName}
        onChangeText={(displayName) => updateValues({ displayName })}
      />
      <PhoneField
        label="Your mobile number"
        autoComplete="tel"
        value={values.phoneE164}
        error={errors.phoneE164}
        onChange={(phoneE164) => updateValues({ phoneE164 })}
      />
      {phoneNotice}
      <TimeZoneField
        value={values.timeZone}
        error={errors.timeZone}
        onChange={(timeZone) => updateValues({ timeZone })}
      />
      {timeZoneNotice}
      <Field label="What people will see">
        <Card className="py-3.5">
          <SmsBubble variant="incoming" text={`Team meeting moved to 3 PM.\n${signature}`} />
        </Card>
      </Field>
    </View>
  );
}
