import { object } from 'valibot';
import { create } from 'zustand';
import { orElse } from './fieldSchemas';
import { readRecords } from './reading';
import { writeRecords } from './writing';

/** A store with `load` and `forget`, and its `save(state)`. That refuses, with false, until the key is read. */
function createSlice(key, schema, { stateOf, recordsOf }) {
  const useSlice = create(() => stateOf([]));
  let isRead = false;

  function hold(records) {
    isRead = true;
    useSlice.setState(stateOf(records), true);
  }

  async function load() {
    const records = await readRecords(key, schema);
    if (records && !isRead) hold(records);
  }

  function save(state) {
    if (!isRead) return false;
    if (JSON.stringify(state) === JSON.stringify(useSlice.getState())) return true;
    writeRecords(key, recordsOf(state));
    useSlice.setState(state);
    return true;
  }

  return [Object.assign(useSlice, { keys: [key], load, isRead: () => isRead, forget: () => hold([]) }), save];
}

/** One record under one key, changed with `update`. A damaged field falls back alone. */
export function createStoredValue(key, fields, initial) {
  const entries = Object.entries(fields).map(([name, field]) => [
    name,
    field.fallback ? field : orElse(field, initial[name]),
  ]);
  const [useValue, save] = createSlice(key, object(Object.fromEntries(entries)), {
    stateOf: ([record = initial]) => record,
    recordsOf: (record) => [record],
  });
  return Object.assign(useValue, { update: (changes) => save({ ...useValue.getState(), ...changes }) });
}

/** A list of records that `idField` tells apart: a store of `{ items }` with ways to change it. */
export function createStoredList(key, schema, idField) {
  // A Map keeps an id's first place and its last value.
  const merged = (items) => [...new Map(items.map((item) => [item[idField], item])).values()];
  const [useList, save] = createSlice(key, schema, {
    stateOf: (records) => ({ items: merged(records) }),
    recordsOf: ({ items }) => items,
  });
  const current = () => useList.getState().items;
  const replace = (items) => save({ items });
  return Object.assign(useList, {
    replace,
    put: (item) => replace(merged([...current(), item])),
    remove: (id) => replace(current().filter((item) => item[idField] !== id)),
  });
}
