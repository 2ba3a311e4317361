import type {UseQueryResult} from '@tanstack/react-query';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatIst} from '../../../../../domain/rules/format';
import type {Interval} from '../../../../../domain/rules/time';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../components/Notice/Notice';

export function ConflictNotice({
  conflicts,
}: {
  conflicts: UseQueryResult<Interval[]>;
}): ReactElement {
  const {t} = useTranslation();
  if (!conflicts.data) {
    return conflicts.error ? (
      <ErrorNotice error={conflicts.error} onRetry={conflicts.refetch} />
    ) : (
      <Notice message={t('calendar.repeat.checking')} />
    );
  }
  if (conflicts.data.length === 0) {
    return (
      <Notice
        tone="success"
        icon={TickCircle}
        message={t('calendar.repeat.allFree')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('calendar.repeat.conflicts', {count: conflicts.data.length})}
      message={conflicts.data
        .map(({start}) => formatIst(start, 'D MMM'))
        .join(', ')}
    />
  );
}
