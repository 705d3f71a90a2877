import { initializeApp } from 'firebase-admin/app';
import { onRequest, type HttpsOptions } from 'firebase-functions/https';

import { deleteAccount as deleteAccountOperation } from './account/accountDeletion.ts';
import { authRouter } from './auth/router.ts';
import { authorizeChatRequest } from './chat/authorization.ts';
import { createChatHandler } from './chat/chatHandler.ts';
import { reportReply as reportReplyOperation } from './chat/replyReports.ts';
import { createOperationHandler } from './http/operations.ts';
import { partnershipRouter } from './partnerships/router.ts';

initializeApp();

function createOptions(...secrets: string[]): HttpsOptions {
  return {
    // The handlers verify Firebase ID tokens themselves; IAM must let every request through.
    invoker: 'public',
    memory: '512MiB',
    maxInstances: 10,
    timeoutSeconds: 180,
    secrets: ['HASH_SECRET', ...secrets],
  };
}

// Operations that follow each other share a function, so that a flow has at most one cold start.
export const auth = onRequest(createOptions('SMTP_URL', 'SMS_GATEWAY_TOKEN'), authRouter);
export const partnerships = onRequest(createOptions(), partnershipRouter);

export const aiChat = onRequest(
  createOptions('AI_API_KEY'),
  createChatHandler(authorizeChatRequest),
);
export const reportReply = onRequest(createOptions(), createOperationHandler(reportReplyOperation));
export const deleteAccount = onRequest(
  createOptions(),
  createOperationHandler(deleteAccountOperation),
);
