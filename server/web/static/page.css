@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(/assets/fonts/poppins-latin-400-normal.woff2) format('woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(/assets/fonts/poppins-latin-600-normal.woff2) format('woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(/assets/fonts/poppins-latin-ext-400-normal.woff2) format('woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1EFF;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(/assets/fonts/poppins-latin-ext-600-normal.woff2) format('woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1EFF;
}

:root {
  color-scheme: light dark;
  --background: #eef3f8;
  --surface: #fff;
  --surface-muted: #f3f6fa;
  --border: #e3e9f1;
  --text: #141922;
  --text-muted: #5b6678;
  --primary: #1463d6;
  --link: #1463d6;
  --tint: #e2eeff;
  --on-tint: #0f55bd;
  --gradient: #1b49b8 4rem, #1372d8 14rem, #9bd7f2 20rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1017;
    --surface: #181f2b;
    --surface-muted: #212a39;
    --border: #273142;
    --text: #f2f5fa;
    --text-muted: #9aa6b8;
    --link: #6aaeff;
    --tint: #16325a;
    --on-tint: #9cc8ff;
    --gradient: #12307a 4rem, #0f4c93 14rem;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: linear-gradient(var(--gradient), var(--background) 25rem) no-repeat var(--background);
  color: var(--text);
  font:
    1rem/1.55 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

main {
  max-width: 640px;
  margin: 0 auto;
  padding: 28px 12px 40px;
}
h1 {
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.3;
}
strong {
  font-weight: 600;
}
a {
  color: var(--link);
  font-weight: 600;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}
