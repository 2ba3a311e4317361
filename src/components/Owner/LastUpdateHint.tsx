import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDayTime} from '../../../domain/rules/format';
import {toServerTime} from '../../store/serverClock';
import {OfflineHint} from '../Notice/OfflineHint';

/** Shows, while offline, when the bookings were last fetched. `updatedAt` is on the device's clock. */
export function LastUpdateHint({updatedAt}: {updatedAt: number}): ReactElement {
  const {t} = useTranslation();
  const time = formatDayTime(toServerTime(updatedAt));
  return (
    <OfflineHint
      message={t('calendar.lastUpdate', {time})}
      className="px-gutter"
    />
  );
}
