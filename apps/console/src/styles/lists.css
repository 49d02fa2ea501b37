.entries {
  padding: 0;
  list-style: none;
}

h2 + .entries {
  margin-top: 4px;
}

.entries > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding-block: 8px;
  border-bottom: var(--hairline);
}

.entries > li:first-child {
  border-top: var(--hairline);
}

.number {
  min-width: 1.5rem;
  color: var(--accent);
  font: 600 1.125rem var(--serif);
  text-align: right;
}

.margin {
  align-self: start;
  min-width: 5.5rem;
}

.entry-title {
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
}

a.entry-title:hover {
  text-decoration: underline;
}

/* The whole entry opens it, not only its title. */
.grow:has(a.entry-title) {
  position: relative;
  align-content: center;
  min-height: var(--target);
}

a.entry-title::after {
  position: absolute;
  inset: 0;
  content: '';
}

.tools {
  display: flex;
  margin-left: auto;
}

.earlier {
  margin-top: 8px;
  color: var(--quiet);
}

.answers {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 24px;
}

.answers .formula {
  font-size: 1rem;
}

.entries .answers {
  flex: 1 1 16rem;
  min-width: 0;
  color: var(--quiet);
}

.answers > * {
  max-width: 100%;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 8px;
  border-bottom: var(--hairline);
  text-align: left;
}

th {
  background: var(--panel);
}

.list-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
}

@media (max-width: 40em) {
  th,
  td {
    padding-inline: 4px;
    font-size: 0.875rem;
  }

  .entries .answers {
    flex-basis: 100%;
    padding-left: calc(var(--target) + 12px);
  }

  .margin {
    flex-basis: 100%;
  }
}
