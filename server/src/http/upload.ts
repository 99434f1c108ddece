import type { FastifyRequest } from 'fastify';
import { limits } from '#contract/limits';
import { invalidField, Refused } from '../refusal';
import { Gate } from './gate';

const uploads = new Gate(limits.maxParallelUploads);
const formLimits = { fileSize: limits.maxPhotoBytes, files: 1, fields: 10, fieldSize: 2_000 };

const tooLarge = (name: string): Refused =>
  new Refused({
    code: 'INVALID_REQUEST',
    reason: 'too_large',
    fields: { [name]: `Must be one file of at most ${limits.maxPhotoBytes} bytes` },
  });

async function readForm(request: FastifyRequest, fileField: string): Promise<FormParts> {
  const form: FormParts = { fields: new Map() };
  try {
    for await (const part of request.parts({ limits: formLimits })) {
      if (part.type === 'field') form.fields.set(part.fieldname, part.value);
      else if (part.fieldname === fileField) form.file = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw tooLarge(fileField);
    throw invalidField('body', 'Must be a complete multipart form');
  }
  return form;
}

interface FormParts {
  fields: Map<string, unknown>;
  file?: Buffer;
}

/** Reads a form with one file, and holds one of the few upload places until `use` is done. */
export function readUpload(
  request: FastifyRequest,
  fileField: string,
  use: (fields: object, file: Buffer) => unknown,
): Promise<unknown> {
  // Before a byte is read. The form's other parts get the room of an ordinary body.
  if (Number(request.headers['content-length']) > limits.maxPhotoBytes + limits.maxBodyBytes) {
    throw tooLarge(fileField);
  }
  return uploads.pass(async () => {
    const { fields, file } = await readForm(request, fileField);
    if (!file) throw invalidField(fileField, 'Must be a file');
    return use(Object.fromEntries(fields), file);
  });
}
