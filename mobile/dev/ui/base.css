@layer base {
  * {
    box-sizing: border-box;
  }

  html,
  body,
  #root {
    height: 100%;
  }

  body {
    margin: 0;
    overflow: hidden;
    background: var(--background);
    color: var(--textPrimary);
    font: 15px var(--font-regular);
    -webkit-font-smoothing: antialiased;
  }

  #root {
    display: flex;
    flex-direction: column;
  }

  /* Scoped, because react-native-web also renders the app's roles as these elements. */
  :where(.calendar, .dialog, .notification, .desktop) {
    h1,
    h2,
    p {
      margin: 0;
      font: inherit;
    }

    strong {
      font-family: var(--font-semiBold);
      font-weight: normal;
    }

    button,
    input,
    select {
      color: inherit;
      font: inherit;
    }

    button {
      padding: 0;
      border: 0;
      background: none;
      cursor: pointer;

      &:active {
        opacity: 0.75;
      }
      &:disabled {
        opacity: 0.45;
        cursor: default;
      }
    }
  }

  .button {
    display: inline-grid;
    place-items: center;
    min-height: 44px;
    padding: 0 16px;
    border-radius: 999px;
    background: var(--success-background);
    color: var(--success-text);
    font: 14px var(--font-semiBold);
    text-decoration: none;
    white-space: nowrap;

    &.primary {
      min-height: 52px;
      background: var(--primary);
      color: var(--onPrimary);
      font-size: 16px;
    }
  }

  .icon-button {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 50%;
    background: var(--surfaceMuted);
  }

  .row {
    display: flex;
    gap: 12px;
    align-items: center;
  }

  .text-stack {
    display: grid;
    flex: 1;
    gap: 2px;
    min-width: 0;
    text-align: left;
    overflow-wrap: anywhere;
  }

  .heading {
    font: 17px var(--font-bold);
  }

  .secondary {
    color: var(--textSecondary);
    font-size: 13.5px;
  }

  .caption {
    color: var(--textSecondary);
    font: 12px var(--font-mono);
  }

  .field {
    display: grid;
    gap: 6px;

    input {
      width: 100%;
      height: 44px;
      padding: 0 12px;
      border: 1px solid var(--border);
      border-radius: 14px;
      background: var(--surfaceMuted);
    }
  }

  .chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    button {
      min-height: 36px;
      padding: 0 14px;
      border-radius: 999px;
      background: var(--surfaceMuted);
      font: 14px var(--font-semiBold);

      &[aria-pressed='true'] {
        background: var(--primary);
        color: var(--onPrimary);
      }
    }
  }

  .dialog {
    width: min(600px, 100%);
    max-width: none;
    padding: 0;
    border: 0;
    border-radius: 30px;
    outline: 0;
    background: var(--surface);
    color: inherit;

    &::backdrop {
      background: var(--backdrop);
    }

    @media (width < 600px) {
      margin-bottom: 0;
      border-radius: 30px 30px 0 0;
    }
  }

  .dialog-content {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    padding: 18px 18px calc(18px + var(--inset-bottom, 0px));
  }
}
