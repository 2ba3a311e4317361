import ShieldCross from 'iconsax-react-nativejs/dist/esm/ShieldCross';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDayTime} from '../../../domain/rules/format';
import {useHasPassed} from '../../utils/hooks/Time/useHasPassed';
import {Notice} from '../Notice/Notice';

export function CancellationNotice({
  deadline,
}: {
  deadline: number;
}): ReactElement {
  const {t} = useTranslation();
  const time = formatDayTime(deadline);
  return useHasPassed(deadline) ? (
    <Notice
      tone="warning"
      icon={ShieldCross}
      title={t('booking.cancellation.closed.title')}
      message={t('booking.cancellation.closed.message')}
    />
  ) : (
    <Notice
      tone="success"
      icon={ShieldTick}
      title={t('booking.cancellation.open.title')}
      message={t('booking.cancellation.open.message', {time})}
    />
  );
}
