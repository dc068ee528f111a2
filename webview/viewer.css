/* The background is transparent, so that the app's theme shows between the pages. */
html {
  overflow-anchor: none;
  -webkit-user-select: none;
  user-select: none;
}

body {
  box-sizing: border-box;
  margin: 0;
  padding: 4px 16px 0;
}

.page {
  position: relative;
  display: grid;
  place-items: center;
  margin-bottom: 12px;
  background: #fff;
  box-shadow: 0 1px 6px rgb(0 0 0 / 14%);
  color: #55645f;
  font:
    14px system-ui,
    sans-serif;
}

.page canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
