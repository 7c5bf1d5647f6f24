.list {
  margin: 0;
  padding: 0;
  list-style: none;

  &:empty,
  &:not(:empty) + .empty {
    display: none;
  }
}

.row {
  & + & {
    border-top: 1px solid var(--rule);
  }

  a {
    display: flex;
    align-items: center;
    gap: 1rem;
    padding: 0.75rem 1rem;
    color: inherit;
    outline-offset: -2px;
    text-decoration: none;

    &:hover,
    &:active {
      background: var(--pressed);
    }
  }
}

.count {
  flex: none;
  min-width: 3.25rem;
  padding: 0 0.5rem;
  border-radius: 6px;
  font-size: 1.125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 2.5rem;
  text-align: center;
}

.words {
  display: grid;
  flex: 1;
  min-width: 0;

  b {
    font-weight: 600;
  }

  span {
    overflow: hidden;
    color: var(--muted);
    font-size: 0.875rem;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
