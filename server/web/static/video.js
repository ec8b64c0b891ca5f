// Runs on Chrome 80 and Safari 13, so it uses no syntax newer than ES2019.
import {chooseRendition} from './videoRenditions.js';

const REPORT_INTERVAL_MS = 10000;

const video = document.querySelector('video');
const playButton = document.querySelector('.play-button');
const errorMessage = document.querySelector('.media-status');
const endScreen = document.querySelector('.end-screen');
const {progressUrl, openId} = video.dataset;
/** Of this file. The leader may replace it while it plays. */
const durationSec = Number(video.dataset.durationSec);

/** Kept here because `video.played` is emptied when the video reloads or changes its rendition. */
const watchedSeconds = new Set();
let resumeTimeSec = 0;

/** A second counts once most of it was played, so a skipped or replayed part adds nothing. */
function collectWatchedSeconds() {
  for (let index = 0; index < video.played.length; index += 1) {
    const endSec = Math.round(video.played.end(index));
    for (let second = Math.round(video.played.start(index)); second < endSec; second += 1) {
      watchedSeconds.add(second);
    }
  }
}

function reportProgress() {
  collectWatchedSeconds();
  if (progressUrl && watchedSeconds.size > 0) {
    const report = {watchedSec: watchedSeconds.size, durationSec, openId};
    navigator.sendBeacon(progressUrl, JSON.stringify(report));
  }
}

function setPlayButtonVisible(isVisible) {
  playButton.hidden = !isVisible;
  video.controls = !isVisible;
}

function showError() {
  resumeTimeSec = video.currentTime || resumeTimeSec;
  errorMessage.hidden = false;
  setPlayButtonVisible(true);
  reportProgress();
}

function startPlayback() {
  errorMessage.hidden = true;
  setPlayButtonVisible(false);
  if (video.error) {
    video.load();
    video.currentTime = resumeTimeSec;
  }
  video.focus();
  // A failure also fires the `error` event.
  video.play().catch(() => undefined);
}

if (endScreen) {
  endScreen.querySelector('.replay-button').addEventListener('click', startPlayback);
  video.addEventListener('ended', () => (endScreen.hidden = false));
  video.addEventListener('play', () => (endScreen.hidden = true));
}
playButton.addEventListener('click', startPlayback);
video.addEventListener('play', () => setPlayButtonVisible(false));
video.addEventListener('error', showError);
video.addEventListener('pause', reportProgress);
video.addEventListener('ended', reportProgress);
document.addEventListener('visibilitychange', reportProgress);
window.addEventListener('pagehide', reportProgress);
setInterval(() => video.paused || reportProgress(), REPORT_INTERVAL_MS);

chooseRendition(video, collectWatchedSeconds);
setPlayButtonVisible(video.paused);
if (video.error) {
  showError();
}
