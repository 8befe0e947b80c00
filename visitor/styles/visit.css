header {
  display: flex;
  align-items: center;
  margin: 0 -20px;
  padding: 0 20px;
  border-bottom: 1px solid var(--border);
}

header h1 {
  margin: 16px 0;
  font-size: 1.375rem;
  -webkit-line-clamp: 2;
}

.back {
  margin-left: -16px;
  padding: 12px;
  color: var(--primary-text);
}

section h2 {
  font-size: 1.125rem;
}

.search {
  position: sticky;
  top: 0;
  margin: 0 -20px;
  padding: 10px 20px;
  background: var(--background);
}

ul {
  margin: 4px -20px 0;
  padding: 0;
  list-style: none;
}

li button {
  width: 100%;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
  border-radius: 0;
  outline-offset: -2px;
}

li bdi,
.gate span {
  flex: 1;
  text-align: left;
}

li button > svg,
.directory p,
.gate small {
  color: var(--muted);
}

.directory p {
  padding: 20px 0;
  text-align: center;
}

.gates {
  display: grid;
  gap: 10px;
}

.gate {
  min-height: 64px;
  border: 1px solid var(--primary);
  color: var(--primary-text);
  background: var(--surface);
  font-size: 1.125rem;
}

.gate:disabled {
  border-color: var(--border);
  color: var(--muted);
  opacity: 1;
}

/* Under an invitation's buttons, Call must stay on the first screen. */
.gates + .hero .avatar {
  display: none;
}

.gates + .hero h2 {
  font-size: 1.375rem;
}
