import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import type * as RouterTestingLibrary from 'expo-router/testing-library';

import { createApiStub } from '@/test/api-stub';
import { buildUser } from '@/test/factories';

import '../index';
import { routeContext } from './route-context';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-secure-store', () => ({
  getItem: () => null,
  setItem: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: () => ({ type: 'success', data: { idToken: 'id-token', serverAuthCode: 'auth-code' } }),
  },
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: { expoConfig: { scheme: 'sendcue', extra: { apiUrl: 'https://api.invalid' } } },
}));
jest.mock('./route-context', () => ({
  routeContext: jest
    .requireActual<typeof RouterTestingLibrary>('expo-router/testing-library')
    .getMockContext('src/app'),
}));

// Loaded here, because transforming every screen can take longer than the test's timeout.
routeContext.keys().forEach((routePath) => routeContext(routePath));

const [App] = jest.mocked(registerRootComponent).mock.lastCall!;

describe('the production entry', () => {
  it('opens Home after sign-in', async () => {
    const user = buildUser();
    const api = createApiStub();
    api.on('POST /auth/google', { token: 'session-token', user });
    api.on('GET /me', user);
    axios.defaults.adapter = api.adapter;
    await renderAsync(<App />);

    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    expect(await screen.findByRole('heading', { name: 'No messages scheduled' })).toBeOnTheScreen();
  });
});
