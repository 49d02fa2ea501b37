button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: var(--target);
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--corner);
  background: var(--page);
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  background: var(--panel);
}

.button:active {
  background: var(--rule);
}

.button.primary {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--page);
}

.button.primary:is(:hover, :active) {
  background: var(--quiet);
}

.button.danger {
  border-color: currentColor;
  color: var(--wrong);
}

.button:is(.plain, .icon-only) {
  padding-inline: 8px;
  border-color: transparent;
  background: none;
  color: var(--quiet);
  font-weight: 400;
}

.button.icon-only {
  min-width: var(--target);
}

.button:is(.plain, .icon-only):hover {
  background: var(--rule);
  color: var(--ink);
}

.button[aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}

.field > label,
legend {
  padding: 0;
  font-weight: 600;
}

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
}

.fields > * {
  flex: 1 1 11rem;
  min-width: 0;
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  min-height: var(--target);
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--corner);
  background: var(--page);
}

input::placeholder {
  color: var(--quiet);
}

:is(input, textarea)[aria-invalid='true'] {
  border-color: var(--wrong);
  box-shadow: 0 0 0 1px var(--wrong);
}

input[type='checkbox'] {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--accent);
}

progress {
  width: 100%;
  accent-color: var(--accent);
}

.checkbox {
  display: flex;
  gap: 12px;
  min-height: var(--target);
  padding-block: 8px;
  cursor: pointer;
}

.checkbox .caption {
  display: block;
}

.tick {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  cursor: pointer;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 4px;
}

.choice {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice label {
  position: relative;
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--corner);
}

.choice label:hover {
  background: var(--panel);
}

.choice label:has(:checked) {
  border-color: var(--accent);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--accent);
  font-weight: 600;
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: var(--corner);
  appearance: none;
  cursor: pointer;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px;
  border-radius: var(--corner);
  background: var(--panel);
}

.notice > div {
  min-width: 0;
}

.tag {
  display: inline-block;
  padding: 0 8px;
  border: 1px solid;
  border-radius: var(--corner);
  color: var(--accent);
  font-size: 0.875rem;
  white-space: nowrap;
}

.tag.added {
  color: var(--right);
}

.tag.removed {
  color: var(--wrong);
}

dialog {
  width: min(36rem, 100vw - 32px);
  max-width: none;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: var(--corner);
  background: var(--page);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.excerpt {
  max-height: 40vh;
  overflow: auto;
}

.excerpt pre {
  padding: 0;
}

/* At the top, where it covers no button. It lets clicks through. */
.toast {
  position: fixed;
  z-index: 2;
  inset: 16px 16px auto;
  display: flex;
  gap: 8px;
  width: fit-content;
  margin-inline: auto;
  padding: 12px 16px;
  border-radius: var(--corner);
  background: var(--ink);
  color: var(--page);
  pointer-events: none;
}
