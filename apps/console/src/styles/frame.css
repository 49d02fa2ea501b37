.wordmark {
  display: grid;
}

.wordmark strong {
  font: 600 1.125rem/1.25 var(--serif);
}

.doorway {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 32px;
  max-width: 28rem;
  margin: auto;
  padding: clamp(16px, 12vh, 120px) 16px 32px;
}

.doorway header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-bottom: 16px;
  border-bottom: var(--hairline);
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  background: var(--panel);
}

.sidebar .wordmark {
  padding-inline: 8px;
}

.sidebar nav,
.sidebar-end {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.sidebar a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  padding-inline: 8px;
  border-radius: var(--corner);
  color: var(--quiet);
  text-decoration: none;
}

.sidebar a:hover {
  color: var(--ink);
}

.sidebar a[aria-current] {
  background: var(--page);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--accent);
}

.count {
  margin-left: auto;
  padding-inline: 8px;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--page);
  font-size: 0.875rem;
  font-weight: 600;
}

.frame > main {
  min-width: 0;
  max-width: 76rem;
  padding: 24px 16px;
}

.page-head {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 8px;
}

.page-head > div {
  min-width: 0;
}

.page-head p {
  max-width: var(--column);
  margin-top: 4px;
}

.back {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: var(--target);
  margin-top: -12px;
  text-decoration: none;
}

.action-bar {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding-block: 12px;
  border-top: var(--hairline);
  background: var(--page);
}

/* On a low screen, or with large text, a fixed bar would cover most of the page. */
@media (min-height: 30em) {
  .action-bar {
    position: sticky;
    z-index: 1;
    bottom: 0;
  }
}

@media (max-width: 55.99em) {
  .sidebar {
    gap: 4px;
    padding: 12px 8px 8px;
    font-size: 0.875rem;
  }

  .sidebar-end {
    padding-top: 4px;
    border-top: var(--hairline);
  }

  .page-head .button {
    flex-grow: 1;
    padding-inline: 8px;
  }

  .sidebar .icon {
    display: none;
  }
}

@media (min-width: 56em) {
  .frame {
    display: grid;
    grid-template-columns: 15rem 1fr;
  }

  .sidebar {
    position: sticky;
    top: 0;
    gap: 24px;
    height: 100vh;
    padding-top: 36px;
    overflow-y: auto;
  }

  .sidebar nav,
  .sidebar-end {
    flex-flow: column nowrap;
  }

  .sidebar-end {
    margin-top: auto;
  }

  .frame > main {
    padding: 32px;
  }
}
