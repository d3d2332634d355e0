import { utcOffsetSchema } from '@third-pass/protocol';
import { milliseconds } from 'date-fns/milliseconds';

export type TimeOfDay = { sinceMidnightMs: number; utcOffsetMinutes: number | null };

const CLOCK = String.raw`(\d{1,2})(?:[:.h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?)?`;
const MERIDIEM = String.raw`(?:([ap])\.?m\.?)?`;
const ZONE = String.raw`(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?`;
const TIME = new RegExp(`^${CLOCK} ?${MERIDIEM} ?${ZONE}$`);

/** Parses "07:30", "7:30 pm", "7am" or "07:30:15+01:00". Returns null for anything else. */
export const parseTime = (text: string): TimeOfDay | null => {
  const [, hour, minute, second, meridiem, utcName, sign, offsetHour, offsetMinute] =
    TIME.exec(text.toLowerCase()) ?? [];
  if (!minute && !meridiem) return null;

  const minutes = Number(minute ?? 0);
  const seconds = Number(second ?? 0);
  if (Number(hour) > (meridiem ? 12 : 23) || minutes > 59 || seconds > 59) return null;
  const hours = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  const sinceMidnightMs = milliseconds({ hours, minutes, seconds });
  if (!sign) return { sinceMidnightMs, utcOffsetMinutes: utcName ? 0 : null };

  const offset = Number(offsetHour) * 60 + Number(offsetMinute ?? 0);
  if (!utcOffsetSchema.safeParse(offset).success) return null;
  return { sinceMidnightMs, utcOffsetMinutes: sign === '-' ? 0 - offset : offset };
};
