import { getCountryCallingCode } from 'libphonenumber-js/max';
import { useState } from 'react';

import { getCountryName, searchCountries } from '@/lib/countries';
import { createPhoneInput, type PhoneInput } from '@/lib/phone-numbers';
import { normalizePhoneNumber } from '@rules/phone-number';

import { Icon } from './icon';
import { OptionRow } from './option-row';
import { PickerSheet } from './picker-sheet';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';
import { Touchable } from './touchable';

type PhoneFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onBlur'> & {
  value: PhoneInput;
  onChange: (value: PhoneInput) => void;
};

export function PhoneField({ value, onChange, ...props }: PhoneFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const result = normalizePhoneNumber(value.text, value.region);

  // Formatting on each keystroke would move the cursor during an edit.
  function formatValidNumber() {
    if (result.isValid) {
      onChange(createPhoneInput(result.phoneE164, value.region));
    }
  }

  return (
    <>
      <TextField
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        onBlur={formatValidNumber}
        inputMode="tel"
        leading={
          <Touchable
            aria-label={`Country, ${getCountryName(value.region)}`}
            onPress={() => setIsPickerOpen(true)}
            className="min-h-11 flex-row items-center gap-1 pr-1"
          >
            <Text className="text-lg">
              {value.region} +{getCountryCallingCode(value.region)}
            </Text>
            <Icon name="chevron-down" size={14} color="muted" />
          </Touchable>
        }
        trailing={result.isValid && <Icon name="checkmark-circle" color="success" />}
        {...props}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Country"
        searchLabel="Search a country or code"
        searchOptions={(query) => searchCountries(query, value.region)}
        getKey={(country) => country.region}
        renderOption={({ region, name, callingCode }) => (
          <OptionRow
            title={name}
            detail={callingCode}
            isSelected={region === value.region}
            onPress={() => {
              onChange({ ...value, region });
              setIsPickerOpen(false);
            }}
          />
        )}
      />
    </>
  );
}
