import { createRouter } from '../http/operations.ts';
import { sendEmailCode, sendPhoneCode, verifyEmailCode, verifyPhoneCode } from './codeSignIn.ts';
import { getConfiguration } from './configuration.ts';
import {
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
} from './passkeyManagement.ts';
import { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn.ts';

export const authRouter = createRouter([
  getConfiguration,
  sendEmailCode,
  verifyEmailCode,
  sendPhoneCode,
  verifyPhoneCode,
  startPasskeyRegistration,
  finishPasskeyRegistration,
  startPasskeySignIn,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
]);
