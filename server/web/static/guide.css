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
/* A wide table scrolls, so that no word or price is split. */
.table-scroller {
  overflow-x: auto;
}
.guide table {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}
.guide th,
.guide td {
  padding: 8px 16px 8px 0;
  border-bottom: 1px solid var(--border);
  text-align: start;
}
