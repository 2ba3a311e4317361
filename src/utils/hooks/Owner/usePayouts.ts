import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  ownerReportRoutes,
  PayoutLine,
} from '../../../../domain/api/ownerReports';
import type {RouteResponse} from '../../../../domain/api/route';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerReportService} from '../../../services/ownerReportService';
import {showErrorToast} from '../../helpers/errors';
import {cursorPaging, flattenPages} from '../../helpers/paging';
import {useAdapters} from '../useAdapters';

/** A spreadsheet needs it to read the file as UTF-8. Decoding a response can remove it. */
const BYTE_ORDER_MARK = '\ufeff';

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

export function useExportPayouts(): UseMutationResult<
  void,
  Error,
  DateRange | null
> {
  const {sharer} = useAdapters();
  return useMutation({
    async mutationFn(range) {
      const csv = await ownerReportService.exportPayouts({query: {...range}});
      await sharer.shareFile({
        name: `pitchlight-payouts${range ? `-${range.from}-to-${range.to}` : ''}.csv`,
        mimeType: 'text/csv',
        text: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      });
    },
    onError: error => showErrorToast(error),
  });
}
