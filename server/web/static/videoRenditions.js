// The page starts with the small rendition, which plays on any connection. This module chooses the
// large one after timing a download, because Safari has no Network Information API.
/** 3.9 Mbit/s, against the large rendition's 2.5. */
const SAMPLE_BYTES = 384 * 1024;
const SAMPLE_TIMEOUT_MS = 800;
const MAX_STALL_MS = 1000;

async function canDownloadInTime(url, controller) {
  setTimeout(() => controller.abort(), SAMPLE_TIMEOUT_MS);
  try {
    const headers = {Range: `bytes=0-${SAMPLE_BYTES - 1}`};
    const response = await fetch(url, {headers, cache: 'no-store', signal: controller.signal});
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** `onBeforeSwitch` runs while `video.played` still holds what the outgoing rendition played. */
export async function chooseRendition(video, onBeforeSwitch) {
  const smallUrl = video.src;
  const {largeUrl} = video.dataset;
  const {saveData, effectiveType = '4g'} = navigator.connection || {};
  if (!largeUrl || saveData || effectiveType !== '4g') {
    return;
  }

  // The measurement must not slow a playback that has begun.
  const controller = new AbortController();
  video.addEventListener('play', () => controller.abort());
  if (!(await canDownloadInTime(largeUrl, controller)) || !video.paused || video.currentTime > 0) {
    return;
  }
  video.src = largeUrl;

  function switchToSmall() {
    if (video.src === smallUrl || video.paused) {
      return;
    }
    const {currentTime} = video;
    onBeforeSwitch();
    // If a browser demands another tap, the video waits at its position with its controls shown.
    video.src = smallUrl;
    video.addEventListener('loadedmetadata', () => (video.currentTime = currentTime), {once: true});
    video.play().catch(() => undefined);
  }

  let stallTimer;
  video.addEventListener('waiting', () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(switchToSmall, MAX_STALL_MS);
  });
  video.addEventListener('playing', () => clearTimeout(stallTimer));
}
