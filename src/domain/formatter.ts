import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export interface LocalePreferences {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}

const DATE_STYLES = {
  /** 12 */
  day: { day: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** 2027 */
  year: { year: 'numeric' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
  /** Jan 12 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 12 */
  longMonthDay: { month: 'long', day: 'numeric' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  /** January 2027 */
  longMonthYear: { month: 'long', year: 'numeric' },
  /** Tue, Jan 12 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 12, 2027 */
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Tuesday, January 12, 2027 */
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats values for display. Each `Intl` object is built once, because that is slow on Hermes. */
export class Formatter {
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();
  private readonly moneyFormats = new Map<string, Intl.NumberFormat>();
  private integerFormat: Intl.NumberFormat | undefined;
  private collator: Intl.Collator | undefined;

  constructor(readonly locale: LocalePreferences) {}

  formatDate(instant: Date | number, style: DateStyle): string {
    return this.getDateFormat(style, DATE_STYLES[style]).format(instant);
  }

  formatTime(instant: Date | number): string {
    const options: Intl.DateTimeFormatOptions = this.locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
    return this.getDateFormat('time', options).format(instant);
  }

  /** Returns "Jan 12" within the year of `now`, and "Dec 18, 2026" otherwise. */
  formatShortDate(instant: Date | number, now: number): string {
    const isCurrentYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
    return this.formatDate(instant, isCurrentYear ? 'monthDay' : 'medium');
  }

  /** Returns "yesterday", "today", "tomorrow" or the short date. */
  formatRelativeDate(instant: Date | number, now: number): string {
    return RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)] ?? this.formatShortDate(instant, now);
  }

  formatInteger(value: number): string {
    return (this.integerFormat ??= new Intl.NumberFormat(this.locale.languageTag)).format(value);
  }

  /** Omits the fraction of a whole amount. */
  formatMoney(cents: number, currencyCode: string): string {
    const fractionDigitCount = cents % 100 === 0 ? 0 : 2;
    const cacheKey = `${currencyCode}:${fractionDigitCount}`;
    const format =
      this.moneyFormats.get(cacheKey) ??
      new Intl.NumberFormat(this.locale.languageTag, {
        style: 'currency',
        currency: currencyCode,
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      });
    this.moneyFormats.set(cacheKey, format);
    return format.format(cents / 100);
  }

  sortByName<Item extends { fullName: string }>(items: readonly Item[]): Item[] {
    const collator = (this.collator ??= new Intl.Collator(this.locale.languageTag));
    return [...items].sort((first, second) => collator.compare(first.fullName, second.fullName));
  }

  private getDateFormat(cacheKey: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      this.dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(this.locale.languageTag, options);
    this.dateFormats.set(cacheKey, format);
    return format;
  }
}
