import type {UseQueryResult} from '@tanstack/react-query';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatIst} from '../../../../../domain/rules/format';
import type {Interval} from '../../../../../domain/rules/time';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../components/Notice/Notice';

export function ClashNotice({
  clashes,
}: {
  clashes: UseQueryResult<Interval[]>;
}): ReactElement {
  const {t} = useTranslation();
  if (!clashes.data) {
    return clashes.error ? (
      <ErrorNotice error={clashes.error} onRetry={clashes.refetch} />
    ) : (
      <Notice message={t('calendar.repeat.checking')} />
    );
  }
  if (clashes.data.length === 0) {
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
      title={t('calendar.repeat.clashes', {count: clashes.data.length})}
      message={clashes.data
        .map(({start}) => formatIst(start, 'D MMM'))
        .join(', ')}
    />
  );
}
