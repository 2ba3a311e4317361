import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  ownerReportRoutes,
  PayoutLine,
} from '../../../../domain/api/ownerReports';
import type {RouteResponse} from '../../../../domain/api/route';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerReportService} from '../../../services/ownerReportService';
import {cursorPaging, flattenPages} from '../../helpers/paging';

type PayoutPage = RouteResponse<typeof ownerReportRoutes.listPayouts>;
export type PayoutTotals = Omit<PayoutPage, 'items' | 'nextCursor'>;
type PayoutRow = PayoutLine & {id: string};

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

interface Payouts {
  linesQuery: UseInfiniteQueryResult<PayoutRow[]>;
  totals: PayoutTotals | undefined;
}

function selectLines(data: InfiniteData<PayoutPage>): PayoutRow[] {
  return flattenPages(data).map(line => ({...line, id: line.bookingId}));
}

function selectTotals(
  data: InfiniteData<PayoutPage>,
): PayoutTotals | undefined {
  return data.pages[0];
}

/** A null `range` covers every date. */
export function usePayouts(range: DateRange | null): Payouts {
  const options = {
    ...cursorPaging,
    queryKey: queryKeys.payouts({...range}),
    queryFn: ({pageParam}: {pageParam: string | undefined}) =>
      ownerReportService.listPayouts({query: {...range, cursor: pageParam}}),
    // A tab stays mounted. Subscribing again on focus refetches stale data.
    subscribed: useIsFocused(),
  };
  return {
    linesQuery: useInfiniteQuery({...options, select: selectLines}),
    totals: useInfiniteQuery({...options, select: selectTotals}).data,
  };
}
