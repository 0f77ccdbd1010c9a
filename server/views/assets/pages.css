/* The color variables come from the shared palette; see src/auth/pages/renderPage.ts. */
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding-top: 24px;
  background: var(--card);
  color: var(--text);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Arial, sans-serif;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  font-size: min(1.75rem, 14vw);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

footer {
  padding: 24px;
  color: var(--muted-text);
  font-size: 0.8125rem;
  text-align: center;
}

.card {
  width: 100%;
  max-width: 26.25rem;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--page);
}

.banner {
  position: relative;
  display: flex;
  align-items: center;
  height: 7.5rem;
  padding: 0 32px;
  border-bottom: 1px solid var(--border);
  background: var(--inset);
}

.street-map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.streets {
  fill: none;
  stroke: var(--page);
  stroke-width: 7;
  opacity: 0.7;
}

.building {
  fill: var(--input-border);
  opacity: 0.5;
}

.brand {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 12px 8px 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--page);
  font-size: 1.0625rem;
  font-weight: 700;
}

.content,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.content {
  padding: 32px;
}

.lead {
  color: var(--muted-text);
  font-size: 0.9375rem;
}

h1 + .lead {
  margin-top: -8px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

label {
  color: var(--muted-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

input,
.button,
.choice {
  width: 100%;
  min-height: 54px;
  padding: 12px 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

.hint,
.field-error {
  display: block;
  color: var(--muted-text);
  font-size: 0.8125rem;
}

.hint:empty {
  display: none;
}

.field-error {
  color: var(--error);
  font-weight: 500;
}

.button,
.link {
  display: flex;
  align-items: center;
  justify-content: center;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button {
  margin-top: 8px;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
  cursor: pointer;
}

.button.secondary {
  background: none;
  color: var(--accent);
}

.button:hover {
  filter: brightness(0.94);
}

.link {
  min-height: 44px;
  margin: -4px 0 -12px;
  border-radius: 12px;
  color: var(--accent);
  font-size: 0.9375rem;
}

.link:hover {
  text-decoration: underline;
}

.choices {
  gap: 8px;
}

.choice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  border-color: var(--border);
  background: var(--card);
  text-align: left;
  cursor: pointer;
}

.choice:hover {
  border-color: var(--accent);
}

.choice::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--muted-text);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

:is(.button, .link, .choice):active {
  opacity: 0.75;
}

.alert,
.success {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 35%, var(--page));
  border-left: 4px solid var(--tone);
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 8%, var(--page));
  font-size: 0.9375rem;
}

.alert {
  --tone: var(--error);
}

.success {
  --tone: var(--success);
}

.summary {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 16px;
  align-items: baseline;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.summary dt {
  color: var(--muted-text);
  font-size: 0.8125rem;
}

.summary dd {
  font-size: 0.9375rem;
  font-weight: 600;
}

@media (max-width: 30em) {
  body {
    justify-content: space-between;
    padding-top: 0;
    background: var(--page);
  }

  .card {
    max-width: none;
    border: 0;
    border-radius: 0;
  }

  .banner {
    height: 96px;
    padding: 0 24px;
  }

  .content {
    padding: 24px;
  }

  .summary {
    grid-template-columns: 1fr;
    gap: 0;
  }

  .summary dd + dt {
    margin-top: 8px;
  }
}
