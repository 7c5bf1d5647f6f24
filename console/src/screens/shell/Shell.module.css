.shell {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.spine {
  --wash: color-mix(in srgb, var(--on-spine) 12%, var(--spine));
  display: flex;
  flex-direction: column;
  background: var(--spine);
  color: var(--on-spine);

  :focus-visible {
    outline-color: currentColor;
    outline-offset: -4px;
  }
}

.skip {
  position: absolute;
  z-index: 1;
  height: var(--control);
  margin: 0.5rem;
  padding: 0 1rem;
  border: 0;
  border-radius: 6px;
  background: var(--sheet);
  color: var(--accent);
  font-weight: 600;

  &:not(:focus) {
    clip-path: inset(50%);
  }
}

.top {
  display: flex;
  align-items: center;
  padding: 0.25rem 0.5rem;
}

.company {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.75rem;
  min-width: 0;
  padding: 0.5rem;
  border: 0;
  border-radius: 6px;
  background: none;
  color: inherit;
  text-align: left;
}

button.company,
.burger {
  color: inherit;
  cursor: pointer;

  &:hover,
  &:active {
    background: var(--wash);
  }
}

.fold {
  display: none;
  flex: 1;
  flex-direction: column;
  gap: 1rem;

  [data-unfolded] > & {
    display: flex;
  }
}

.links {
  display: grid;
  gap: 2px;
  padding-left: 0.5rem;
}

/* The open page is an index tab, cut from the same ground as the page. */
.link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  width: 100%;
  min-height: var(--control);
  padding: 0 1rem 0 0.75rem;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: none;
  color: var(--on-spine-muted);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &:hover,
  &:active {
    background: var(--wash);
    color: var(--on-spine);
  }

  &[aria-current] {
    background: var(--ground);
    color: var(--accent);

    .count {
      background: var(--accent);
      color: var(--on-accent);
    }
  }
}

.count {
  min-width: 1.375rem;
  margin-left: auto;
  padding: 0 0.375rem;
  border-radius: 4px;
  background: var(--on-spine);
  color: var(--spine);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.25rem;
  text-align: center;
}

.account {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.25rem;
  margin-top: auto;
  padding: 1rem 0 0.5rem 0.5rem;
  border-top: 1px solid var(--wash);
  color: var(--on-spine-muted);
}

.main {
  flex: 1;
  min-width: 0;
}

.content {
  padding: 1.5rem 1rem 3rem;
}

.offline {
  position: sticky;
  top: 0;
  z-index: 10;

  p {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 0.5rem;
    margin: 0;
    padding: 0.5rem 1rem;
    background: var(--warning-wash);
    color: var(--warning);
    font-size: 0.875rem;
    font-weight: 600;
  }
}

@media screen and (min-width: 56em) {
  .shell {
    padding-left: 14.5rem;
  }

  .spine {
    position: fixed;
    inset: 0 auto 0 0;
    width: 14.5rem;
    overflow-y: auto;
  }

  .top {
    padding-block: 1.25rem;
  }

  .burger {
    display: none;
  }

  .fold {
    display: flex;
  }

  .content {
    padding: 2rem 2rem 3rem;
  }
}

@media print {
  .content {
    padding: 0;
  }
}
