import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {Sheet} from '../../../components/Sheet/Sheet';
import {getAmountDue, type CounterBooking} from '../../../utils/helpers/blocks';
import {CounterBookingDetails} from './components/CounterBookingDetails';
import {EditStep} from './components/EditStep';
import {PaymentStep} from './components/PaymentStep';
import {RemovalStep} from './components/RemovalStep';

const STEPS = {payment: PaymentStep, edit: EditStep, removal: RemovalStep};

interface CounterBookingSheetProps {
  /** The sheet is open while this is set. */
  booking: CounterBooking | undefined;
  onClose(): void;
}

/** A counter booking's details, with the steps that change it. */
export function CounterBookingSheet({
  booking,
  onClose,
}: CounterBookingSheetProps): ReactElement {
  const {t} = useTranslation();
  const [step, setStep] = useState<keyof typeof STEPS | null>(null);
  if (!booking && step) {
    setStep(null);
  }
  const Step = step && STEPS[step];

  const actions = booking && (
    <>
      {getAmountDue(booking) > 0 && (
        <Button
          label={t('calendar.payment.title')}
          onPress={() => setStep('payment')}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label={t('calendar.edit.open')}
          icon={Edit2}
          variant="tonal"
          isCompact
          className="flex-1"
          onPress={() => setStep('edit')}
        />
        <Button
          label={t('calendar.removal.open')}
          icon={Trash}
          variant="danger"
          isCompact
          className="flex-1"
          onPress={() => setStep('removal')}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isOpen={!!booking}
      onClose={step ? () => setStep(null) : onClose}
      title={t(`calendar.${step ?? 'counter'}.title`)}
      footer={!step && actions}>
      {booking &&
        (Step ? (
          <Step booking={booking} onDone={onClose} />
        ) : (
          <CounterBookingDetails booking={booking} />
        ))}
    </Sheet>
  );
}
