import { DateTime } from 'luxon';

const hoursPastNoon = DateTime.utc().hour - 12;

/** A zone in which it is now midday, so that no test crosses midnight. */
export const DEVICE_TIME_ZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

/** Returns the device's current Luxon DateTime, moved by `dayOffset` days. */
export function getDeviceTime(dayOffset = 0) {
  return DateTime.local({ zone: DEVICE_TIME_ZONE, locale: 'en-US' }).plus({ days: dayOffset });
}

export function getDateDaysAgo(dayCount) {
  return getDeviceTime(-dayCount).toJSDate();
}
