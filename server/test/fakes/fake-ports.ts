import { FakeClock } from './fake-clock.js';
import { FakeGoogleAuthClient } from './fake-google-auth-client.js';
import { FakeSheetStore } from './fake-sheet-store.js';
import { FakeSmsSender } from './fake-sms-sender.js';

export interface FakePorts {
  clock: FakeClock;
  googleAuthClient: FakeGoogleAuthClient;
  sheetStore: FakeSheetStore;
  smsSender: FakeSmsSender;
}

export function createFakePorts(overrides: Partial<FakePorts> = {}): FakePorts {
  const clock = overrides.clock ?? new FakeClock();
  return {
    clock,
    googleAuthClient: overrides.googleAuthClient ?? new FakeGoogleAuthClient(),
    sheetStore: overrides.sheetStore ?? new FakeSheetStore(),
    smsSender: overrides.smsSender ?? new FakeSmsSender(clock),
  };
}
