header {
  display: flex;
  align-items: center;
  margin: 0 -20px;
  padding: 0 20px;
  border-bottom: 1px solid var(--border);
}

header h1 {
  margin: 16px 0;
  font-size: min(1.375rem, 8vw);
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

li bdi {
  flex: 1;
  text-align: left;
}

li button > svg,
.directory p {
  color: var(--muted);
}

.directory p {
  padding: 20px 0;
  text-align: center;
}

.gates {
  display: grid;
  gap: 4px;
}

.gates h2,
.gates .note {
  margin-bottom: 8px;
}

.gates button {
  min-height: 76px;
}

/* Its line is always there, so that a result moves no other gate under a thumb. */
.gates [role="status"] {
  min-height: 1.6em;
  color: var(--muted);
  font-weight: 600;
  text-align: center;
}

.gates p.good {
  color: var(--success-text);
}

.gates p.bad {
  color: var(--danger-text);
}

/* Under an invitation's buttons, the unit is no more than Call's caption. */
.gates + .hero {
  justify-content: end;
  gap: 2px;
  padding: 0;
}

.gates + .hero .avatar {
  display: none;
}

.gates + .hero h2 {
  font-size: 1.125rem;
}
