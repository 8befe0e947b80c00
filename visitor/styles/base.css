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

.page button:disabled {
  border-color: transparent;
  color: var(--muted);
  background: var(--border);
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
  --foot: max(20px, env(safe-area-inset-bottom));
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 100vh;
  min-height: 100dvh;
  padding: env(safe-area-inset-top) max(20px, 50% - 220px) var(--foot);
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
  font-size: min(1.875rem, 11vw);
  line-height: 1.15;
}

/* A long name or large text must not push the buttons off the screen. */
header h1,
.hero h1,
.hero h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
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

/* It shrinks to nothing on a short screen, or as the text grows. */
.hero .avatar {
  position: relative;
  width: clamp(0px, (100vh - 30rem) * 4, 110px);
  height: auto;
  aspect-ratio: 1;
  margin-bottom: 12px;
}

.hero svg {
  position: absolute;
  width: 47%;
  height: 47%;
  stroke-width: 1.5;
}

.actions {
  display: grid;
  gap: 12px;
}

/* Call and Hang up stay in view, however much stands above them. */
.pinned {
  position: sticky;
  bottom: 0;
  margin-bottom: calc(-1 * var(--foot));
  padding: 8px 0 var(--foot);
  background: var(--background);
}

.solid,
.outlined {
  min-height: 64px;
  font-size: 1.25rem;
}

.solid {
  color: var(--on-solid);
  background: var(--primary-solid);
}

.outlined {
  border: 1px solid var(--primary);
  color: var(--primary-text);
}

.note {
  padding: 12px 14px;
  border-radius: 12px;
  color: var(--warning-text);
  background: color-mix(in srgb, var(--warning) 14%, var(--background));
  font-size: 0.9375rem;
  font-weight: 600;
}

main.page .opened {
  color: var(--call-ground);
  background: var(--success);
}

@media (max-height: 520px) {
  .hero h1,
  .hero h2 {
    font-size: 1.375rem;
  }
}
