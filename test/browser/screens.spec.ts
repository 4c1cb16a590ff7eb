import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { tourEditorScreens } from './editor-tour';
import { tourPlanningScreens } from './planning-tour';
import { tourScreens } from './screen-tour';
import { getScreenshotPath, test } from './support';

/** react-native-web takes the role away from a sheet that another one covers. */
const COVERED_SHEET = '[aria-modal=true]:not([role=dialog])';

const waitForTransitions = (page) =>
  page.evaluate(async () => {
    const canFinish = (animation) => animation.effect.getTiming().iterations !== Infinity;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(canFinish)
        .map(({ finished }) => finished),
    );
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });

const VARIANTS = [
  { locale: 'fr', width: 360, height: 640, colorScheme: 'light' },
  { locale: 'en', width: 320, height: 568, colorScheme: 'dark' },
  // SCREENSHOTS=all adds the other sizes and languages, for a visual review.
  ...(process.env.SCREENSHOTS === 'all'
    ? [
        { locale: 'en', width: 360, height: 640, colorScheme: 'light' },
        { locale: 'fr', width: 320, height: 568, colorScheme: 'light' },
        { locale: 'fr', width: 1280, height: 800, colorScheme: 'light' },
        { locale: 'en', width: 1280, height: 800, colorScheme: 'dark' },
      ]
    : []),
];

const CASES = VARIANTS.flatMap((variant) =>
  [tourScreens, tourPlanningScreens, tourEditorScreens].map((runTour) => ({ ...variant, runTour })),
);

for (const { locale, width, height, colorScheme, runTour } of CASES) {
  const variantName = `${locale}-${width}-${colorScheme}`;

  test.describe(`${runTour.name} ${variantName}`, () => {
    test.use({ locale, colorScheme, viewport: { width, height } });

    test('no screen has a serious accessibility violation', async ({ page }) => {
      test.slow();
      let screenCount = 0;
      await runTour(page, locale, async (screenName) => {
        await waitForTransitions(page);
        screenCount += 1;
        const fileName = `${String(screenCount).padStart(2, '0')}-${screenName}`;
        await page.screenshot({
          path: getScreenshotPath(variantName, fileName),
        });

        const { violations } = await new AxeBuilder({ page })
          .exclude(COVERED_SHEET)
          .setLegacyMode()
          .analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft(seriousViolations, screenName).toEqual([]);
      });
    });
  });
}
