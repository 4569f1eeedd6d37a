export interface TimeOfDay {
  millisecondOfDay: number;
  /** The UTC offset that the text states, or null for a local time. */
  offsetMinutes: number | null;
}

const COLON_TIME = String.raw`(?<hour>\d{1,2}):(?<minute>\d{2})(?::(?<second>\d{2}(?:[.,]\d+)?))?`;
const MERIDIEM = String.raw` ?(?<meridiem>[ap])\.? ?m\b\.?`;
const OFFSET = String.raw`(?<sign>[+-])(?<offsetHour>\d{2}|(?<=[ct].)\d)(?::?(?<offsetMinute>[0-5]\d))?`;
const ZONE = String.raw`(?: ?(?<utc>z|utc|gmt))?(?: ?${OFFSET})?`;

const TIME_PATTERNS = [
  // 2027-03-04t09:00:00-05:00, 4 mar 2027 9:00 am
  String.raw`(?:[ ,]|(?<=\d)t)${COLON_TIME}(?:${MERIDIEM})?${ZONE}$`,
  // 9:00 am 4 mar 2027
  String.raw`^${COLON_TIME}(?:${MERIDIEM})?[ ,]`,
  // 4 mar 2027 9am, 4 mar 2027 9.30 pm
  String.raw`(?:^| )(?<hour>\d{1,2})(?:\.(?<minute>\d{2}))?${MERIDIEM}`,
  // 25.03.2027 9.30, 25/03/2027 9h30
  String.raw` (?<hour>\d{1,2})[.h](?<minute>\d{2})$`,
  // 20270304t090000z
  String.raw`(?<=^\d{8})t(?<hour>\d{2})(?<minute>\d{2})(?<second>\d{2})?${ZONE}$`,
].map((source) => new RegExp(source));

/** `9:00-10:00` is a time range, although it also has the form of a time with an offset. */
const TIME_RANGE_PATTERN = / \d{1,2}:\d{2}(?: ?[ap]m)? ?-[\d:]+$/;
const MAX_OFFSET_MINUTES = 14 * 60;

type TimeGroups = Partial<Record<string, string>>;

/** Separates the time from the date in lowercase `text`. Returns null if the time is invalid. */
export function splitTimeText(text: string): { dateText: string; time: TimeOfDay | null } | null {
  if (TIME_RANGE_PATTERN.test(text)) return null;
  for (const pattern of TIME_PATTERNS) {
    const groups = pattern.exec(text)?.groups;
    if (!groups) continue;
    const time = buildTimeOfDay(groups);
    return time && { dateText: text.replace(pattern, ' '), time };
  }
  return { dateText: text, time: null };
}

function buildTimeOfDay(groups: TimeGroups): TimeOfDay | null {
  const hour = convertTo24Hour(Number(groups.hour), groups.meridiem);
  const minute = Number(groups.minute ?? 0);
  const second = Number(groups.second?.replace(',', '.') ?? 0);
  const offsetMinutes = getOffsetMinutes(groups);
  if (hour === null || minute >= 60 || second >= 60) return null;
  if (Math.abs(offsetMinutes ?? 0) > MAX_OFFSET_MINUTES) return null;

  return {
    millisecondOfDay: Math.round(((hour * 60 + minute) * 60 + second) * 1000),
    offsetMinutes,
  };
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hour < 24 ? hour : null;
  if (hour < 1 || hour > 12) return null;
  return (hour % 12) + (meridiem === 'p' ? 12 : 0);
}

function getOffsetMinutes({ utc, sign, offsetHour, offsetMinute }: TimeGroups): number | null {
  if (sign === undefined) return utc === undefined ? null : 0;
  const minutes = Number(offsetHour) * 60 + Number(offsetMinute ?? 0);
  return sign === '-' ? -minutes : minutes;
}
