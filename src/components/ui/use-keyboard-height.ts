import { KeyboardEvents } from 'react-native-keyboard-controller';
import { create } from 'zustand';

/**
 * Returns the height that the keyboard is moving to. The library's `useKeyboardState` keeps the
 * height until the keyboard is hidden, so a sheet that replaces the keyboard would open too tall.
 */
export const useKeyboardHeight = create<number>(() => 0);

KeyboardEvents.addListener('keyboardWillShow', ({ height }) => useKeyboardHeight.setState(height));
KeyboardEvents.addListener('keyboardWillHide', () => useKeyboardHeight.setState(0));
// Android sends only this event when the keyboard hides without an animation.
KeyboardEvents.addListener('keyboardDidHide', () => useKeyboardHeight.setState(0));
