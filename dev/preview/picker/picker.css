.picker {
  --secondary-text: #556070;
  --selected-text: #fff;
  width: 100%;
  color: #101828;
  font: 17px Inter-Medium;
  font-variant-numeric: tabular-nums;

  &[data-dark='true'] {
    --secondary-text: #a3aebd;
    --selected-text: #06213c;
    color: #f2f5f9;
  }

  button {
    width: 100%;
    max-width: 44px;
    height: 44px;
    padding: 0;
    border: 0;
    border-radius: 22px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:disabled {
    opacity: 0.3;
    cursor: default;
  }

  button[aria-pressed='true'] {
    background: var(--accent);
    color: var(--selected-text);
  }

  .calendar-header {
    display: flex;
    align-items: center;
    font-family: Inter-SemiBold;
  }

  .calendar-header > span {
    margin: 0 auto 0 8px;
  }

  .calendar-header button {
    color: var(--accent);
    font-size: 26px;
  }

  .calendar-grid {
    display: grid;
    grid-template-columns: repeat(7, 1fr);
    place-items: center;
  }

  .calendar-grid > span {
    padding: 8px 0;
    color: var(--secondary-text);
    font-size: 12px;
  }

  .time-wheels {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 12px;
    font-size: 20px;
  }

  .time-wheel {
    box-sizing: border-box;
    width: 72px;
    height: 176px;
    padding: 66px 0;
    overflow-y: auto;
    mask-image: linear-gradient(transparent, #000 35% 65%, transparent);
  }

  .time-wheel button {
    display: block;
    max-width: none;
    border-radius: 10px;
  }
}
