export const APP_PORT = 8091;
export const API_PORT = 3091;

/** Setting both variables runs the tests against an `npm run dev` that is already up. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
