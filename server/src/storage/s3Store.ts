import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { OperatorError, type S3Config } from '../config/config';
import type { BlobStore } from './blobStore';

export async function s3Store(config: S3Config, folder: string): Promise<BlobStore> {
  const { bucket: Bucket, endpoint, region, accessKeyId, secretAccessKey } = config;
  const client = new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 120_000 },
    // The SDK's default sends chunked checksums, which many compatible stores do not take.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  await client.headBucket({ Bucket }).catch((error: Error) => {
    throw new OperatorError(`S3_BUCKET: cannot open "${Bucket}" (${error.name}). Check the bucket, endpoint and keys.`);
  });
  const at = (key: string): { Bucket: string; Key: string } => ({ Bucket, Key: `${folder}/${key}` });

  return {
    async put(key, content, bytes) {
      // The SDK would wait for ever for the rest of an upload that a device gave up on.
      const abandoned = new AbortController();
      content.once('error', (error) => abandoned.abort(error));
      await client
        .putObject({ ...at(key), Body: content, ContentLength: bytes }, { abortSignal: abandoned.signal })
        .catch((error: unknown) => {
          throw abandoned.signal.reason ?? error;
        });
    },
    async get(key, span) {
      try {
        const { Body, ContentLength } = await client.getObject({
          ...at(key),
          Range: span && `bytes=${span[0]}-${span[1] - 1}`,
        });
        return { content: Body as Readable, bytes: Number(ContentLength) };
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    remove: async (key) => void (await client.deleteObject(at(key))),
    async *keys(companyId) {
      const Prefix = companyId ? `${folder}/${companyId}/` : `${folder}/`;
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        for (const { Key } of page.Contents ?? []) yield String(Key).slice(folder.length + 1);
      }
    },
  };
}
