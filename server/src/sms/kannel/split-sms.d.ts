declare module 'split-sms' {
  export type CharacterSet = 'GSM' | 'Unicode';

  export function split(
    message: string,
    options: { summary: true },
  ): { characterSet: CharacterSet; parts: unknown[] };
}
