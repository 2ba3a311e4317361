import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../../components/Chip/Chip';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {showToast} from '../../../../utils/helpers/toast';
import {useReportReview} from '../../../../utils/hooks/Review/useReportReview';

const REASON_KEYS = ['abusive', 'spam', 'personal', 'false'] as const;

interface ReportReviewSheetProps {
  /** Null closes the sheet. */
  reviewId: string | null;
  onClose(): void;
}

export function ReportReviewSheet({
  reviewId,
  onClose,
}: ReportReviewSheetProps): ReactElement {
  const {t} = useTranslation();
  const reportMutation = useReportReview();
  const [reason, setReason] = useState<string | null>(null);
  const options = REASON_KEYS.map(key => t(`booking.report.reasons.${key}`));

  function closeSheet(): void {
    reportMutation.reset();
    setReason(null);
    onClose();
  }

  function sendReport(): void {
    if (reviewId && reason) {
      reportMutation.mutate(
        {reviewId, reason},
        {
          onSuccess: () => {
            closeSheet();
            showToast('success', t('booking.report.sent'));
          },
        },
      );
    }
  }

  return (
    <ConfirmSheet
      isOpen={reviewId !== null}
      onClose={closeSheet}
      onConfirm={sendReport}
      title={t('booking.report.title')}
      message={t('booking.report.question')}
      confirmLabel={t('booking.report.send')}
      isConfirmDisabled={reason === null}
      isLoading={reportMutation.isPending}
      error={reportMutation.error}>
      <View
        role="radiogroup"
        aria-label={t('booking.report.question')}
        className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={option}
            label={option}
            isSelected={option === reason}
            onPress={() => setReason(option)}
            className="min-w-[44%] grow"
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
