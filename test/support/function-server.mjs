// Serves the built functions as one Cloud Functions instance would: one process, concurrent
// requests. The emulator starts a process per concurrent request and has fixed settings.
import { pathToFileURL } from 'node:url';
import express from 'express';
import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

const usage = { reads: 0, writes: 0 };

/** As billed: one read per document, and one for a query with no result. */
const countDocuments = (result) => Math.max(1, result.length ?? result.size ?? 1);

const countReads = (prototype, methodName) => {
  const original = prototype[methodName];
  prototype[methodName] = async function (...parameters) {
    const result = await original.apply(this, parameters);
    usage.reads += countDocuments(result);
    return result;
  };
};

const countWrites = (methodName) => {
  const original = WriteBatch.prototype[methodName];
  WriteBatch.prototype[methodName] = function (...parameters) {
    usage.writes += 1;
    if (usage.writes === Number(process.env.CRASH_AT_WRITE)) process.exit(1);
    return original.apply(this, parameters);
  };
};

// DocumentReference.get calls Firestore.getAll, and every write goes through a WriteBatch.
countReads(Firestore.prototype, 'getAll');
countReads(Query.prototype, 'get');
countReads(Transaction.prototype, 'get');
countReads(Transaction.prototype, 'getAll');
for (const methodName of ['create', 'set', 'update', 'delete']) countWrites(methodName);

const functions = await import(pathToFileURL(process.argv[2]).href);

const server = express()
  .use(express.json({ limit: '32mb' }))
  .get('/usage', (_request, response) =>
    response.json({ ...usage, peakMemoryMib: process.resourceUsage().maxRSS / 1024 }),
  )
  .post('/:name{/:callable}', (request, response) =>
    functions[request.params.name](request, response),
  )
  .listen(0, '127.0.0.1', () => process.send(server.address().port));

process.on('disconnect', () => process.exit());
