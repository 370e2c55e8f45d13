const TIME_ZONE = 'Asia/Bangkok';

export function formatBaht(amount) {
  return `฿${amount.toLocaleString('en-GB', { minimumFractionDigits: 2 })}`;
}

export function formatTime(time) {
  return new Date(time).toLocaleString('en-GB', { timeZone: TIME_ZONE, dateStyle: 'medium', timeStyle: 'short' });
}

export function formatClockTime(time) {
  return new Date(time).toLocaleTimeString('en-GB', { timeZone: TIME_ZONE, timeStyle: 'short' });
}

/** Formats a `YYYY-MM-DD` date. */
export function formatDateKey(dateKey) {
  return new Date(dateKey).toLocaleDateString('en-GB', { timeZone: 'UTC', dateStyle: 'medium' });
}

/** Formats a `YYYY-MM` period. */
export function formatPeriod(period) {
  return new Date(period).toLocaleDateString('en-GB', { timeZone: 'UTC', month: 'long', year: 'numeric' });
}

/** Returns the Bangkok date `dayCount` days from now as `YYYY-MM-DD`. */
export function getDateKey(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toLocaleDateString('sv', { timeZone: TIME_ZONE });
}

/** Formats `in_progress` as "In progress". */
export function formatEnumValue(value) {
  return value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');
}
