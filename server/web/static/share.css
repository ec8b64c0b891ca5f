/* The recipient pages. Fonts, colors and the page background come from page.css. */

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

.preview-label {
  margin: -12px 0 16px;
  padding: 8px 16px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: center;
}
.sender {
  display: flex;
  align-items: center;
  padding: 0 8px 18px;
  color: #fff;
  font-size: 0.875rem;
  line-height: 1.4;
}
.sender p {
  min-width: 0;
}
.sender strong {
  display: block;
  font-size: 1rem;
}
.avatar {
  flex: none;
  width: 44px;
  margin-right: 12px;
  border-radius: 50%;
  background: #e2eeff;
  color: #0f55bd;
  font-size: 16px;
  font-weight: 600;
  line-height: 44px;
  text-align: center;
}

.card {
  padding: 8px;
  border-radius: 28px;
  background: var(--surface);
}
.card-text {
  padding: 16px 14px;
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
.cover-drawing {
  display: flex;
  max-height: 220px;
  background:
    radial-gradient(circle at 75% 20%, #3cc4f7, rgba(60, 196, 247, 0) 60%),
    linear-gradient(135deg, #1f2f80, #1463d6);
}
.cover-drawing svg {
  width: 84px;
  height: 84px;
  margin: auto;
  color: #fff;
  stroke-width: 1.25;
}
.message {
  margin-top: 8px;
  white-space: pre-wrap;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  margin-top: 20px;
  padding: 8px 20px;
  border-radius: 26px;
  background: var(--primary);
  color: #fff;
  text-decoration: none;
}
.button svg {
  width: 1.25em;
  height: 1.25em;
  margin-right: 8px;
}
.button:active,
.play-button:active .play-icon {
  opacity: 0.7;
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
  margin-top: 12px;
  padding: 12px 24px;
  border-radius: 20px;
  background: var(--background);
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}
.footnote a {
  margin: -14px -6px;
  padding: 14px 6px;
}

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
  color: #1463d6;
  box-shadow: 0 4px 20px rgba(5, 7, 11, 0.25);
}
.play-icon svg {
  width: 28px;
  height: 28px;
}
.duration,
.pdf-page[data-position]::after {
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

.pdf-page {
  position: relative;
  margin-top: 8px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: #fff;
}
.pdf-page[data-position]::after {
  content: attr(data-position);
}
.pdf-page > * {
  display: block;
  width: 100%;
}

.guide {
  margin-top: 20px;
  border-top: 1px solid var(--border);
}
.guide > *,
.guide li > p {
  margin-top: 12px;
}
.guide h1,
.guide h2,
.guide h3,
.guide h4 {
  margin-top: 20px;
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.35;
}
.guide h3,
.guide h4 {
  font-size: 1rem;
}
.guide ul,
.guide ol {
  padding-inline-start: 1.75em;
}
.guide li + li {
  margin-top: 6px;
}
.guide li::marker {
  color: var(--link);
  font-weight: 600;
}
.guide blockquote,
.guide pre {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--surface-muted);
}
.guide pre {
  white-space: pre-wrap;
}
.guide hr {
  border: 0;
  border-top: 1px solid var(--border);
}
.guide table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.875rem;
}
.guide th,
.guide td {
  padding: 8px 4px;
  border-bottom: 1px solid var(--border);
  text-align: start;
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
