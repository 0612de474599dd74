import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createApiClient } from '../../dev/client/api.ts';
import type { TestLoginName } from '../../dev/client/testLogins.ts';
import type { SignedInUser } from '../../dev/client/users.ts';
import type { en } from '../../mobile/src/locales/en/index.ts';
import { expect, test } from './fixtures.ts';
import { PHONES, readScreenshotOptions, SCREENSHOT_DIRECTORY } from './screenshotOptions.ts';

/** Lets image fades and layout passes end, for which the page offers no signal. */
const SETTLE_DELAY_MS = 300;

interface SceneFixtures {
  /** The app's texts in the language of the run. */
  text: typeof en;
  /** The test logins, in the seeded city. All scenes share them, so a scene changes none. */
  logins: Record<TestLoginName, SignedInUser>;
  /** Saves the screen, in each colour scheme, as `screenshots/AREA/VARIANT/NAME.png`. */
  capture: (name: string) => Promise<void>;
}

function findPhone(page: Page): (typeof PHONES)[number] {
  return PHONES.find(({ viewport }) => viewport.width === page.viewportSize()?.width)!;
}

/** Draws the clock and the home indicator, to show whether the app stays clear of them. */
function buildSystemBarStyle({ top, bottom }: { top: number; bottom: number }): string {
  return `
    html::before, html::after { position: fixed; z-index: 100000; mix-blend-mode: difference; }
    html::before {
      content: '9:41'; top: 0; left: 32px; color: white;
      font: 600 ${top > 20 ? 16 : 12}px / ${top}px BlinkMacSystemFont;
    }
    html::after {
      content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px; height: ${bottom && 5}px;
      border-radius: 3px; background: white;
    }`;
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => (image.complete || image.loading === 'lazy') && image.getAnimations().length === 0,
    ),
  );
}

async function scanAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ rules: { 'label-content-name-mismatch': { enabled: true } } })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `accessibility violations in ${label}`).toEqual([]);
}

export const scene = test.extend<SceneFixtures>({
  async page({ page, context }, use) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: findPhone(page).insets });
    await use(page);
  },
  async text({}, use) {
    const { language } = readScreenshotOptions();
    await use((await import(`../../mobile/src/locales/${language}/index.ts`))[language]);
  },
  async logins({ stack }, use) {
    const entries = Object.entries(readScreenshotOptions().sessions).map(([name, session]) => [
      name,
      { ...session, api: createApiClient(stack.apiUrl, session.token) },
    ]);
    await use(Object.fromEntries(entries));
  },
  async capture({ page }, use, testInfo) {
    const { colorSchemes, language, scansAccessibility } = readScreenshotOptions();
    const { viewport, insets } = findPhone(page);
    const area = path.parse(testInfo.file).name;

    await use(async (name) => {
      await page.mouse.move(0, 0);
      for (const colorScheme of colorSchemes) {
        const variant = `${viewport.width}-${colorScheme}-${language}`;
        await page.emulateMedia({ colorScheme });
        await waitForImages(page);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, area, variant, `${name}.png`),
          style: buildSystemBarStyle(insets),
        });
        if (scansAccessibility) {
          await scanAccessibility(page, `${name} (${variant})`);
        }
      }
    });
  },
});

export { expect };
