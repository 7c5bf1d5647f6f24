.row {
  display: grid;
  grid-template:
    'select file actions'
    'title title title'
    'type type type'
    'recipients recipients recipients'
    / 1.75rem minmax(0, 1fr) 6.5rem;
  align-items: start;
  gap: 0.5rem;
  padding: 0.25rem 1rem 1rem;

  &:not(:last-child) {
    border-bottom: 1px solid var(--rule);
  }

  &[data-selected] {
    background: var(--pressed);
  }
}

.head {
  display: none;
}

.select {
  display: grid;
  grid-area: select;
  align-items: center;
  height: var(--control);
  margin-left: -1rem;
  padding-left: 1rem;
  cursor: pointer;
}

.title {
  grid-area: title;
}

.type {
  grid-area: type;
}

.recipients {
  grid-area: recipients;
}

.refusal {
  grid-area: title / title / recipients / recipients;
  align-self: center;
}

.file {
  grid-area: file;
  align-self: center;
  overflow-wrap: anywhere;
}

.actions {
  display: flex;
  grid-area: actions;
  justify-content: flex-end;
  margin-right: -0.5rem;
  margin-left: -0.25rem;
}

@container (min-width: 48rem) {
  .row {
    grid-template:
      'select title type recipients actions'
      '. file file file .'
      / 1.5rem minmax(0, 4fr) 12.5rem minmax(0, 3fr) 6.5rem;
    row-gap: 0.25rem;
    padding: 0.75rem 1rem 0.5rem;
  }

  .head {
    display: grid;
    padding-block: 0.625rem 0.375rem;
  }
}
