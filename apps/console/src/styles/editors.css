.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 32px;
}

.snippets {
  display: flex;
  flex-wrap: wrap;
  padding-inline: 4px;
  border-radius: var(--corner);
  background: var(--panel);
}

textarea {
  font: 0.9375rem/1.55 var(--mono);
  resize: vertical;
}

/* As wide as a common phone. */
.preview {
  max-width: 24.5rem;
  padding: 16px;
  border: var(--hairline);
  border-radius: var(--corner);
}

.preview > h2 {
  margin-bottom: 12px;
  color: var(--quiet);
  font:
    0.875rem system-ui,
    sans-serif;
}

.preview :is(article, blockquote, li) > * + *,
.preview li + li {
  margin-top: 12px;
}

.preview article > .subheading {
  margin-top: 24px;
}

.preview :is(ul, ol) {
  padding-left: 1.5rem;
}

.preview blockquote {
  padding-left: 12px;
  border-left: 2px solid var(--outline);
}

.preview video {
  display: block;
  width: 100%;
  border-radius: var(--corner);
}

.preview .answers {
  flex-direction: column;
  gap: 12px;
}

.formula.display {
  display: block;
  font-size: 1.25rem;
  text-align: center;
}

.plot svg {
  height: auto;
}

.broken {
  color: var(--wrong);
  font-size: 0.875rem;
}

.broken code {
  text-decoration: underline wavy;
}

@media (min-width: 72em) {
  .editor {
    grid-template-columns: minmax(0, 1fr) 24.5rem;
  }

  .preview {
    position: sticky;
    top: 16px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}
