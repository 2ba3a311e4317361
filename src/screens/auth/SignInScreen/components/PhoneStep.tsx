import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {authRoutes} from '../../../../../domain/api/auth';
import {Button} from '../../../../components/Button/Button';
import {TextField} from '../../../../components/Input/TextField';
import {hasErrorCode} from '../../../../models/ApiError';
import {getServerNow} from '../../../../store/serverClock';
import {
  useRequestCode,
  type SentCode,
} from '../../../../utils/hooks/Account/useSignIn';
import {useAttemptError} from '../hooks/useAttemptError';
import {ConsentLine} from './ConsentLine';
import {SignInLayout} from './SignInLayout';

const DEFAULT_CALLING_CODE = '+91';

interface PhoneStepProps {
  lastSentCode: SentCode | null;
  onCodeSent(sentCode: SentCode): void;
}

export function PhoneStep({
  lastSentCode,
  onCodeSent,
}: PhoneStepProps): ReactElement {
  const {t} = useTranslation();
  const codeRequest = useRequestCode();
  const requestError = useAttemptError(codeRequest.error);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(authRoutes.requestOtp.body),
    defaultValues: {
      phone: lastSentCode?.phone.replace(DEFAULT_CALLING_CODE, '') ?? '',
    },
  });
  const {field, fieldState} = useController({control, name: 'phone'});

  const submitPhone = handleSubmit(({phone}) => {
    // The server would refuse a second code this soon, and the first one is still valid.
    if (
      phone === lastSentCode?.phone &&
      getServerNow() < lastSentCode.resendAt
    ) {
      onCodeSent(lastSentCode);
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(phone, {onSuccess: onCodeSent});
    }
  });

  // The SMS can arrive although the response was lost, or before the app restarted.
  const skipToCode = handleSubmit(({phone}) =>
    onCodeSent({phone, resendAt: getServerNow()}),
  );

  function changePhone(text: string): void {
    field.onChange(text);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  return (
    <SignInLayout
      title={t('account.signIn.phone.title')}
      subtitle={t('account.signIn.phone.subtitle')}
      footer={
        <>
          <Button
            label={t('account.signIn.phone.submit')}
            isLoading={codeRequest.isPending}
            onPress={submitPhone}
          />
          <ConsentLine />
        </>
      }>
      <TextField
        ref={field.ref}
        label={t('account.signIn.phone.label')}
        hint={t('account.signIn.phone.hint')}
        error={fieldState.error?.message ?? requestError}
        prefix={field.value.includes('+') ? undefined : DEFAULT_CALLING_CODE}
        inputMode="tel"
        autoComplete="tel"
        value={field.value}
        onChangeText={changePhone}
        onSubmitEditing={() => submitPhone()}
      />
      {hasErrorCode(
        codeRequest.error,
        'offline',
        'timeout',
        'rate_limited',
      ) && (
        <Button
          isCompact
          variant="text"
          label={t('account.signIn.phone.haveCode')}
          className="-mx-4 -my-2 self-start"
          onPress={skipToCode}
        />
      )}
    </SignInLayout>
  );
}
