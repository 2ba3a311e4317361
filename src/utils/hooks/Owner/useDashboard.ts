import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Dashboard} from '../../../../domain/api/ownerReports';
import {MINUTE_MS} from '../../../../domain/rules/time';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerReportService} from '../../../services/ownerReportService';

export function useDashboard(): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: queryKeys.dashboard,
    queryFn: () => ownerReportService.getDashboard(),
    refetchInterval: MINUTE_MS,
  });
}
