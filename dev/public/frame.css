:root {
  color-scheme: light dark;
  --page: light-dark(#e5ecff, #070c1f);
  --card: light-dark(#fff, #121a36);
  --control: light-dark(#f1f4ff, #1c2750);
  --text: light-dark(#000c29, #e8ecff);
  --secondary-text: light-dark(#4f587a, #a3acd1);
  --primary: light-dark(#002682, #b3c3ff);
  --on-primary: light-dark(#fff, #001653);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 64px);
  min-height: 100vh;
  padding: 16px;
  background: radial-gradient(circle at 30% 15%, var(--card), var(--page) 65%);
  color: var(--text);
  font: 14px/1.45 Inter-Regular;
}

.phone {
  flex: none;
  padding: 10px;
  border-radius: 54px;
  background: #0a0e1c;
  box-shadow:
    0 0 0 2px #3b4468,
    0 30px 70px -20px #000c2999;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  border: 0;
  border-radius: 44px;
}

aside {
  display: grid;
  gap: 16px;
  width: 360px;
}

header,
footer {
  display: flex;
  align-items: center;
  gap: 12px;
}

footer {
  justify-content: space-between;
  font-size: 12px;
}

h1 {
  font: 24px/1.15 Inter-Bold;
}

h2,
strong {
  font: 15px Inter-SemiBold;
}

p {
  color: var(--secondary-text);
}

code {
  color: var(--text);
  font-family: Inter-SemiBold;
  user-select: all;
}

.card {
  display: grid;
  gap: 10px;
  padding: 18px;
  border-radius: 16px;
  background: var(--card);
}

form > * {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: center;
  font-family: Inter-Medium;
}

select,
button,
.segments {
  min-width: 0;
  height: 40px;
  border: 0;
  border-radius: 12px;
  background: var(--control);
  color: inherit;
  font: 13px Inter-Medium;
  cursor: pointer;
}

select {
  padding-left: 10px;
  border-right: 10px solid transparent;
}

button {
  flex: none;
  padding: 0 14px;
  background: var(--card);
  color: var(--primary);
}

.segments {
  display: flex;
  padding: 3px;
}

.segments label {
  display: grid;
  flex: 1;
  place-items: center;
  border-radius: 9px;
  cursor: pointer;
}

.segments input {
  position: absolute;
  opacity: 0;
}

.segments label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}

.segments label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

#mail {
  padding: 12px;
  border-radius: 12px;
  background: var(--control);
  font-size: 13px;
}

#mail-text {
  white-space: pre-line;
}
