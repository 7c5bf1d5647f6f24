import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis } from 'lucide-react';

/**
 * A row's actions. Items that are false are left out.
 * @param {{ label: string, items: (false | { label: string, onClick: () => void, danger?: boolean })[] }} props
 */
export function RowMenu({ label, items }) {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={label}>
          <Ellipsis size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {items.map(
          (item) =>
            item && (
              <Menu.Item key={item.label} c={item.danger ? 'danger' : undefined} onClick={item.onClick}>
                {item.label}
              </Menu.Item>
            ),
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
