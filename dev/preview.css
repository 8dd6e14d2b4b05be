/* Without Tailwind's base layer, whose resets and variables a phone does not apply to each view. */
@tailwind utilities;

@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('/fonts/PretendardStd-Regular.otf');
}

@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('/fonts/PretendardStd-Bold.otf');
}

@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('/fonts/BarlowCondensed-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  box-sizing: border-box;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no space, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  border: 0;
  outline: none;
}

/* A sheet moves the focus to its backdrop, which would frame the whole screen. */
.bg-scrim {
  outline: none;
}

/* In a window wider than a phone, the body is the phone. The transform keeps modals inside it. */
@media (min-width: 520px) {
  html {
    display: grid;
    place-items: center;
    background: #e3e5e9;
    /* Otherwise the body's overflow applies to the window and clips no corner. */
    overflow: hidden;
  }

  body {
    width: 410px;
    height: min(864px, 100vh - 32px);
    border: 10px solid #15171a;
    border-radius: 36px;
    transform: translateZ(0);
    overflow: clip;
  }
}
