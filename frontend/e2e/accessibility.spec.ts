import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { newRoute, optimize, pasteStops } from './support/routes';

test.use({ viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' });

function smallTargets() {
  const controls = document.querySelectorAll(
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], button'
  );
  return [...controls]
    .map((control) => ({ control, box: control.getBoundingClientRect() }))
    .filter(
      ({ box }) => box.width > 0 && Math.min(box.width, box.height) < 43.5
    )
    .map(
      ({ control, box }) =>
        `${control.ariaLabel ?? control.textContent}: ${box.width} × ${box.height}`
    );
}

test('no screen of a day has a serious fault or a target under 44 points', async ({
  page,
}, testInfo) => {
  async function check(name) {
    await page.waitForTimeout(400);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .exclude('iframe')
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect
      .soft([...serious, ...(await page.evaluate(smallTargets))], name)
      .toEqual([]);
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  }
  async function visit(testId) {
    await page.getByTestId(testId).filter({ visible: true }).click();
    await check(testId);
  }
  const back = () => page.getByTestId('back').filter({ visible: true }).click();

  await page.goto('/');
  for (const tab of ['settings', 'history', 'routes'])
    await visit(`tab-${tab}`);
  await newRoute(page);
  for (const action of ['add', 'import']) {
    await visit(`route-editor-${action}`);
    await back();
  }
  await pasteStops(page, ['1 Oak Street', '2 Ambiguous Road', '3 Oak Street']);
  await check('editor');
  await visit('address-notices-review');
  await page.getByTestId('address-review-suggestion-0').click();
  await page.getByTestId('address-review-finish').click();
  await optimize(page);
  await check('optimized');
  await visit('optimized-route-start');
  await visit('route-run-deliver');
});
