import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { components } from '@/api/schema';
import type { Language } from '@/domain/settings/settings';

// The text is spoken, so a JSON body of another shape must be an error.
const descriptionSchema: z.ZodType<components['schemas']['Description']> = z.object({
  text: z.string(),
});

/** Returns the server's sentences about `jpeg`; empty when it has nothing to add. */
export async function requestDescription(
  httpClient: AxiosInstance,
  { jpeg, language, signal }: { jpeg: Uint8Array; language: Language; signal: AbortSignal },
): Promise<string> {
  // axios sends a view's whole underlying buffer, so the view is copied.
  const response = await httpClient.post('/describe', new Uint8Array(jpeg).buffer, {
    headers: { 'Content-Type': 'image/jpeg' },
    params: { language },
    signal,
  });
  return descriptionSchema.parse(response.data).text;
}
