.pdf-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 4px 4px 8px 12px;
}
.pdf-title {
  flex: 1 1 7rem;
  min-width: 0;
  margin: 4px 8px 0 0;
}
.pdf-title p {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.pdf-header .button {
  min-height: 44px;
  margin-top: 4px;
  font-size: 0.875rem;
}
.pdf-header .message {
  width: 100%;
  padding-right: 8px;
}

.pdf-page {
  position: relative;
  margin-top: 12px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
  scroll-margin-top: 12px;
}
.pdf-page img {
  display: block;
  width: 100%;
  height: auto;
}
.is-enhanced img {
  position: absolute;
  top: 0;
  height: 100%;
}
.pdf-page a {
  position: absolute;
}
.pdf-page a:active {
  background: rgba(20, 99, 214, 0.2);
}
/* The page's text, for screen readers. */
.pdf-page p {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  white-space: pre;
  clip-path: inset(50%);
}
.pdf-page[data-status] img {
  visibility: hidden;
}
.pdf-page[data-status]::before {
  content: attr(data-status);
  position: absolute;
  top: 40%;
  width: 100%;
  padding: 0 24px;
  box-sizing: border-box;
  color: var(--text-muted);
  font-size: 0.875rem;
  text-align: center;
}
.pdf-page[data-position]::after {
  content: attr(data-position);
  position: absolute;
  right: 10px;
  bottom: 10px;
  padding: 3px 10px;
  border-radius: 13px;
  background: #141922;
  color: #fff;
  font-size: 0.75rem;
  font-weight: 600;
  pointer-events: none;
}

.pdf-remainder {
  margin-top: 12px;
  font-size: 0.875rem;
  text-align: center;
}
