html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

button,
input,
textarea {
  text-rendering: inherit;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* Under display: none, FlashList measures 0 px rows and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#launch-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 20px;
  background: #002682;
  color: #fff;
  font: 14px/1.5 Inter-Regular;
}

#launch-message {
  max-width: 100%;
  min-height: 1.5em;
  overflow: auto;
  white-space: pre-wrap;
}

/* react-native-safe-area-context reads its insets from the padding of this element. */
.has-system-bars body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

/* The filter turns the glyphs white over a dark screen and black over a light one. */
.has-system-bars #system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.has-system-bars #system-bars::before,
.has-system-bars #system-bars::after {
  content: '';
  position: absolute;
  backdrop-filter: grayscale(1) invert(1) contrast(20);
}

#system-bars::before {
  inset: 18px 26px auto 34px;
  height: 14px;
  mask:
    url('/public/clock.svg') left / contain no-repeat,
    url('/public/statusBar.svg') right / contain no-repeat;
}

#system-bars::after {
  inset: auto calc(50% - 62px) 7px;
  height: 5px;
  border-radius: 3px;
}
