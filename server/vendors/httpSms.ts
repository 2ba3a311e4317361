import {SmsNotSentError, type SmsSender} from './sms';
import {
  isConnectError,
  sendVendorRequest,
  VendorStatusError,
  type VendorEndpoint,
} from './vendorRequest';

export function createHttpSmsSender(endpoint: VendorEndpoint): SmsSender {
  return {
    async sendSms({to, text}) {
      try {
        await sendVendorRequest(endpoint, {body: {to, text}});
      } catch (error) {
        if (error instanceof VendorStatusError || isConnectError(error)) {
          throw new SmsNotSentError((error as Error).message, {cause: error});
        }
        throw error;
      }
    },
  };
}
