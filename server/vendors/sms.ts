export interface SmsSender {
  /** Rejects unless the relay accepted the message. `to` is in E.164. */
  sendSms(message: {to: string; text: string}): Promise<void>;
}
