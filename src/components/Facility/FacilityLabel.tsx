import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Facility} from '../../../domain/api/turfs';
import {Badge} from '../Badge/Badge';
import {FACILITY_GLYPHS} from '../Icon/facilityGlyphs';

export function FacilityLabel({facility}: {facility: Facility}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      icon={FACILITY_GLYPHS[facility]}
      label={t(`common.facilities.${facility}`)}
    />
  );
}
