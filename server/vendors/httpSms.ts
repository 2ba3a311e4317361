import type {SmsSender} from './sms';
import {sendVendorRequest, type VendorEndpoint} from './vendorRequest';

export function createHttpSmsSender(endpoint: VendorEndpoint): SmsSender {
  return {
    async sendSms({to, text}) {
      await sendVendorRequest(endpoint, {body: {to, text}});
    },
  };
}
