@font-face {
  font-family: Poppins-Regular;
  src: url('../../node_modules/@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../node_modules/@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../node_modules/@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../node_modules/@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #d9e0ea;
}
#root {
  display: flex;
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
}
/* As on the phone, icons keep their size in a full row. */
svg {
  flex-shrink: 0;
}
/* As on the phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
dialog {
  max-width: 320px;
  border: 0;
  border-radius: 20px;
  font: 14px Poppins-Regular;
  white-space: pre-wrap;
}
.notification {
  position: fixed;
  inset: 8px 0 auto;
  width: min(406px, 100% - 24px);
  margin: 0 auto;
  padding: 16px 20px;
  border: 0;
  border-radius: 20px;
  box-shadow: 0 6px 20px #05070b66;
  font: 14px Poppins-SemiBold;
  text-align: left;
}
