/** Loopback ports of the fakes' HTTP servers, each of which also serves the inspection API. */
export const FAKE_HTTP_PORTS = { ai: 9601, sms: 9602, email: 9603 };
export const FAKE_SMTP_PORT = 9625;

export type FakeName = keyof typeof FAKE_HTTP_PORTS;
