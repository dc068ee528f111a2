.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  overflow: auto;
  padding: 16px 0;
  background: #c9d1ce;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
}
.phone * {
  scrollbar-width: none;
}
/* A native multiline input grows with its text, and no native input has a focus ring. */
.phone textarea {
  field-sizing: content;
}
.phone :is(input, textarea) {
  outline: none;
  text-overflow: ellipsis;
}

.status-bar,
.home-bar {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  top: 0;
  left: 36px;
  color: #fff;
  font-size: 15px;
  font-weight: 600;
}
.status-bar::before {
  content: '9:41';
}
.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.system-prompt {
  position: absolute;
  top: 30%;
  right: 15%;
  left: 15%;
  display: grid;
  gap: 6px;
  padding: 4px 16px 16px;
  border-radius: 16px;
  background: #2c2c2e;
  color: #fff;
  text-align: center;
}

.panel {
  width: 290px;
  padding: 4px 16px 16px;
  border-radius: 16px;
  background: #fff;
  color: #14211e;
}
.panel h2 {
  margin: 14px 0 4px;
  font-size: 13px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
}
.panel select {
  max-width: 150px;
}
.panel button {
  margin: 2px 4px 2px 0;
}

/* Expo's reload indicator would cover the corner of the phone. */
.__expo_fast_refresh {
  display: none !important;
}
