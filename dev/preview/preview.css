@font-face {
  font-family: NotoSansJP-Regular;
  src: url('../../assets/fonts/NotoSansJP-Regular.ttf');
}
@font-face {
  font-family: NotoSansJP-Bold;
  src: url('../../assets/fonts/NotoSansJP-Bold.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

* {
  scrollbar-width: none;
}
html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
  overflow: hidden;
  background: #0b0b0b;
  font-family: NotoSansJP-Regular, sans-serif;
}

/* As in Yoga, an icon keeps its size beside a long text. */
svg {
  flex-shrink: 0;
}

/* A text field draws its own focus border. */
input,
textarea {
  outline: none;
}

.phone {
  width: 390px;
  height: min(844px, 94vh);
  margin: auto;
  padding: 12px 0;
  border: 1px solid #383838;
  border-radius: 28px;
  background: #1a1a1a;
}
.browser {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  padding-top: env(safe-area-inset-top);
  background: #ececec;
}
.browser button {
  align-self: flex-start;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  background: none;
  color: #0b57d0;
  font: inherit;
}
.browser iframe {
  flex: 1;
  border: 0;
}
.card-picker {
  position: fixed;
  top: calc(env(safe-area-inset-top) + 4px);
  left: 56px;
  z-index: 10001;
  width: calc(100% - 112px);
  min-height: 44px;
  padding: 0 12px;
  border-radius: 16px;
  font: inherit;
  font-size: 13px;
}
.notification {
  position: fixed;
  top: calc(env(safe-area-inset-top) + 8px);
  right: 56px;
  left: 56px;
  z-index: 10001;
  width: calc(100% - 112px);
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: #f2f2f2;
  color: #1a1a1a;
  font: inherit;
  font-size: 12px;
  text-align: left;
}
.notification strong {
  display: block;
}

/* A covered screen keeps its layout, as on a phone. Without one, a list measures its rows as empty and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
