* {
  box-sizing: border-box;
  margin: 0;
}

html {
  scroll-padding-bottom: 6rem;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.4375 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  font: 600 1.375rem/1.25 var(--serif);
}

h1 {
  font-size: 1.75rem;
}

.subheading {
  font-size: 1.125rem;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1:focus {
  outline: none;
}

code,
pre {
  font: 0.875rem/1.5 var(--mono);
}

pre {
  padding: 12px;
  border-radius: var(--corner);
  background: var(--panel);
  white-space: pre-wrap;
}

summary {
  padding-block: 0.66rem;
  color: var(--accent);
  cursor: pointer;
}

details > :not(summary) {
  margin-bottom: 12px;
}

.quiet,
.caption {
  color: var(--quiet);
}

.caption {
  font-size: 0.875rem;
  line-height: 1.36;
}

.wrong {
  color: var(--wrong);
}

/* Read by screen readers, and not drawn. */
.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack,
.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

:is(.stack, .page) > .button {
  align-self: start;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row.end {
  justify-content: end;
}

.grow {
  flex: 1 1 11rem;
  min-width: 0;
}

.column {
  max-width: var(--column);
}

.panel {
  padding: 16px;
  border-radius: var(--corner);
  background: var(--panel);
}

.empty {
  display: grid;
  gap: 8px;
  padding: 48px 16px;
  color: var(--quiet);
  text-align: center;
}

.empty h2 {
  color: var(--ink);
}

.icon {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
}

.formula {
  font-size: 1.125rem;
}

.tex {
  font-size: 1.0625rem;
}

:is(.formula, .tex, .plot) svg {
  max-width: 100%;
}
