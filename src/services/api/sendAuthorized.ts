import type {AxiosRequestConfig, AxiosResponse} from 'axios';
import {hasErrorCode} from '../../models/ApiError';
import {
  assertCurrentUser,
  getCredentials,
  type Credentials,
} from '../session/credentials';
import {renewCredentials} from '../session/renewCredentials';
import {httpClient} from './httpClient';

async function sendWithCredentials(
  config: AxiosRequestConfig,
  {userId, accessToken}: Credentials,
): Promise<AxiosResponse> {
  const response = await httpClient.request({
    ...config,
    headers: {...config.headers, Authorization: `Bearer ${accessToken}`},
  });
  // A response that arrives after sign-out must not reach the next user's cache.
  assertCurrentUser(userId);
  return response;
}

/** Sends the request with the access token. After a 401 it renews the token and retries once. */
export async function sendAuthorized(
  config: AxiosRequestConfig,
): Promise<AxiosResponse> {
  const credentials = getCredentials();
  try {
    return await sendWithCredentials(config, credentials);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    return sendWithCredentials(config, await renewCredentials(credentials));
  }
}
