import CloudDrizzle from 'iconsax-react-nativejs/dist/esm/CloudDrizzle';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {Card} from '../../../../components/Card/Card';
import {ListRow} from '../../../../components/List/ListRow';
import {Screen} from '../../../../components/Screen/Screen';
import {EmptyState} from '../../../../components/State/EmptyState';
import {AppText} from '../../../../components/Text/AppText';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {formatPeriod} from '../../../../utils/helpers/ownerLabels';
import {CancelledBookingList} from '../../components/CancelledBookingList';
import type {Closure} from '../types';

interface ClosureResultProps {
  closure: Closure;
  onDone(): void;
}

export function ClosureResult({
  closure: {target, pitchName, impact},
  onDone,
}: ClosureResultProps): ReactElement {
  const {t} = useTranslation();
  const [blocks, setBlocks] = useState(impact.counterBookings);
  const removeBlock = (blockId: string): void =>
    setBlocks(blocks.filter(({id}) => id !== blockId));
  return (
    <Screen
      title={t('calendar.closure.title')}
      footer={
        <Button label={t('calendar.closure.result.done')} onPress={onDone} />
      }>
      <EmptyState
        icon={CloudDrizzle}
        title={t('calendar.closure.result.title')}
        message={t('calendar.closure.result.refunded', {
          count: impact.bookings.length,
          amount: formatRupees(impact.refundAmount),
        })}
      />
      <Card isPadded={false} className="px-4 py-2">
        <ListRow
          icon={Lock1}
          title={formatPeriod(parseInterval(target))}
          description={pitchName}
        />
      </Card>
      {blocks.length > 0 && (
        <Card>
          <SectionTitle title={t('calendar.callList.title')} />
          <CancelledBookingList blocks={blocks} onMoved={removeBlock} />
        </Card>
      )}
      <AppText variant="small" tone="soft" className="text-center">
        {t('calendar.closure.result.reopen')}
      </AppText>
    </Screen>
  );
}
