import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import type {Split} from '../../../../../domain/api/splits';
import {
  getShareBalance,
  listUnpaidShares,
  ORGANISER_SHARE_INDEX,
} from '../../../../../domain/rules/split';
import {Button} from '../../../../components/Button/Button';
import {Card} from '../../../../components/Card/Card';
import {Divider} from '../../../../components/List/Divider';
import {ListRow} from '../../../../components/List/ListRow';
import {Notice} from '../../../../components/Notice/Notice';
import {OfflineHint} from '../../../../components/Notice/OfflineHint';
import {Screen} from '../../../../components/Screen/Screen';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {refetchActiveQueries} from '../../../../services/cache/refetchQueries';
import {useMarkShare} from '../../../../utils/hooks/Split/useMarkShare';
import {GameSummary} from '../../../../components/Booking/GameSummary';
import {
  buildCancellationMessage,
  buildInvitation,
  buildReminder,
} from '../messages';
import {ProgressCard} from './ProgressCard';
import {ShareRow} from './ShareRow';
import {StopSharingRow} from './StopSharingRow';

interface SplitTrackerProps {
  booking: Booking;
  split: Split;
  onShare(message: string): void;
  /** Absent when the split can no longer be edited. */
  onEdit?(): void;
}

export function SplitTracker({
  booking,
  split,
  onShare,
  onEdit,
}: SplitTrackerProps): ReactElement {
  const {t} = useTranslation();
  const markShare = useMarkShare(booking.id);
  const {shares} = split;
  const isCancelled = booking.status === 'cancelled';
  const unpaidCount = listUnpaidShares(shares).length;
  const hasChangedShares = shares.some(
    share => share.paid && getShareBalance(share) !== 0,
  );

  return (
    <Screen
      title={t('organiser.split.title')}
      onRefresh={refetchActiveQueries}
      footer={
        isCancelled ? (
          <Button
            label={t('organiser.split.tellTeam')}
            onPress={() => onShare(buildCancellationMessage(booking, split))}
          />
        ) : (
          <View className="flex-row gap-2">
            {unpaidCount > 0 && (
              <Button
                variant="tonal"
                label={t('organiser.split.remind', {count: unpaidCount})}
                onPress={() => onShare(buildReminder(booking, split))}
                className="flex-1"
              />
            )}
            <Button
              label={t('organiser.split.share')}
              onPress={() => onShare(buildInvitation(booking, split))}
              className="flex-1"
            />
          </View>
        )
      }>
      <GameSummary booking={booking} />
      <ProgressCard shares={shares} isCancelled={isCancelled} />
      {hasChangedShares && !isCancelled && (
        <Notice message={t('organiser.split.progress.changed')} />
      )}
      <OfflineHint message={t('organiser.split.offline')} />
      <Card isPadded={false} className="px-4 pb-2 pt-4">
        <SectionTitle title={t('organiser.split.shares.title')} />
        {shares.map((share, index) => (
          <ShareRow
            key={index}
            share={share}
            isOrganiser={index === ORGANISER_SHARE_INDEX}
            onMark={paid => markShare({index, share, paid})}
          />
        ))}
      </Card>
      <Card isPadded={false} className="px-4 py-2">
        {onEdit && (
          <>
            <ListRow
              icon={Edit2}
              title={t('organiser.split.edit')}
              description={split.upiId}
              onPress={onEdit}
            />
            <Divider />
          </>
        )}
        <StopSharingRow bookingId={booking.id} />
      </Card>
    </Screen>
  );
}
