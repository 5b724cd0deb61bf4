.desktop {
  display: grid;
  grid-template: 100% / auto minmax(0, 820px);
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100%;
  padding: 0 16px;
}

.phone {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #090b0c;
  border-radius: 56px;
  box-shadow:
    0 0 0 2px #4a5257,
    var(--shadow-floating);
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  column-gap: 18px;
  align-content: start;
  height: min(896px, 100%);
  padding: 16px 4px;
  overflow-y: auto;

  header {
    grid-column: 1 / -1;

    .button {
      background: var(--surface);
      box-shadow: var(--shadow-card);
    }
  }

  h1 {
    font: 26px var(--font-bold);
    letter-spacing: -0.7px;

    &::after {
      content: '.';
      color: var(--primary);
    }
  }

  section > h2 {
    margin: 16px 6px 8px;
    color: var(--success-text);
    font: 12px var(--font-monoMedium);
  }
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: var(--shadow-card);

  hr {
    margin: 2px -16px;
    border: 0;
    border-top: 1px solid var(--border);
  }

  [role='alert'] {
    padding: 10px 12px;
    border-radius: 14px;
    background: var(--danger-background);
    color: var(--danger-text);
    font-size: 13.5px;
  }
}

.form-row,
.position-form {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 12px 8px;
  align-items: end;
}

.position-form {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.mail-list {
  display: grid;
  max-height: 190px;
  margin: 0 -16px -16px;
  overflow-y: auto;
  border-radius: 0 0 22px 22px;

  button {
    padding: 10px 16px;
    border-top: 1px solid var(--border);

    &:hover {
      background: var(--surfaceMuted);
    }
  }
}

.mail-body {
  width: 100%;
  height: min(640px, 70vh);
  border: 0;
  border-radius: 16px;
}
