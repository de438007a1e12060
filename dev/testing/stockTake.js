import { screen } from '@testing-library/react-native';

import { FakeServer } from './FakeServer';
import { BEARING, BIN_B07 } from './fixtures';
import { pressButton } from './renderApp';

/** Finds the line of `item` on Stock-take. `status` is a part of its name, such as "3 pcs, Counted". */
export function queryLine(item, status = '') {
  return screen.queryByLabelText(`, ${item.number}, ${status}`, {
    exact: false,
  });
}

export function pressLine(item) {
  return pressButton(new RegExp(`, ${item.number}, `));
}

export function openKeypad(item) {
  return pressButton(`Enter the count of item ${item.number}`);
}

export async function pressButtons(names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Creates a server whose bin B-07 holds one piece each of its `lineCount` items. */
export function createServerWithLargeBin(lineCount) {
  const server = new FakeServer();
  server.items = Array.from({ length: lineCount }, (_value, index) => ({
    ...BEARING,
    id: `item-${index}`,
    number: `N-${index}`,
  }));
  server.stock = {
    [BIN_B07.id]: Object.fromEntries(server.items.map(({ id }) => [id, 1])),
  };
  return server;
}
