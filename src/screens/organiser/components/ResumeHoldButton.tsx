import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {useIsOnline} from '../../../utils/hooks/useIsOnline';
import type {HoldState} from '../bookingStates';

interface ResumeHoldButtonProps {
  bookingId: string;
  state: HoldState;
  isCompact?: boolean;
}

export function ResumeHoldButton({
  bookingId,
  state,
  isCompact,
}: ResumeHoldButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      isCompact={isCompact}
      variant={state === 'checking' ? 'tonal' : 'filled'}
      label={t(`organiser.hold.actions.${state}`)}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Checkout', {bookingId})}
    />
  );
}
