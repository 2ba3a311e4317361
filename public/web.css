/* Rules for the browser only. Phones bundle the same fonts natively. */

@font-face {
  font-family: 'Poppins-Regular';
  src: url('../src/assets/fonts/Poppins-Regular.woff2') format('woff2');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('../src/assets/fonts/Poppins-Medium.woff2') format('woff2');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../src/assets/fonts/Poppins-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: 'Poppins-Bold';
  src: url('../src/assets/fonts/Poppins-Bold.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

html.dark {
  color-scheme: dark;
}

body {
  overflow: hidden;
  background: rgb(var(--color-ground));
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid rgb(var(--color-violet));
  outline-offset: -2px;
  /* Separates the ring from a lime or ink fill. */
  box-shadow: inset 0 0 0 4px rgb(var(--color-ground));
}

/* A text field shows focus with its own border. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
  box-shadow: none;
}
