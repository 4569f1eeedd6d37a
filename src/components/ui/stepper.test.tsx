import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from './stepper';

jest.useFakeTimers();

function DelayStepper() {
  const [value, setValue] = useState(1);
  return (
    <Stepper
      label="delay"
      value={value}
      valueText={`${value} s`}
      min={1}
      max={5}
      onChange={setValue}
    />
  );
}

function holdIncreaseButton() {
  render(<DelayStepper />);
  const button = screen.getByRole('button', { name: 'Increase delay' });
  fireEvent(button, 'longPress');
  return button;
}

function advanceIntervals(intervalCount: number) {
  for (let index = 0; index < intervalCount; index++) {
    act(() => jest.advanceTimersByTime(80));
  }
}

describe('Stepper', () => {
  it('repeats while a button is held, until it is released', () => {
    const button = holdIncreaseButton();

    advanceIntervals(2);
    fireEvent(button, 'pressOut');
    advanceIntervals(2);

    expect(screen.getByText('3 s')).toBeOnTheScreen();
  });

  it('stops repeating at max', () => {
    holdIncreaseButton();

    advanceIntervals(10);

    expect(screen.getByText('5 s')).toBeOnTheScreen();
  });
});
