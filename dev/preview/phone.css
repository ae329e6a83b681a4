@font-face {
  font-family: 'Vazirmatn-Regular';
  src: url('../../src/assets/fonts/Vazirmatn-Regular.ttf');
}
@font-face {
  font-family: 'Vazirmatn-Medium';
  src: url('../../src/assets/fonts/Vazirmatn-Medium.ttf');
}
@font-face {
  font-family: 'Vazirmatn-Bold';
  src: url('../../src/assets/fonts/Vazirmatn-Bold.ttf');
}
@font-face {
  font-family: 'Vazirmatn-ExtraBold';
  src: url('../../src/assets/fonts/Vazirmatn-ExtraBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #dbe2ec;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
}

.phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* A phone draws no focus ring around a text field. */
.phone :is(input, textarea) {
  outline: none;
}

/* Under an RTL layout, a phone swaps left and right alignment for Text but not for TextInput. */
.phone [dir='rtl'] [style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}
.phone [dir='rtl'] [style*='text-align: right']:not(input, textarea) {
  text-align: left !important;
}

/* A phone skips isolated text when it detects a paragraph's direction; dir="auto" does not. */
.phone div[dir='auto'] {
  unicode-bidi: plaintext;
}

/* A phone takes an empty field's direction from its placeholder. */
.phone [dir='rtl'] :placeholder-shown:not([inputmode='tel'], [inputmode='numeric']) {
  direction: rtl;
}

/* On a phone, a multiline field grows with its text. */
.phone textarea {
  field-sizing: content;
}

/* fontScale.ts sets these. */
.phone [style*='--scaled-font-size'] {
  font-size: var(--scaled-font-size) !important;
}
.phone [style*='--scaled-line-height'] {
  line-height: var(--scaled-line-height) !important;
}

.phone * {
  scrollbar-width: none;
}

@media (min-width: 860px) {
  .phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 36px;
    box-shadow:
      0 0 0 8px #1a202c,
      0 24px 60px rgb(30 60 90 / 30%);
  }
}

.launcher {
  flex: 1;
  border: 0;
  background: #1c2430;
  color: #fff;
  font: 18px 'Vazirmatn-Medium';
  cursor: pointer;
}
