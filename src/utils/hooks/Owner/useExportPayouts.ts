import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {ownerReportService} from '../../../services/ownerReportService';
import {showErrorToast} from '../../helpers/errors';
import {useAdapters} from '../useAdapters';
import type {DateRange} from './usePayouts';

/** A spreadsheet needs it to read the file as UTF-8. Decoding a response can remove it. */
const BYTE_ORDER_MARK = '\ufeff';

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
