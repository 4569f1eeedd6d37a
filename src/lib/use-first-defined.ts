import { useState } from 'react';

/**
 * Returns the first defined `value` of any render. An editor uses it to stay open, with the user's
 * text, when its record is deleted elsewhere.
 */
export function useFirstDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (!firstValue && value) {
    setFirstValue(value);
  }
  return firstValue ?? value;
}
