.panes {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  height: max(26rem, 100dvh - 13rem);
}

.list,
.conversation {
  display: flex;
  flex-direction: column;
}

@container (width < 48rem) {
  .panes[data-open] .list,
  .panes:not([data-open]) .conversation {
    display: none;
  }
}

@container (width >= 48rem) {
  .panes {
    grid-template-columns: 20rem minmax(0, 1fr);
    height: max(26rem, 100dvh - 10.5rem);
  }

  .list {
    border-right: 1px solid var(--rule);
  }

  .back {
    display: none;
  }
}

.centred {
  margin: auto;
}

.threads {
  position: relative;
  overflow-y: auto;

  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
}

.thread {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 0 0.5rem;
  padding: 0.75rem 1rem;
  border-bottom: 1px solid var(--rule);
  color: var(--muted);
  font-size: 0.875rem;
  text-decoration: none;
  outline-offset: -2px;

  > * {
    overflow: hidden;
    margin: 0;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  b {
    color: var(--ink);
    font-size: 1rem;
    font-weight: 600;
  }

  time,
  > div {
    display: flex;
    justify-content: flex-end;
  }

  p {
    grid-column: 1 / -1;
    margin-top: 0.25rem;
  }

  &[data-unread] p {
    color: var(--ink);
    font-weight: 600;
  }

  &:hover,
  &[aria-current] {
    background: var(--pressed);
  }

  &[aria-current] {
    box-shadow: inset 4px 0 var(--accent);
  }
}

.head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0.5rem;
  padding: 0.75rem 1rem;
  border-bottom: 1px solid var(--rule);
}

.who {
  flex: 1 1 12rem;
  min-width: 0;
}

/* Reversed, it opens at the latest message and stays there as others arrive. */
.log {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  background: var(--ground);
  outline-offset: -2px;

  > div {
    display: flex;
    flex-direction: column;
    gap: 0.5rem;
    padding: 1rem;
  }
}

.day {
  margin: 0.5rem 0 0;
  text-align: center;
}

.message {
  align-self: flex-start;
  max-width: min(86%, 36rem);
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--rule);
  border-radius: 0 6px 6px;
  background: var(--sheet);

  header {
    color: var(--muted);
    font-size: 0.75rem;
  }

  b {
    margin-right: 0.25rem;
    font-weight: 600;
  }

  p {
    margin: 0;
    white-space: pre-wrap;
  }

  &[data-from='host'] {
    align-self: flex-end;
    border-color: var(--accent);
    border-radius: 6px 0 6px 6px;
    background: var(--accent);

    &,
    header {
      color: var(--on-accent);
    }
  }
}

.foot {
  padding: 0.75rem 1rem;
  border-top: 1px solid var(--rule);
}

.reply {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 0.5rem;
}
