import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Turf} from '../../../../../domain/api/turfs';
import {Button} from '../../../../components/Button/Button';
import {Skeleton} from '../../../../components/State/Skeleton';
import {AppText} from '../../../../components/Text/AppText';
import {FreeTimeChips} from '../../../../components/Turf/FreeTimeChips';
import {useFreeTimes} from '../../../../utils/hooks/Turf/useFreeTimes';
import {useOpenTurf} from '../../../../utils/hooks/Turf/useOpenTurf';

export function NextFreeTime({
  turf,
  sport,
}: {
  turf: Turf;
  sport: string | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const openTurf = useOpenTurf();
  const {data: freeTimes, isError, refetch} = useFreeTimes(turf.id, {sport});
  if (!freeTimes) {
    return isError ? (
      <Button
        isCompact
        variant="tonal"
        label={t('common.retry')}
        onPress={refetch}
      />
    ) : (
      <Skeleton className="h-12 rounded-2xl" />
    );
  }
  if (freeTimes.length === 0) {
    return (
      <AppText tone="soft" className="px-2">
        {t('discovery.compare.noFreeTime')}
      </AppText>
    );
  }
  return (
    <FreeTimeChips
      turfName={turf.name}
      freeTimes={freeTimes.slice(0, 1)}
      onSelect={freeTime => openTurf(turf, freeTime)}
    />
  );
}
