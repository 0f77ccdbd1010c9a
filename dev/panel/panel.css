body {
  background: light-dark(#cbd5e1, #0b0d13);
}

.dev-page,
.simulated-phone {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 16px;
}

.dev-page {
  padding: 16px;
}

.panel {
  max-height: calc(100vh - 32px);
  padding: 16px;
  overflow-y: auto;
  border-radius: 16px;
}

.phone-frame {
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid #1d283a;
  border-radius: 32px;
  background: #1d283a;
  color-scheme: normal;
}

@media (max-width: 460px) {
  .dev-page {
    padding: 0 0 16px;
  }
  .phone-frame {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
