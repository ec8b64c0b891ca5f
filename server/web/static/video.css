.player {
  position: relative;
}
/* The width at which a 9:16 video is 68% of the screen's height. */
.player.is-portrait {
  max-width: calc(68vh * 9 / 16);
  min-width: 220px;
  margin: 0 auto;
}
.player video {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 20px;
  background: var(--surface-muted);
  /* The element has the video's shape, so only a thumbnail of another shape is cropped. */
  object-fit: cover;
}
.player video:fullscreen {
  object-fit: contain;
}
.play-button {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  border-radius: 20px;
  background: none;
  font: inherit;
  cursor: pointer;
}
.play-icon {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 60px;
  height: 60px;
  margin: auto;
  border-radius: 50%;
  background: #fff;
  color: var(--primary);
  box-shadow: 0 4px 20px rgba(5, 7, 11, 0.25);
}
.play-button:active .play-icon {
  opacity: 0.7;
}
.play-icon svg {
  width: 28px;
  height: 28px;
}
.end-screen {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  flex-direction: column;
  justify-content: center;
  width: 100%;
  height: 100%;
  padding: 8px 16px;
  overflow-y: auto;
  border-radius: 20px;
  background: rgba(5, 7, 11, 0.78);
}
.end-screen .action-row {
  flex-wrap: nowrap;
}
.replay-button {
  min-height: 44px;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
