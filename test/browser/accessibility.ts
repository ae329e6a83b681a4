import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

export async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .include('.phone')
    // This rule is about scrolling with a hardware keyboard, which concerns the preview only.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
