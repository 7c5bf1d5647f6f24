.enclosure {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 0.5rem;
  padding-left: 0.75rem;
  border-left: 4px solid;
  font-size: 0.875rem;
}

.bar {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0.5rem;
  margin-top: -1.5rem;
  padding-block: 1rem;
  background: var(--ground);
}

.progress {
  flex: 1;
  min-height: var(--control);
}
