.calendar {
  padding: 10px;
  border-radius: 22px;
  background: var(--surface);
  text-size-adjust: none;
}

.calendar-header {
  display: grid;
  grid-template-columns: auto 1fr auto auto;
  gap: 4px;
  justify-items: start;

  select {
    field-sizing: content;
    min-height: 44px;
    padding: 0 4px;
    border: 0;
    background: var(--surface);
    font: 17px var(--font-bold);
    cursor: pointer;

    @media (width < 360px) {
      padding: 0;
      font-size: 14px;
    }
  }
}

.calendar-grid {
  display: grid;
  /* Six week rows in every month keep the sheet's height constant. */
  grid-template: 32px repeat(6, 44px) / repeat(7, minmax(0, 1fr));
  place-items: center;

  button {
    width: min(44px, 100%);
    aspect-ratio: 1;
    border-radius: 50%;
    font: 16px var(--font-medium);

    &:hover:enabled {
      background: var(--surfaceMuted);
    }
    &[aria-current='date'] {
      box-shadow: inset 0 0 0 1.5px var(--primary);
    }
    &[aria-pressed='true'] {
      color: var(--onPrimary);
      font-family: var(--font-bold);
    }
  }
}
