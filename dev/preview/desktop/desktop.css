.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  background: #dce3ec;
  color: #101828;
  font: 13px Inter-Regular;
}

.phone {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #101828;
  border-radius: 44px;
  background: #085ca7;
  box-shadow: 0 16px 48px rgb(16 24 40 / 25%);
}

.control-panel {
  width: 272px;
  max-height: calc(100vh - 88px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  accent-color: #085ca7;

  h1 {
    margin: 0;
    font: 16px Inter-Bold;
  }

  h2 {
    margin: 16px 0 4px;
    color: #556070;
    font: 12px Inter-SemiBold;
  }

  p {
    margin: 0;
    overflow-wrap: anywhere;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  select,
  button {
    width: 152px;
    padding: 4px 8px;
    border: 1px solid #e2e5ec;
    border-radius: 8px;
    background: #f1f2f7;
    font: inherit;
    cursor: pointer;
  }

  footer {
    display: flex;
    gap: 8px;
    height: 36px;
    margin-top: 20px;
  }
}
