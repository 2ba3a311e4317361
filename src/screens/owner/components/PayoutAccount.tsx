import {zodResolver} from '@hookform/resolvers/zod';
import Bank from 'iconsax-react-nativejs/dist/esm/Bank';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {upiIdSchema} from '../../../../domain/api/fields';
import {Button} from '../../../components/Button/Button';
import {Card} from '../../../components/Card/Card';
import {FormTextField} from '../../../components/Input/FormTextField';
import {ListRow} from '../../../components/List/ListRow';
import {ErrorNotice} from '../../../components/Notice/ErrorNotice';
import {Notice} from '../../../components/Notice/Notice';
import {Sheet} from '../../../components/Sheet/Sheet';
import {AppText} from '../../../components/Text/AppText';
import {useMe} from '../../../utils/hooks/Account/useMe';
import {useUpdateMe} from '../../../utils/hooks/Account/useUpdateMe';

const upiFormSchema = z.object({payoutUpiId: upiIdSchema});

/** The UPI id that payouts go to, with the sheet that changes it. */
export function PayoutAccount(): ReactNode {
  const {t} = useTranslation();
  const {data: user} = useMe();
  const updateMutation = useUpdateMe();
  const [isEditing, setIsEditing] = useState(false);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(upiFormSchema),
    values: {payoutUpiId: user?.payoutUpiId ?? ''},
  });
  const openSheet = (): void => setIsEditing(true);
  const closeSheet = (): void => setIsEditing(false);
  const saveUpiId = handleSubmit(changes =>
    updateMutation.mutate(changes, {onSuccess: closeSheet}),
  );

  return (
    user && (
      <>
        {user.payoutUpiId ? (
          <Card isPadded={false} className="px-4 py-1">
            <ListRow
              title={t('payouts.upi.current')}
              description={user.payoutUpiId}
              onPress={openSheet}
            />
          </Card>
        ) : (
          <Notice
            tone="warning"
            icon={Bank}
            message={t('payouts.upi.missing')}
            action={{label: t('payouts.upi.add'), onPress: openSheet}}
          />
        )}
        <Sheet
          isOpen={isEditing}
          title={t('payouts.upi.title')}
          onClose={closeSheet}
          footer={
            <Button
              label={t('payouts.upi.save')}
              isLoading={updateMutation.isPending}
              onPress={saveUpiId}
            />
          }>
          <AppText tone="soft">{t('payouts.upi.message')}</AppText>
          <FormTextField
            control={control}
            name="payoutUpiId"
            label={t('payouts.upi.label')}
            placeholder={t('payouts.upi.placeholder')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="done"
            onSubmitEditing={() => saveUpiId()}
          />
          <ErrorNotice error={updateMutation.error} />
        </Sheet>
      </>
    )
  );
}
