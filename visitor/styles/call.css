.call {
  --muted: var(--call-muted);
  --glass: color-mix(in srgb, var(--call-text) 16%, transparent);
  position: relative;
  color: var(--call-text);
  background: linear-gradient(var(--call-top), var(--call-ground) 70%);
}

.call .hero {
  position: relative;
}

.call .pinned {
  background: none;
}

.call .hero p {
  font-size: min(1.125rem, 7vw);
  font-variant-numeric: tabular-nums;
}

.call .hero [role="status"] {
  color: var(--call-text);
  font-weight: 600;
}

.call .note {
  font-size: min(0.9375rem, 6vw);
}

.call .note.opened {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 18px 16px;
  font-size: min(1.125rem, 7vw);
}

.call .avatar {
  color: var(--on-solid);
  background: var(--primary-solid);
}

.call .actions h2 {
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}

/* These buttons appear under a thumb that may be tapping for the second time. */
.call .actions {
  animation: settle 0.4s;
}

@keyframes settle {
  from,
  to {
    pointer-events: none;
  }
}

.soft {
  min-height: 56px;
  background: var(--glass);
}

video {
  position: fixed;
  object-fit: cover;
}

.remote {
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}

.self {
  top: max(16px, env(safe-area-inset-top));
  right: 16px;
  z-index: 1;
  width: min(100px, 28vw);
  aspect-ratio: 5 / 7;
  border: 1px solid var(--call-muted);
  border-radius: 12px;
  transform: scaleX(-1);
}

.self ~ .hero {
  padding-top: calc(min(140px, 39vw) + 20px);
}

.controls {
  display: flex;
  justify-content: space-evenly;
  align-items: start;
}

.control {
  flex-direction: column;
  flex: 0 1 88px;
  gap: 6px;
  min-width: 0;
  padding: 8px 4px;
  font-size: min(0.8125rem, 5vw);
}

.control span {
  display: grid;
  place-items: center;
  width: 100%;
  max-width: 72px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--glass);
}

.control svg {
  width: 30px;
  height: 30px;
}

.off span {
  color: var(--call-ground);
  background: var(--call-text);
}

.end span {
  background: var(--danger-solid);
  transform: rotate(135deg);
}

/* With a live picture, the words move onto dark panes at its edges. */
.pictured {
  --pane: color-mix(in srgb, var(--call-ground) 72%, transparent);
  --muted: var(--call-text);
  justify-content: space-between;
}

.pictured .remote {
  opacity: 1;
}

.pictured .avatar {
  display: none;
}

.call.pictured .hero {
  flex: none;
  gap: 0;
  align-items: start;
  align-self: start;
  max-width: calc(100% - min(108px, 30vw));
  margin-top: 16px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--pane);
  text-align: left;
}

.pictured .hero h1 {
  font-size: min(1.25rem, 7vw);
  -webkit-line-clamp: 2;
}

.call.pictured .hero p {
  font-size: min(0.9375rem, 6vw);
}

.pictured .controls {
  padding-top: 6px;
  border-radius: 24px;
  background: var(--pane);
}

@media (min-aspect-ratio: 1) {
  .remote {
    object-fit: contain;
  }

  .self ~ .hero {
    padding: 0 56px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .ringing .avatar::before {
    content: "";
    position: absolute;
    inset: 0;
    border-radius: 50%;
    box-shadow: inset 0 0 0 2px var(--primary);
    animation: ripple 1.6s ease-out infinite;
  }
}

@keyframes ripple {
  to {
    opacity: 0;
    transform: scale(1.5);
  }
}
