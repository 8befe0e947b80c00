* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  color: var(--foreground);
  background: var(--background);
  font:
    100%/1.35 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[data-icon="phone"] {
  fill: currentColor;
}

button {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  color: inherit;
  background: none;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  color: var(--foreground);
  background: var(--surface);
  font: inherit;
  font-size: 1rem;
  font-weight: 400;
  appearance: none;
}

label {
  display: grid;
  gap: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 100vh;
  min-height: 100dvh;
  padding: env(safe-area-inset-top) max(20px, 50% - 220px) max(20px, env(safe-area-inset-bottom));
}

.hero {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  align-items: center;
  justify-content: center;
  padding: 12px 0;
  text-align: center;
}

.hero h1,
.hero h2 {
  font-size: 1.875rem;
  line-height: 1.15;
}

/* A long name or large text must not push the buttons off the screen. */
header h1,
.hero h1,
.hero h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

.hero p {
  color: var(--muted);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--primary-text);
  background: color-mix(in srgb, var(--primary) 13%, transparent);
}

.hero .avatar {
  width: 110px;
  height: 110px;
  margin-bottom: 12px;
}

.hero svg {
  width: 52px;
  height: 52px;
  stroke-width: 1.5;
}

.actions {
  display: grid;
  gap: 12px;
}

.solid {
  min-height: 64px;
  color: var(--on-solid);
  background: var(--primary-solid);
  font-size: 1.25rem;
}

.note {
  padding: 12px 14px;
  border-radius: 12px;
  color: var(--warning-text);
  background: color-mix(in srgb, var(--warning) 14%, var(--background));
  font-size: 0.9375rem;
  font-weight: 600;
}

.note.success {
  color: var(--success-text);
  background: color-mix(in srgb, var(--success) 14%, var(--background));
}

@media (max-height: 520px) {
  .hero .avatar {
    display: none;
  }

  .hero h1,
  .hero h2 {
    font-size: 1.375rem;
  }
}
