import {useMutation} from '@tanstack/react-query';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../../../../domain/rules/geo';
import {Button} from '../../../../../components/Button/Button';
import type {LocationResult} from '../../../../../platform/types';
import {showToast} from '../../../../../utils/helpers/toast';
import {useAdapters} from '../../../../../utils/hooks/useAdapters';

export function LocateButton({
  onLocate,
}: {
  onLocate(position: Coordinates): void;
}): ReactElement {
  const {t} = useTranslation();
  const {locator} = useAdapters();
  const {mutate: locateDevice, isPending} = useMutation({
    mutationFn: () => locator.getPosition(),
  });

  function handleResult(result: LocationResult): void {
    if (result.status === 'found') {
      onLocate(result.coordinates);
    } else {
      showToast('error', t(`editor.location.failure.${result.status}`));
    }
  }

  return (
    <Button
      label={t('discovery.place.useLocation')}
      icon={Gps}
      variant="outlined"
      isLoading={isPending}
      onPress={() => locateDevice(undefined, {onSuccess: handleResult})}
    />
  );
}
