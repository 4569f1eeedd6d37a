import { FakeClock } from './fake-clock.js';
import { FakeGoogleAuthClient } from './fake-google-auth-client.js';
import { FakeSmsSender } from './fake-sms-sender.js';

export interface FakePorts {
  clock: FakeClock;
  googleAuthClient: FakeGoogleAuthClient;
  smsSender: FakeSmsSender;
}

export function createFakePorts(overrides: Partial<FakePorts> = {}): FakePorts {
  const clock = overrides.clock ?? new FakeClock();
  return {
    clock,
    googleAuthClient: overrides.googleAuthClient ?? new FakeGoogleAuthClient(),
    smsSender: overrides.smsSender ?? new FakeSmsSender(clock),
  };
}
