import { object } from 'valibot';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { orElse } from './fieldSchemas';
import { readRecords } from './reading';
import { writeRecords } from './writing';

/** One record under one key: a store with `load`, `update` and `forget`. A damaged field falls back alone. */
export function createStoredValue(key, fields, initial) {
  const schema = object(
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        field.fallback ? field : orElse(field, initial[name]),
      ]),
    ),
  );
  const useValue = create(() => initial);
  let edits = {};

  function update(changes) {
    const next = { ...useValue.getState(), ...changes };
    if (shallow(next, useValue.getState())) return;
    edits = { ...edits, ...changes };
    writeRecords(key, [next]);
    useValue.setState(next);
  }

  async function load() {
    const records = await readRecords(key, schema);
    if (!records) return;
    useValue.setState(records[0] ?? initial);
    // Changes made while the key was unreadable go on top of what it held.
    if (Object.keys(edits).length === 0) return;
    useValue.setState(edits);
    writeRecords(key, [useValue.getState()]);
  }

  function forget() {
    edits = {};
    useValue.setState(initial, true);
  }

  return Object.assign(useValue, { key, load, update, forget });
}

/** A list of records that `idField` tells apart: a store of `{ items }` with ways to change it. */
export function createStoredList(key, schema, idField) {
  const useList = create(() => ({ items: [] }));
  const current = () => useList.getState().items;

  function replace(items) {
    if (JSON.stringify(items) === JSON.stringify(current())) return;
    writeRecords(key, items);
    useList.setState({ items });
  }

  // A Map keeps an id's first place and its last value.
  const merged = (items) => [...new Map(items.map((item) => [item[idField], item])).values()];

  async function load() {
    const records = await readRecords(key, schema);
    if (!records) return;
    const addedWhileUnreadable = current();
    useList.setState({ items: merged([...records, ...addedWhileUnreadable]) });
    if (addedWhileUnreadable.length > 0) writeRecords(key, current());
  }

  return Object.assign(useList, {
    key,
    load,
    replace,
    put: (item) => replace(merged([...current(), item])),
    remove: (id) => replace(current().filter((item) => item[idField] !== id)),
    forget: () => useList.setState({ items: [] }),
  });
}
