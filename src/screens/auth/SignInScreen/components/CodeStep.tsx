import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../../domain/rules/limits';
import {Button} from '../../../../components/Button/Button';
import {CodeField} from '../../../../components/Input/CodeField';
import {AppText} from '../../../../components/Text/AppText';
import {hasErrorCode} from '../../../../models/ApiError';
import {formatPhone} from '../../../../utils/helpers/formatPhone';
import {showToast} from '../../../../utils/helpers/toast';
import {
  useRequestCode,
  useVerifyCode,
  type SentCode,
} from '../../../../utils/hooks/Account/useSignIn';
import {useSecondsUntil} from '../../../../utils/hooks/Time/useSecondsUntil';
import {useAndroidBack} from '../../../../utils/hooks/useAndroidBack';
import {useAttemptError} from '../hooks/useAttemptError';
import {SignInLayout} from './SignInLayout';

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
  onChangePhone(): void;
}

export function CodeStep({
  sentCode: {phone, resendAt},
  onCodeSent,
  onChangePhone,
}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const [unacknowledgedCode, setUnacknowledgedCode] = useState('');
  const verifyMutation = useVerifyCode();
  const codeRequest = useRequestCode();
  const errorMessage = useAttemptError(
    verifyMutation.error ?? codeRequest.error,
  );
  // A code works once, even if the response to its first use was lost.
  const mayBeConsumed =
    hasErrorCode(verifyMutation.error, 'invalid_code') &&
    verifyMutation.variables?.code === unacknowledgedCode;
  const resendSeconds = useSecondsUntil(resendAt);
  useAndroidBack(onChangePhone);

  function verifyCode(fullCode: string): void {
    verifyMutation.mutate(
      {phone, code: fullCode},
      {
        onError: error => {
          // After a network failure the code stays, so that Verify can send it again.
          if (hasErrorCode(error, 'invalid_code', 'rate_limited')) {
            setCode('');
          } else {
            setUnacknowledgedCode(fullCode);
          }
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verifyMutation.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyMutation.reset();
    if (nextCode.length === LIMITS.otpLength) {
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    setCode('');
    verifyMutation.reset();
    codeRequest.mutate(phone, {
      onSuccess: newCode => {
        onCodeSent(newCode);
        showToast('success', t('account.signIn.code.resent'));
      },
    });
  }

  return (
    <SignInLayout
      title={t('account.signIn.code.title')}
      subtitle={t('account.signIn.code.subtitle', {phone: formatPhone(phone)})}
      footer={
        <Button
          label={t('account.signIn.code.submit')}
          isDisabled={code.length < LIMITS.otpLength}
          isLoading={verifyMutation.isPending}
          onPress={() => verifyCode(code)}
        />
      }>
      <CodeField
        label={t('account.signIn.code.label')}
        hint={t('account.signIn.code.hint', {
          lifetimeMinutes: LIMITS.otpMinutes,
        })}
        length={LIMITS.otpLength}
        value={code}
        error={mayBeConsumed ? t('account.signIn.code.consumed') : errorMessage}
        onChange={changeCode}
      />
      <View className="-mx-4 -my-2 flex-row flex-wrap justify-between">
        <Button
          isCompact
          variant="text"
          label={t('account.signIn.code.changePhone')}
          onPress={onChangePhone}
        />
        {resendSeconds > 0 ? (
          <AppText tone="soft" className="self-center px-4">
            {t('account.signIn.code.resendIn', {seconds: resendSeconds})}
          </AppText>
        ) : (
          <Button
            isCompact
            variant="text"
            label={t('account.signIn.code.resend')}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
      </View>
    </SignInLayout>
  );
}
