import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/State/EmptyState';

export function PlaceRequired({
  onChoosePlace,
}: {
  onChoosePlace(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Location}
      title={t('discovery.place.requiredTitle')}
      message={t('discovery.place.requiredMessage')}
      action={{label: t('discovery.place.choose'), onPress: onChoosePlace}}
    />
  );
}
