.ground {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  align-content: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 1.5rem 1rem 8vh;
}

.tabs {
  display: flex;
  justify-content: flex-end;
  gap: 0.25rem;
  padding-right: 1.5rem;

  span {
    width: 2.75rem;
    height: 0.75rem;
    border-radius: 8px 8px 0 0;
  }
}

.spine {
  --muted: var(--on-spine-muted);
  padding: 1.25rem 1.5rem;
  border-radius: 6px 6px 0 0;
  background: var(--spine);
  color: var(--on-spine);
}

.sheet {
  padding: 1.5rem;
  border: 1px solid var(--rule);
  border-top: 0;
  border-radius: 0 0 6px 6px;
  background: var(--sheet);
}
