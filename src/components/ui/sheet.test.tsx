import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { type KeyboardEventData, KeyboardEvents } from 'react-native-keyboard-controller';

import { Sheet } from './sheet';

const keyboardListeners = new Map(jest.mocked(KeyboardEvents.addListener).mock.calls);
const onClose = jest.fn();

jest.useFakeTimers();

function buildSheet({ isOpen }: { isOpen: boolean }) {
  return <Sheet isOpen={isOpen} title="Repeat" onClose={onClose} />;
}

function emitKeyboardEvent(name: 'keyboardWillShow' | 'keyboardWillHide', height: number) {
  act(() => keyboardListeners.get(name)!({ height } as KeyboardEventData));
}

describe('Sheet', () => {
  it('stays open when it is reopened while it closes', () => {
    render(buildSheet({ isOpen: true }));
    screen.rerender(buildSheet({ isOpen: false }));

    screen.rerender(buildSheet({ isOpen: true }));
    act(() => jest.runAllTimers());

    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByRole('heading', { name: 'Repeat' })).toBeOnTheScreen();
  });

  it('consumes Android Back to close', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    render(buildSheet({ isOpen: true }));
    const handleBackPress = addEventListener.mock.lastCall![1] as () => boolean;

    const isConsumed = handleBackPress();

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('announces its title when it opens', () => {
    render(buildSheet({ isOpen: false }));

    screen.rerender(buildSheet({ isOpen: true }));

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Repeat'],
    ]);
  });

  it('pads its content above the keyboard', () => {
    render(buildSheet({ isOpen: true }));

    emitKeyboardEvent('keyboardWillShow', 300);

    expect(screen.getByLabelText('Repeat')).toHaveStyle({ paddingBottom: 308 });
  });

  it('drops that padding as soon as the keyboard starts to hide', () => {
    render(buildSheet({ isOpen: true }));
    emitKeyboardEvent('keyboardWillShow', 300);

    emitKeyboardEvent('keyboardWillHide', 0);

    expect(screen.getByLabelText('Repeat')).toHaveStyle({ paddingBottom: 16 });
  });
});
