import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {SECOND_MS} from '../../../../domain/rules/time';
import {authService} from '../../../services/authService';
import {beginSession} from '../../../services/session/sessionLifecycle';
import {getServerNow} from '../../../store/serverClock';

export interface SentCode {
  /** In E.164. */
  phone: string;
  /** When another code may be requested, on the server's clock. */
  resendAt: number;
}

interface CodeEntry {
  phone: string;
  code: string;
}

async function requestCode(phone: string): Promise<SentCode> {
  const response = await authService.requestOtp({body: {phone}});
  return {
    phone: response.phone,
    resendAt: getServerNow() + response.resendAfterSeconds * SECOND_MS,
  };
}

async function verifyCode(body: CodeEntry): Promise<void> {
  const {user, ...tokens} = await authService.verifyOtp({body});
  await beginSession(user, tokens);
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  return useMutation({mutationFn: requestCode});
}

export function useVerifyCode(): UseMutationResult<void, Error, CodeEntry> {
  return useMutation({mutationFn: verifyCode});
}
