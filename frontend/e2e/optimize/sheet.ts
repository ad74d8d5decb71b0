import type { Page } from '@playwright/test';

const RAISED_TOP = 60;

/** Playwright's own wait for a still element can pass before the slide has begun. */
export async function waitForRaisedSheet(page: Page): Promise<void> {
  await page.waitForFunction(
    (top) =>
      [...document.querySelectorAll('[data-testid=map-sheet-handle]')].some(
        (handle) => Math.round(handle.getBoundingClientRect().y) === top
      ),
    RAISED_TOP
  );
}
