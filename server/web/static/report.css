.report {
  padding: 24px 20px;
}
.report h1 + p {
  margin-top: 6px;
  color: var(--text-muted);
}
.report fieldset {
  min-width: 0;
  margin: 16px 0 12px;
  padding: 0;
  border: 0;
}
.report legend,
.report label[for] {
  padding: 0;
  font-weight: 600;
}
.choice {
  display: flex;
  align-items: center;
  min-height: 44px;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  margin-right: 12px;
}
.report textarea {
  display: block;
  width: 100%;
  margin-top: 6px;
  padding: 12px 14px;
  border: 1px solid var(--text-muted);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  resize: vertical;
}
.report .button {
  width: 100%;
  margin-top: 20px;
}
