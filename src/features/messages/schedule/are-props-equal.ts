import { shallow } from 'zustand/shallow';

/**
 * A comparator for `memo` that compares each prop by its entries. The schedule formats dozens of
 * dates, so it must not render on each keystroke in another field of its form.
 */
export function arePropsEqual(
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): boolean {
  return Object.keys({ ...previous, ...next }).every((name) => shallow(previous[name], next[name]));
}
