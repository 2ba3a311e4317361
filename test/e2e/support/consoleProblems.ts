import type {BrowserContext} from '@playwright/test';

/** Chromium logs every failed request, including those that the app handles. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

export function collectConsoleProblems(
  context: BrowserContext,
  problems: string[],
) {
  context.on('weberror', webError =>
    problems.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
}
