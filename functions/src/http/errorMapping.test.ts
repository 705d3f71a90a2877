import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, it, vi } from 'vitest';

import { ApiError } from './apiError.ts';
import { reportError } from './errorMapping.ts';

vi.mock('firebase-functions/logger');

beforeEach(() => {
  vi.clearAllMocks();
});

it('maps an unknown error to internal', () => {
  expect(reportError(new TypeError('Failure')).code).toBe('internal');
});

it('logs the type and the stack frames of an error, and no line of its message', () => {
  reportError(new TypeError('Rejected private text\n    at home all day'));

  const logText = JSON.stringify(vi.mocked(logger.error).mock.calls);
  expect(logText).toMatch(/TypeError.*errorMapping\.test\.ts/);
  expect(logText).not.toMatch(/private text|home all day/);
});

it("does not log the caller's errors", () => {
  reportError(new ApiError('invalidCode'));

  expect(logger.error).not.toHaveBeenCalled();
});
