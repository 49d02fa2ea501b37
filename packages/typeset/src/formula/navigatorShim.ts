// MathJax reads these two on import, and React Native's navigator has neither.
if (typeof navigator !== 'undefined') {
  for (const name of ['appVersion', 'userAgent']) {
    if (!(name in navigator)) Object.assign(navigator, { [name]: '' });
  }
}

export {};
