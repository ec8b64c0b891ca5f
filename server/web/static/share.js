// Runs on Chrome 80 and Safari 13, so it uses no syntax newer than ES2019.
const REQUEST_TIMEOUT_MS = 10000;

// A sender's preview has no `slug`, and reports nothing.
const {slug, openId, needsConfirmation} = document.body.dataset;

/** Rejects unless the server stored `report`. */
async function postReport(resource, report) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const request = {method: 'POST', body: JSON.stringify(report), signal: controller.signal};
  const response = await fetch(`/s/${slug}/${resource}`, request);
  if (!response.ok) {
    throw new Error(`POST ${resource} returned status ${response.status}`);
  }
}

/** A beacon outlives the page, which the link is about to replace. */
function reportLinkClick(event) {
  const link = event.target.closest('a[data-click]');
  if (link && slug) {
    const report = {kind: link.dataset.click, buttonId: link.dataset.buttonId, openId};
    navigator.sendBeacon(`/s/${slug}/clicks`, JSON.stringify(report));
  }
}

async function submitInterest(event) {
  event.preventDefault();
  const button = event.target.querySelector('button');
  const thanks = document.querySelector('.thanks');
  const errorMessage = document.querySelector('.interest-error');
  button.disabled = true;
  errorMessage.hidden = true;
  try {
    await (slug && postReport('clicks', {kind: 'interest', openId}));
    button.hidden = true;
    thanks.hidden = false;
    thanks.focus();
  } catch (error) {
    console.debug(error);
    errorMessage.hidden = false;
    button.disabled = false;
  }
}

/** A hidden or prerendered page gets no animation frames, so this waits until a person can see it. */
function confirmOpenWhenDisplayed() {
  requestAnimationFrame(async () => {
    await postReport('opens', {openId}).catch(console.debug);
    const link = document.querySelector('a[data-redirect]');
    if (link) {
      location.replace(link.href);
    }
  });
}

document.addEventListener('click', reportLinkClick);
document.addEventListener('auxclick', event => event.button === 1 && reportLinkClick(event));
document.addEventListener('submit', submitInterest);
if (needsConfirmation) {
  confirmOpenWhenDisplayed();
}
