.player {
  position: relative;
}
.player video {
  display: block;
  width: 100%;
  height: auto;
  min-height: 150px;
  max-height: 68vh;
  border-radius: 20px;
  background: #05070b;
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
