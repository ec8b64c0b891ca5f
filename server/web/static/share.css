/* The frame of the recipient pages. Fonts come from page.css, and the team's color from colors.css. */

[hidden] {
  display: none !important;
}
svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.share {
  display: flex;
  flex-direction: column;
  background: var(--background);
}
.share main {
  flex: auto;
  width: 100%;
  margin-top: -44px;
  padding: 0 12px 16px;
}
.band {
  padding: 20px 12px 58px;
  background: var(--primary);
  color: #fff;
}
.preview-label {
  max-width: 616px;
  margin: -8px auto 12px;
  padding: 8px 16px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: center;
}
.sender {
  position: relative;
  display: flex;
  align-items: center;
  max-width: 616px;
  margin: 0 auto;
  padding: 0 4px;
  font-size: 0.875rem;
  line-height: 1.4;
}
.sender p {
  flex: auto;
  min-width: 0;
}
.sender strong {
  display: block;
  font-size: 1rem;
}
.avatar {
  flex: none;
  width: 52px;
  height: 52px;
  margin-right: 10px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: #fff;
  color: var(--primary);
  font-size: 18px;
  font-weight: 600;
  line-height: 48px;
  text-align: center;
  object-fit: cover;
}
.logo {
  flex: none;
  width: 44px;
  height: 44px;
  margin-left: 10px;
  padding: 4px;
  border-radius: 14px;
  background: #fff;
  object-fit: contain;
}

.card {
  padding: 8px;
  border-radius: 28px;
  background: var(--surface);
}
.card-text {
  padding: 14px 12px 12px;
}
.cover {
  display: block;
  width: 100%;
  height: 52vw;
  max-height: 330px;
  border-radius: 20px;
  background: var(--surface-muted);
  object-fit: cover;
}
.message {
  margin-top: 6px;
  white-space: pre-wrap;
}
.media-badge {
  position: absolute;
  right: 10px;
  bottom: 10px;
  padding: 3px 10px;
  border-radius: 13px;
  background: #141922;
  color: #fff;
  font-size: 0.75rem;
  font-weight: 600;
}
.media-status {
  margin-top: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.875rem;
}
.footnote {
  padding: 12px 16px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}
.footnote a {
  margin: -14px -4px;
  padding: 14px 4px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 0;
  min-height: 52px;
  padding: 6px 14px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  word-break: break-word;
  cursor: pointer;
}
.button.tinted {
  background: var(--tint);
  color: var(--on-tint);
}
.button svg {
  width: 1.25em;
  height: 1.25em;
  margin-right: 8px;
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.card-text .button {
  margin-top: 16px;
}

/* Keeps a focused link clear of the action bar. */
html {
  scroll-padding-bottom: 9rem;
}
.action-bar {
  position: -webkit-sticky;
  position: sticky;
  bottom: 0;
  max-height: 50vh;
  padding: 8px 12px calc(8px + env(safe-area-inset-bottom));
  overflow-y: auto;
  background: var(--surface);
  box-shadow: 0 -4px 16px rgba(5, 7, 11, 0.08);
}
.actions {
  max-width: 616px;
  margin: 0 auto;
}
.action-row {
  display: flex;
  flex-wrap: wrap;
  margin: 0 -4px;
}
.action-row .button {
  flex: 1 1 8.5rem;
  margin: 4px;
}
.action-bar .action-row + .action-row .button {
  min-height: 48px;
  padding: 4px 8px;
  font-size: 0.875rem;
}
.thanks,
.actions .media-status {
  margin: 4px 0;
}
.thanks {
  display: flex;
  align-items: center;
  padding: 12px 14px;
  border-radius: 20px;
  outline: 0;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.8125rem;
}
.thanks svg {
  margin-right: 12px;
}
.thanks strong {
  display: block;
  font-size: 0.9375rem;
}

.notice {
  margin-top: 104px;
  padding: 40px 24px;
  text-align: center;
}
.notice p {
  margin-top: 8px;
  color: var(--text-muted);
}
.notice-icon {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 80px;
  height: 80px;
  margin: 0 auto 20px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
}
.notice-icon svg {
  width: 36px;
  height: 36px;
}
body:not(.share) .footnote {
  margin-top: 12px;
  border-radius: 20px;
  background: var(--background);
}
