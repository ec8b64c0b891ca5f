.pdf-page {
  position: relative;
  margin-top: 12px;
  overflow: hidden;
  border-radius: 12px;
  background: #fff;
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
}
.pdf-page > * {
  display: block;
  width: 100%;
}
