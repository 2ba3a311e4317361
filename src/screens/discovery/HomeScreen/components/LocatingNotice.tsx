import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../../../../domain/rules/time';
import {Notice} from '../../../../components/Notice/Notice';
import {getServerNow} from '../../../../store/serverClock';
import {useHasPassed} from '../../../../utils/hooks/Time/useHasPassed';

/** A position that arrives sooner does not move the page. */
const NOTICE_DELAY_MS = 2 * SECOND_MS;

export function LocatingNotice({
  onChoosePlace,
}: {
  onChoosePlace(): void;
}): ReactNode {
  const {t} = useTranslation();
  const [mountedAt] = useState(getServerNow);
  const isVisible = useHasPassed(mountedAt + NOTICE_DELAY_MS);
  return (
    isVisible && (
      <Notice
        icon={Gps}
        message={t('discovery.place.waiting')}
        action={{label: t('discovery.place.pickCity'), onPress: onChoosePlace}}
      />
    )
  );
}
