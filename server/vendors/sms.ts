/** The relay was unreachable or responded with an error. After any other error, the SMS may have been sent. */
export class SmsNotSentError extends Error {}

export interface SmsSender {
  /** Rejects unless the relay accepted the message. `to` is in E.164. */
  sendSms(message: {to: string; text: string}): Promise<void>;
}
