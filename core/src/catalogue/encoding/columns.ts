/**
 * A lossless encoding of any JSON value, for lists of records that repeat themselves.
 *
 * Each path in the value (`[].art.vessel`) is a column. Walking the value depth-first gives one
 * token per node: a scalar, an array's length or an object's keys. A token that its column has not
 * seen goes to `literals`; a repeated one costs one character. An id, its titles and its aliases
 * therefore stay side by side in `literals`, where deflate finds what they share.
 */
export interface Columns {
  literals: Token[];
  /** One character per token, for each column in the order in which the walk first reaches it. */
  symbols: string[];
}

/** `[3]` stands for an array of three items, and `{ keys }` for an object. */
type Token = string | number | boolean | null | [length: number] | { keys: string[] };

/** The first character that JSON does not escape. The next ones are a column's token indexes. */
const NEW_TOKEN_CODE = '#'.charCodeAt(0);
const MAX_CODE = 0xffff;

interface ColumnWriter {
  symbols: string;
  codesByToken: Map<string, number>;
  /** By key; an array's items are under `null`. */
  children: Map<string | null, ColumnWriter>;
}

/** Returns a column's next value. */
type ColumnReader = () => unknown;

const listChildren = (value: object): [string | null, unknown][] =>
  Array.isArray(value)
    ? value.map((item) => [null, item])
    : Object.entries(value).filter(([, child]) => child !== undefined);

export const encodeColumns = (root: unknown): Columns => {
  const literals: Token[] = [];
  const columns: ColumnWriter[] = [];

  const createColumn = (): ColumnWriter => {
    const column = { symbols: '', codesByToken: new Map(), children: new Map() };
    columns.push(column);
    return column;
  };

  const writeToken = (token: Token, column: ColumnWriter): void => {
    const tokenText = JSON.stringify(token);
    const code = column.codesByToken.get(tokenText);
    column.symbols += String.fromCharCode(code ?? NEW_TOKEN_CODE);
    if (code !== undefined) return;
    literals.push(token);
    const nextCode = NEW_TOKEN_CODE + 1 + column.codesByToken.size;
    if (nextCode <= MAX_CODE) column.codesByToken.set(tokenText, nextCode);
  };

  const writeValue = (value: unknown, column: ColumnWriter): void => {
    if (typeof value !== 'object' || value === null) {
      writeToken((value ?? null) as Token, column);
      return;
    }
    const children = listChildren(value);
    const keys = children.map(([key]) => String(key));
    writeToken(Array.isArray(value) ? [value.length] : { keys }, column);
    for (const [key, child] of children) {
      const childColumn = column.children.get(key) ?? createColumn();
      column.children.set(key, childColumn);
      writeValue(child, childColumn);
    }
  };

  writeValue(root, createColumn());
  return { literals, symbols: columns.map(({ symbols }) => symbols) };
};

/** Throws when `symbols` and `literals` do not belong together. */
export const decodeColumns = ({ literals, symbols }: Columns): unknown => {
  let literalIndex = 0;
  let columnIndex = 0;

  // An array's or object's token becomes a function once, so a repeated token costs no look-up.
  const createReader = (): ColumnReader => {
    const columnSymbols = symbols[columnIndex++] ?? '';
    const children = new Map<string | null, ColumnReader>();
    const values: unknown[] = [];
    let symbolIndex = 0;

    const getChild = (key: string | null): ColumnReader => {
      const child = children.get(key) ?? createReader();
      children.set(key, child);
      return child;
    };

    const createArrayReader = (length: number): ColumnReader => {
      if (length === 0) return () => [];
      const readItem = getChild(null);
      return () => {
        const items: unknown[] = [];
        for (let index = 0; index < length; index += 1) items[index] = readItem();
        return items;
      };
    };

    const createRecordReader = (keys: string[]): ColumnReader => {
      // Filled during the first read, because columns are numbered in depth-first order.
      const fieldReaders: ColumnReader[] = [];
      return () => {
        const record: Record<string, unknown> = {};
        for (let index = 0; index < keys.length; index += 1) {
          const key = keys[index] as string;
          fieldReaders[index] ??= getChild(key);
          record[key] = (fieldReaders[index] as ColumnReader)();
        }
        return record;
      };
    };

    const readLiteral = (): unknown => {
      const token = literals[literalIndex++];
      if (typeof token !== 'object' || token === null) return token;
      return Array.isArray(token) ? createArrayReader(token[0]) : createRecordReader(token.keys);
    };

    return () => {
      const code = columnSymbols.charCodeAt(symbolIndex++);
      const index = code === NEW_TOKEN_CODE ? values.push(readLiteral()) : code - NEW_TOKEN_CODE;
      const value = values[index - 1];
      if (value === undefined) throw new Error(`Symbol code ${code} refers to no token`);
      return typeof value === 'function' ? value() : value;
    };
  };

  return createReader()();
};
