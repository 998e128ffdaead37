import dayjs from 'dayjs';
import 'dayjs/locale/tr';

import type { CalendarDay, DayRange } from '~/contracts/calendarDay';
import type { Language } from '~/contracts/language';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

// A date wraps as a whole.
const DAY_PATTERN = `D${NO_BREAK_SPACE}MMM`;
const DATE_PATTERN = `${DAY_PATTERN}${NO_BREAK_SPACE}YYYY`;

// Hermes lacks Intl's compact notation, sign display and units, so their symbols are listed here.
const SYMBOLS = {
  en: { percent: ['', '%'], magnitudes: ['K', 'M', 'B'], seconds: 's', milliseconds: 'ms' },
  tr: {
    percent: ['%', ''],
    magnitudes: ['B', 'Mn', 'Mr'].map((symbol) => NO_BREAK_SPACE + symbol),
    seconds: 'sn.',
    milliseconds: 'ms',
  },
} as const;

export type Formatter = ReturnType<typeof createFormatter>;

/** Every number and date that the user reads. The examples are in English. */
export function createFormatter(language: Language) {
  const symbols = SYMBOLS[language];
  const numberFormats = new Map<number, Intl.NumberFormat>();

  function formatDecimal(value: number, digitCount = 1): string {
    let numberFormat = numberFormats.get(digitCount);
    if (!numberFormat) {
      const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
      numberFormat = new Intl.NumberFormat(language, options);
      numberFormats.set(digitCount, numberFormat);
    }
    return numberFormat.format(value);
  }

  const formatInteger = (value: number) => formatDecimal(value, 0);

  function formatCompact(value: number): string {
    let text = formatInteger(value);
    let scaled = value;
    for (const magnitude of symbols.magnitudes) {
      if (Math.round(scaled) < 1000) break;
      scaled /= 1000;
      const hasFraction = scaled < 99.95 && Math.round(scaled * 10) % 10 !== 0;
      text = formatDecimal(scaled, hasFraction ? 1 : 0) + magnitude;
    }
    return text;
  }

  function getSign(value: number, digitCount: number): string {
    if (Number(value.toFixed(digitCount)) === 0) return '';
    return value > 0 ? '+' : MINUS_SIGN;
  }

  const addPercentSign = (text: string) => symbols.percent[0] + text + symbols.percent[1];
  const addUnit = (text: string, unit: string) => text + NO_BREAK_SPACE + unit;
  const formatAs = (value: CalendarDay | number, pattern: string) =>
    dayjs(value).locale(language).format(pattern);

  return {
    /** `1,284` */
    formatInteger,
    /** `7.4` */
    formatDecimal,
    /** `880`, `12.4K`, `1.2M` */
    formatCompact,
    /** Exact while it stays short: `12,840`, then `128K`. */
    formatCount: (value: number) => (value < 100_000 ? formatInteger(value) : formatCompact(value)),
    /** `+11`, `−0.2`, `0` */
    formatSigned: (value: number, digitCount = 0) =>
      getSign(value, digitCount) + formatDecimal(Math.abs(value), digitCount),
    /** A ratio from 0 to 1: `2.7%` */
    formatRatio: (ratio: number, digitCount = 1) =>
      addPercentSign(formatDecimal(ratio * 100, digitCount)),
    /** A percentage, without its sign: `20%` */
    formatPercent: (percent: number) => addPercentSign(formatInteger(Math.abs(percent))),
    /** `+20%`, `−31%` */
    formatPercentChange: (percent: number) =>
      getSign(percent, 0) + addPercentSign(formatInteger(Math.abs(percent))),
    /** `240 ms`, `3.1 s` */
    formatDuration: (durationMs: number) =>
      Math.round(durationMs) < 1000
        ? addUnit(formatInteger(durationMs), symbols.milliseconds)
        : addUnit(formatDecimal(durationMs / 1000), symbols.seconds),
    /** `340 KB`, `1.2 MB` */
    formatBytes: (byteCount: number) =>
      byteCount < 1000 * 1024
        ? addUnit(formatInteger(Math.ceil(byteCount / 1024)), 'KB')
        : addUnit(formatDecimal(byteCount / 1024 / 1024), 'MB'),
    /** A calendar day, or an instant in the device's time zone: `7 Jan` */
    formatDay: (value: CalendarDay | number) => formatAs(value, DAY_PATTERN),
    /** `7 Jan 2027` */
    formatDate: (value: CalendarDay | number) => formatAs(value, DATE_PATTERN),
    /** `January 2027` */
    formatMonth: (day: CalendarDay) => formatAs(day, 'MMMM YYYY'),
    /** `1–7 Jan`, `11 Dec–7 Jan`, and with years once the range is longer than half a year. */
    formatDayRange({ startDay, endDay }: DayRange): string {
      const endPattern = dayjs(endDay).diff(startDay, 'month') >= 6 ? DATE_PATTERN : DAY_PATTERN;
      if (startDay === endDay) return formatAs(endDay, endPattern);
      const startPattern = dayjs(startDay).isSame(endDay, 'month') ? 'D' : endPattern;
      return `${formatAs(startDay, startPattern)}–${formatAs(endDay, endPattern)}`;
    },
    /** `10 Jan 2027 14:05` */
    formatDateTime: (timeMs: number) => formatAs(timeMs, `${DATE_PATTERN} HH:mm`),
    /** As short as `nowMs` allows: `09:38`, `3 Jan 09:38`, `3 Dec 2026` */
    formatTimestamp(timeMs: number, nowMs: number): string {
      if (dayjs(timeMs).isSame(nowMs, 'day')) return formatAs(timeMs, 'HH:mm');
      return formatAs(
        timeMs,
        dayjs(timeMs).isSame(nowMs, 'year') ? `${DAY_PATTERN} HH:mm` : DATE_PATTERN
      );
    },
  };
}
