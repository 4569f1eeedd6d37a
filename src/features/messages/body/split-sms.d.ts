declare module 'split-sms' {
  type CharacterSet = 'GSM' | 'Unicode';

  export function split(
    message: string,
    options?: { characterset?: CharacterSet },
  ): { characterSet: CharacterSet; parts: unknown[]; bytes: number; length: number };
}
