import {t} from 'i18next';

/** `30 min`, `2 hr` or `1 hr 30 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('booking.duration.minutes', {minutes});
  }
  return minutes === 0
    ? t('booking.duration.hours', {hours})
    : t('booking.duration.hoursAndMinutes', {hours, minutes});
}
