import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatDayTimeRange,
  formatTimeRange,
} from '../../../../../domain/rules/format';
import type {Interval} from '../../../../../domain/rules/time';
import {Notice} from '../../../../components/Notice/Notice';
import type {PitchAvailability} from '../hooks/usePitchAvailability';

interface AvailabilityNoticeProps {
  run: Interval;
  availability: PitchAvailability | undefined;
}

export function AvailabilityNotice({
  run,
  availability,
}: AvailabilityNoticeProps): ReactElement {
  const {t} = useTranslation();
  const time = formatDayTimeRange(run);
  if (!availability) {
    return <Notice message={time} />;
  }
  if (!availability.isTaken && !availability.isWithinHours) {
    return (
      <Notice
        tone="warning"
        message={t('calendar.move.outsideHours', {time})}
      />
    );
  }
  if (!availability.isTaken) {
    return (
      <Notice
        tone="success"
        icon={TickCircle}
        message={t('calendar.move.free', {time})}
      />
    );
  }
  const times = availability.freePeriods.map(formatTimeRange).join(', ');
  return (
    <Notice
      tone="warning"
      title={t('calendar.move.taken', {time})}
      message={
        times
          ? t('calendar.move.freeTimes', {times})
          : t('calendar.move.noFreeTime')
      }
    />
  );
}
