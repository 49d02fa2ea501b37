/* The values of LOOK.md. Lengths are in rem, so that they follow the reader's text size. */
:root {
  color-scheme: light dark;
  --page: #ffffff;
  --panel: #f2f5f8;
  --ink: #14202e;
  --quiet: #4f5d6e;
  --rule: #d9e0e7;
  --outline: #77859a;
  --accent: #1447b8;
  --right: #146c3a;
  --wrong: #b3261e;

  --serif: 'Source Serif 4', Georgia, serif;
  --mono: ui-monospace, Menlo, Consolas, monospace;
  --corner: 6px;
  --target: 2.75rem;
  --column: 42.5rem;
  --hairline: 1px solid var(--rule);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #12171c;
    --panel: #1c242c;
    --ink: #ecf0f3;
    --quiet: #a5b1bd;
    --rule: #2f3a45;
    --outline: #76838f;
    --accent: #8fb4ff;
    --right: #6fd49a;
    --wrong: #ff9d94;
  }
}
