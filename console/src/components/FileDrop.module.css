.drop {
  border: 1px dashed var(--outline);
  background: var(--sheet);

  &:hover,
  &:active,
  &[data-accept] {
    border-color: var(--accent);
    background: var(--pressed);
    color: var(--ink);
  }
}
