import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button/Button';
import {useSessionSync} from '../../../../utils/hooks/Account/useSessionSync';
import {useSignOut} from '../../../../utils/hooks/Account/useSignOut';
import {NameField} from '../../../../components/Input/NameField';
import {useNameForm} from '../../../../utils/hooks/Account/useNameForm';
import {SignInLayout} from './SignInLayout';

export function NameStep(): ReactElement {
  const {t} = useTranslation();
  const form = useNameForm('');
  const signOut = useSignOut();
  // Completes sign-in once the account has a name.
  useSessionSync();
  return (
    <SignInLayout
      title={t('account.signIn.name.title')}
      subtitle={t('account.signIn.name.subtitle')}
      footer={
        <Button
          label={t('account.signIn.name.submit')}
          isLoading={form.isSaving}
          onPress={form.saveName}
        />
      }>
      <NameField form={form} />
      <Button
        isCompact
        variant="text"
        label={t('account.signIn.name.changePhone')}
        onPress={signOut.mutate}
        className="-mx-4 -my-2 self-start"
      />
    </SignInLayout>
  );
}
