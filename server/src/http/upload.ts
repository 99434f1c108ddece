import { finished } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { limits } from '#contract/limits';
import { invalidField, Refused } from '../refusal';
import { Gate } from './gate';

interface Form {
  fields: Map<string, unknown>;
  file?: Buffer;
}

const formLimits = { fileSize: limits.maxPhotoBytes, files: 1, fields: 10, fieldSize: 2_000 };
/** The form's other parts get the room of an ordinary body. */
const maxFormBytes = limits.maxPhotoBytes + limits.maxBodyBytes;

const tooLarge = (name: string): Refused =>
  new Refused({
    code: 'INVALID_REQUEST',
    reason: 'too_large',
    fields: { [name]: `Must be one file of at most ${limits.maxPhotoBytes} bytes` },
  });

const incomplete = (): Refused => invalidField('body', 'Must be a complete multipart form');

async function readForm(request: FastifyRequest, fileField: string): Promise<Form> {
  const form: Form = { fields: new Map() };
  try {
    for await (const part of request.parts({ limits: formLimits })) {
      if (part.type === 'field') form.fields.set(part.fieldname, part.value);
      else if (part.fieldname === fileField) form.file = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw tooLarge(fileField);
    throw incomplete();
  }
  return form;
}

/** The parser would read on for as long as the sender sends, and wait for ever on one that left. */
function whenUnreadable(request: FastifyRequest, fileField: string): Promise<never> {
  return new Promise((_resolve, reject) => {
    finished(request.raw).catch(() => reject(incomplete()));
    let bytes = 0;
    request.raw.on('data', (chunk: Buffer) => {
      bytes += chunk.length;
      if (bytes > maxFormBytes) reject(tooLarge(fileField));
    });
  });
}

/** Reads forms that have one file. They are held in memory, so only a few at once, one a member. */
export class Uploads {
  private readonly gate = new Gate(limits.maxParallelUploads);
  private readonly senders = new Set<string>();

  async read(
    request: FastifyRequest,
    sender: string,
    fileField: string,
    use: (fields: object, file: Buffer) => unknown,
  ): Promise<unknown> {
    if (Number(request.headers['content-length']) > maxFormBytes) throw tooLarge(fileField);
    if (this.senders.has(sender)) throw new Refused({ code: 'RATE_LIMITED', retryAfterSeconds: 5 });

    this.senders.add(sender);
    return this.gate
      .pass(async () => {
        const { fields, file } = await Promise.race([
          readForm(request, fileField),
          whenUnreadable(request, fileField),
        ]);
        if (!file) throw invalidField(fileField, 'Must be a file');
        return use(Object.fromEntries(fields), file);
      })
      .finally(() => this.senders.delete(sender));
  }
}
