import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {ConfirmDiscardSheet} from '../../../components/Sheet/ConfirmDiscardSheet';
import {Sheet} from '../../../components/Sheet/Sheet';
import {getAmountDue, type CounterBooking} from '../../../utils/helpers/blocks';
import {CounterBookingDetails} from './components/CounterBookingDetails';
import {EditStep} from './components/EditStep';
import {MoveStep} from './components/MoveStep';
import {PaymentStep} from './components/PaymentStep';
import {RemovalStep} from './components/RemovalStep';

const STEPS = {
  payment: PaymentStep,
  move: MoveStep,
  edit: EditStep,
  removal: RemovalStep,
};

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
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const leaveStep = (): void => {
    setStep(null);
    setIsDirty(false);
    setIsConfirmingDiscard(false);
  };
  const handleClose = (): void => {
    if (!step) {
      onClose();
    } else if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      leaveStep();
    }
  };
  if (!booking && step) {
    leaveStep();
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
          label={t('calendar.move.open')}
          variant="tonal"
          isCompact
          className="grow"
          onPress={() => setStep('move')}
        />
        <Button
          label={t('calendar.edit.open')}
          variant="tonal"
          isCompact
          className="grow"
          onPress={() => setStep('edit')}
        />
        <Button
          label={t('calendar.removal.open')}
          variant="danger"
          isCompact
          className="grow"
          onPress={() => setStep('removal')}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isOpen={!!booking}
      onClose={handleClose}
      title={t(`calendar.${step ?? 'counter'}.title`)}
      footer={!step && actions}>
      {booking &&
        (Step ? (
          <Step booking={booking} onDone={onClose} onDirtyChange={setIsDirty} />
        ) : (
          <CounterBookingDetails booking={booking} />
        ))}
      <ConfirmDiscardSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={leaveStep}
      />
    </Sheet>
  );
}
