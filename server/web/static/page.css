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

:root {
  color-scheme: light dark;
  --background: #eef3f8;
  --surface: #fff;
  --surface-muted: #f3f6fa;
  --text: #141922;
  --text-muted: #5b6678;
  --primary: #1463d6;
  --link: #1463d6;
  --tint: #e2eeff;
  --on-tint: #0f55bd;
  --gradient: #1b49b8 60px, #1372d8 200px, #9bd7f2 310px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1017;
    --surface: #181f2b;
    --surface-muted: #212a39;
    --text: #f2f5fa;
    --text-muted: #9aa6b8;
    --link: #6aaeff;
    --tint: #16325a;
    --on-tint: #9cc8ff;
    --gradient: #12307a 60px, #0f4c93 200px;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: linear-gradient(var(--gradient), var(--background) 400px) no-repeat var(--background);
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

.sender {
  display: flex;
  align-items: center;
  padding: 0 8px 18px;
  color: #fff;
  font-size: 0.875rem;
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
  background: var(--tint);
  color: var(--on-tint);
  font-weight: 600;
  line-height: 44px;
  text-align: center;
}

.card {
  padding: 24px 22px;
  border-radius: 28px;
  background: var(--surface);
}
.message {
  margin-top: 8px;
  white-space: pre-wrap;
}
.notice {
  margin-top: 56px;
  padding: 48px 24px;
  text-align: center;
}
.notice p {
  margin-top: 8px;
  color: var(--text-muted);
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
