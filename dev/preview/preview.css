/* A desktop browser reports no safe area, so the element that measures it gets a phone's. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (max-width: 359px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* Phones draw no focus outline on text fields and reserve no room for scroll bars. */
#root :is(input, textarea) {
  outline: none;
}

/* On phones a multi-line field grows with its text. */
#root textarea {
  field-sizing: content;
}

#root * {
  scrollbar-width: none;
}

body.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background:
    radial-gradient(60% 70% at 90% 0, #2a1660, transparent), radial-gradient(60% 70% at 0 100%, #062f42, transparent),
    #0d0e22;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #04040c;
  border-radius: 58px;
  background: #e9eafb;
  box-shadow:
    0 0 0 2px #45487a,
    0 30px 80px #000a;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera housing and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 999px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #04040c;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7b799c;
}
