/* A message has no picture of its own, so its sender takes that position. */
.sender {
  flex-direction: column;
  padding: 20px 4px 16px;
  text-align: center;
}
.sender p {
  max-width: 100%;
}
.sender strong {
  font-size: 1.125rem;
}
.avatar {
  width: 100px;
  height: 100px;
  margin: 0 0 12px;
  font-size: 34px;
  line-height: 96px;
}
.logo {
  position: absolute;
  top: 0;
  right: 4px;
}
.action-card {
  margin-top: 12px;
  padding: 12px 16px;
}
.action-row .button {
  flex-basis: 100%;
}
