.bars {
  position: relative;
  display: flex;
  gap: 0.375rem;
  height: 8rem;
  margin: 1.75rem 0 0.5rem;
  padding: 0;
  border-top: 1px dashed var(--rule);
  border-bottom: 1px solid var(--outline);
  list-style: none;

  &::before {
    position: absolute;
    bottom: 100%;
    color: var(--muted);
    content: attr(data-top) / '';
    font-size: 0.75rem;
  }

  li {
    display: flex;
    flex: 1;
    align-items: flex-end;
  }

  .sent {
    display: flex;
    flex: 1;
    align-items: flex-end;
    min-height: 3px;
    overflow: hidden;
    border-bottom: 0;
    border-radius: 3px 3px 0 0;
  }

  .opened {
    flex: 1;
  }
}

.sent {
  border: 1px solid var(--accent);
  background: var(--accent-wash);
}

.opened {
  background: var(--accent);
}

.foot {
  display: flex;
  justify-content: space-between;
  color: var(--muted);
  font-size: 0.75rem;
}

.key {
  display: flex;
  align-items: center;
  gap: 0.25rem;

  i {
    width: 0.625rem;
    height: 0.625rem;
    margin-left: 0.5rem;
    border-radius: 2px;
  }
}
