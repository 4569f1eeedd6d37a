import { shallow } from 'zustand/shallow';

/**
 * A comparator for `memo` that compares each prop by its entries. Time zone conversions are slow on
 * Hermes, so the schedule must not render on each keystroke in another field of its form.
 */
export function arePropsEqual(
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): boolean {
  return Object.keys({ ...previous, ...next }).every((name) => shallow(previous[name], next[name]));
}
