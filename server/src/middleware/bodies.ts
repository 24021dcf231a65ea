import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { LIMITS } from '@hvac/core/protocol/limits';
import { pack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import express, { type Request, type Response } from 'express';
import type { Blob } from '../storage/blobStore';
import { Refusal } from '../refusal';
import { unpackUntrusted } from './input';

/** JSON is for people with curl. It cannot carry a record, so it never needs to be large. */
const readJson = promisify(express.json({ limit: '256kb', inflate: false }));

/** Returns the function that reads a MessagePack or JSON body of at most that size. */
export function bodyReader(limit: number): (request: Request, response: Response) => Promise<unknown> {
  const readPacked = promisify(express.raw({ type: WIRE_TYPE, limit, inflate: false }));
  return async (request, response) => {
    // The parsers would read the whole of an oversized body before they refused it.
    if (Number(request.headers['content-length']) > limit) throw new Refusal('tooLarge');
    await (request.is(WIRE_TYPE) ? readPacked : readJson)(request, response);
    return Buffer.isBuffer(request.body) ? unpackUntrusted(request.body) : request.body;
  };
}

export function incomingFile(request: Request): Blob {
  const bytes = Number(request.headers['content-length']);
  if (!(bytes > 0)) throw new Refusal('invalid', 'Send the file as the body, with its Content-Length.');
  if (bytes > LIMITS.fileBytes) throw new Refusal('tooLarge');
  return { content: request, bytes };
}

/** A reply that writes itself. */
export type RawReply = (response: Response) => void | Promise<void>;

export function fileReply({ content, bytes }: Blob): RawReply {
  return (response) =>
    pipeline(content, response.set({ 'Content-Type': 'application/octet-stream', 'Content-Length': bytes }));
}

/** Packs `fields` and a last field, `records`, whose items are packed already. */
export function recordsReply(fields: object, packed: Uint8Array[]): RawReply {
  const head = pack({ ...fields, records: [] });
  const listHeader = Buffer.of(0xdd, 0, 0, 0, 0);
  listHeader.writeUInt32BE(packed.length, 1);
  return (response) => void response.type(WIRE_TYPE).end(Buffer.concat([head.subarray(0, -1), listHeader, ...packed]));
}

export function send(request: Request, response: Response, body: object): void {
  if (request.headers.accept?.includes(WIRE_TYPE)) response.type(WIRE_TYPE).end(pack(body));
  else response.json(body);
}

/** Bytes become base64 in a JSON reply. */
export function jsonReplacer(this: Record<string, unknown>, key: string, value: unknown): unknown {
  const original = this[key];
  return original instanceof Uint8Array ? Buffer.from(original).toString('base64') : value;
}
