import {createItem, createLeader} from './support/api';
import {expect, getVisibleText, openItem, pressButton, test} from './support/app';

/** Collects the text of whatever else would take a tap on `control`, in every frame from now on. */
function recordTapInterceptors(control) {
  const {x, y, width, height} = control.getBoundingClientRect();
  const interceptorTexts = new Set();
  function recordFrame() {
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    if (!control.contains(target)) {
      interceptorTexts.add(target.textContent);
    }
    requestAnimationFrame(recordFrame);
  }
  recordFrame();
  return interceptorTexts;
}

test('Back takes taps while a toast slides across the header', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openItem(app);
  await app.context().setOffline(true);
  const backButton = app.getByRole('button', {name: 'Back'});
  await backButton.hover();
  const interceptorTexts = await backButton.evaluateHandle(recordTapInterceptors);

  await pressButton(app, /^Share/);
  const toast = getVisibleText(app, /^Saved\./);
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();

  expect(await interceptorTexts.evaluate(texts => [...texts])).toEqual([]);
});
