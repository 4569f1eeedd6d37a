import { SENDING_NUMBER } from './kannel-config.js';

export interface ReceivedText {
  to: string;
  text: string;
  partCount: number;
}

interface Part {
  to: string;
  bytes: Buffer;
  isFirst: boolean;
}

const LOG_LINE_PATTERN = /Got message \d+: <(.*)>$/;
const PART_PATTERN =
  /^\S+ (?<to>\S+) (?:udh (?<header>\S+) )?(?<type>text|data|ucs-2) (?<payload>.*)$/;

/** Reassembles the texts in fakesmsc's log, whose parts appear in order. */
export function parseCarrierLog(logLines: string[]): ReceivedText[] {
  const partsByText: Part[][] = [];
  for (const entry of logLines.flatMap((line) => LOG_LINE_PATTERN.exec(line)?.[1] ?? [])) {
    const previousPart = partsByText.at(-1)?.at(-1);
    if (previousPart && !entry.startsWith(SENDING_NUMBER)) {
      // The fake protocol is line-based, so a line break in a one-part GSM text starts a new entry.
      previousPart.bytes = Buffer.concat([previousPart.bytes, Buffer.from(`\n${entry}`)]);
      continue;
    }
    const part = parsePart(entry);
    if (part.isFirst) {
      partsByText.push([]);
    }
    partsByText.at(-1)?.push(part);
  }
  return partsByText.map(joinParts);
}

function parsePart(entry: string): Part {
  const { to, header, type, payload } = PART_PATTERN.exec(entry)?.groups ?? {};
  if (to === undefined || payload === undefined) {
    throw new Error(`Unexpected fakesmsc entry: ${entry}`);
  }
  return {
    to,
    bytes: type === 'text' ? Buffer.from(payload) : decodeUrlBytes(payload),
    // The last byte of the concatenation header is the part number.
    isFirst: header === undefined || decodeUrlBytes(header).at(-1) === 1,
  };
}

/** The log omits the coding of a multipart text. Only UCS-2 has NUL bytes, in its ASCII characters. */
function joinParts(parts: Part[]): ReceivedText {
  const bytes = Buffer.concat(parts.map((part) => part.bytes));
  return {
    to: parts[0]?.to ?? '',
    text: bytes.includes(0) ? bytes.swap16().toString('utf16le') : bytes.toString('utf8'),
    partCount: parts.length,
  };
}

function decodeUrlBytes(encoded: string): Buffer {
  const latin1 = encoded
    .replaceAll('+', ' ')
    .replace(/%(\w\w)/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(latin1, 'latin1');
}
