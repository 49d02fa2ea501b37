/** Props that make a view one picture for a screen reader. On the web its plain text becomes `data-formula`. */
export const labelled = (spoken: string, text: string): object => ({
  accessible: true,
  role: 'img',
  'aria-label': spoken,
  dataSet: { formula: text },
});
