/* The invite and legal pages. Fonts, colors and the page background come from page.css. */

.site-name {
  display: flex;
  align-items: center;
  padding: 0 12px 16px;
  color: #fff;
  font-size: 1.125rem;
  font-weight: 600;
}
.site-name img {
  margin-right: 10px;
  border-radius: 10px;
  box-shadow: 0 0 0 1px rgba(255, 255, 255, 0.35);
}
.site-card {
  margin-bottom: 12px;
  padding: 24px 22px;
  border-radius: 28px;
  background: var(--surface);
}
.site-card h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
.site-muted {
  margin-top: 4px;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.site-button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 8px 20px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.site-button[hidden] {
  display: none;
}
.site-button:active {
  opacity: 0.6;
}
.site-button-tinted {
  background: var(--tint);
  color: var(--on-tint);
}

.site-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  border-radius: 22px;
  background: var(--background);
  font-size: 0.75rem;
}
.site-links a {
  padding: 0 10px;
  line-height: 44px;
}

.invite {
  padding-top: 32px;
  text-align: center;
}
.invite > .site-button {
  margin-top: 20px;
}
.invite-emblem {
  display: block;
  width: 80px;
  margin: 0 auto 16px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 28px;
  font-weight: 600;
  line-height: 80px;
}
.invite-emblem svg {
  width: 36px;
  vertical-align: middle;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.invite-outdated {
  margin-top: 64px;
  padding-bottom: 40px;
}
.invite-code {
  margin-top: 16px;
  padding: 12px 16px 16px;
  border-radius: 20px;
  background: var(--surface-muted);
}
#join-code {
  padding-left: 0.2em;
  font-size: min(2.125rem, 11vw);
  font-weight: 600;
  letter-spacing: 0.2em;
  user-select: all;
}

.legal {
  font-size: 0.9375rem;
}
.legal h2 {
  margin-top: 24px;
}
.legal p,
.legal li {
  margin-top: 8px;
}
.legal ul,
.legal ol {
  padding-left: 1.5em;
}
