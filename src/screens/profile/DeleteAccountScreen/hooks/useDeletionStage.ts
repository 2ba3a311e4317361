import {useTranslation} from 'react-i18next';
import {formatDay, formatDayTime} from '../../../../../domain/rules/format';
import {LIMITS} from '../../../../../domain/rules/limits';
import {DAY_MS} from '../../../../../domain/rules/time';
import {useHasPassed} from '../../../../utils/hooks/Time/useHasPassed';

interface DeletionStage {
  stage: 'notRequested' | 'withdrawable' | 'final';
  heading: string;
  summary: string;
}

export function useDeletionStage(
  deletionRequestedAt: string | null,
): DeletionStage {
  const {t} = useTranslation();
  const requestedAt =
    deletionRequestedAt === null ? Infinity : Date.parse(deletionRequestedAt);
  const withdrawBy = requestedAt + LIMITS.deletionGraceDays * DAY_MS;
  const isFinal = useHasPassed(withdrawBy);

  if (deletionRequestedAt === null) {
    return {
      stage: 'notRequested',
      heading: t('account.deletion.heading'),
      summary: t('account.deletion.summary', LIMITS),
    };
  }
  const stage = isFinal ? 'final' : 'withdrawable';
  return {
    stage,
    heading: t('account.deletion.pending.title'),
    summary: t(`account.deletion.pending.${stage}`, {
      withdrawBy: formatDayTime(withdrawBy),
      eraseBy: formatDay(requestedAt + LIMITS.deletionDeadlineDays * DAY_MS),
    }),
  };
}
