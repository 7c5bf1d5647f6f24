.tabs {
  position: relative;
  z-index: 1;
  display: flex;
  gap: 0.25rem;
  margin-bottom: -1px;
  overflow-x: auto;
  scrollbar-width: none;
}

.tab {
  flex: none;
  height: var(--control);
  padding: 0 1rem;
  border: 1px solid var(--rule);
  border-radius: 8px 8px 0 0;
  background: color-mix(in srgb, currentColor 5%, var(--ground));
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;

  &:hover,
  &:active {
    background: color-mix(in srgb, var(--sheet) 60%, var(--ground));
  }

  &:focus-visible {
    outline-offset: -3px;
  }

  &[aria-pressed='true'] {
    border-bottom-color: var(--sheet);
    background: linear-gradient(currentColor 3px, var(--sheet) 3px);
    color: var(--accent);
  }
}

.count {
  margin-left: 0.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 400;
}
