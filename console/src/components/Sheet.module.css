.section {
  min-width: 0;
}

.sheet {
  overflow: clip;
  border: 1px solid var(--rule);
  border-radius: 6px;
  background: var(--sheet);
  container-type: inline-size;

  &[data-tabbed] {
    border-top-left-radius: 0;
  }
}

.head,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  padding: 0.75rem 1rem;
  border-bottom: 1px solid var(--rule);
}

.titles {
  flex: 1 1 10rem;
  min-width: 0;
}

.body {
  padding: 1rem;
}
