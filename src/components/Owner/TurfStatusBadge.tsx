import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Turf} from '../../../domain/api/turfs';
import {Badge} from '../Badge/Badge';

const STATUS_TONES = {
  draft: 'warning',
  published: 'success',
  suspended: 'danger',
} as const;

export function TurfStatusBadge({status}: Pick<Turf, 'status'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`calendar.turfStatus.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
