/* The insets of an iPhone SE on a short screen, and of an iPhone 14 on a tall one. */
:root:has(.system-bars) {
  --inset-top: 20px;
  --inset-bottom: 0px;

  @media (height > 667px) {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  /* A page cannot set env(safe-area-inset-*), so this overrides the padding that reads it. */
  [style*='env(safe-area-inset-top)'] {
    padding-block: var(--inset-top) var(--inset-bottom) !important;
  }

  * {
    scrollbar-width: none;
  }
}

.system-bars,
.notification {
  position: fixed;
  /* Above react-native-web's Modal, at 9999. */
  z-index: 10000;
}

.system-bars {
  inset: 0;
  pointer-events: none;
}

.status-bar {
  display: flex;
  gap: 6px;
  align-items: center;
  height: var(--inset-top);
  padding: 0 28px 0 36px;
  font: 15px var(--font-semiBold);
  text-size-adjust: none;

  &::before {
    content: '9:41';
    flex: 1;
  }
}

.home-indicator {
  position: absolute;
  inset: calc(100% - var(--inset-bottom) + 21px) calc(50% - 67px) auto;
  height: 5px;
  border-radius: 3px;
  background: var(--textPrimary);
}

.notification {
  inset: calc(var(--inset-top, 0px) + 6px) 8px auto;
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
  align-items: center;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: var(--shadow-floating);
  white-space: pre-line;

  @media (prefers-reduced-motion: no-preference) {
    animation: slide-down 220ms ease-out;
  }
}

@keyframes slide-down {
  from {
    opacity: 0;
    translate: 0 -100%;
  }
}

.file-preview {
  width: 100%;
  height: 38vh;
  margin: 0;
  border-radius: 16px;
  background: var(--surfaceMuted);
}

pre.file-preview {
  padding: 14px;
  overflow: auto;
  line-height: 1.6;
}

object.file-preview {
  display: grid;
  place-items: center;
  border-radius: 6px;
}
