import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button/Button';
import {RADIUS_OPTIONS_KM, updateFilters} from '../../../store/searchStore';

interface WidenRadiusButtonProps extends Pick<ButtonProps, 'variant'> {
  radiusKm: number;
}

/** Renders nothing at the widest radius. */
export function WidenRadiusButton({
  radiusKm,
  variant,
}: WidenRadiusButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find(option => option > radiusKm);
  if (!widerRadiusKm) {
    return null;
  }
  return (
    <Button
      variant={variant}
      label={t('discovery.empty.widen', {radiusKm: widerRadiusKm})}
      onPress={() => updateFilters({radiusKm: widerRadiusKm})}
    />
  );
}
