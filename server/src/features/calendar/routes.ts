import { createHash } from 'node:crypto';
import { idSchema } from '@classbook/core/fields';
import {
  importChoiceSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_CALENDAR_BYTES,
  MAX_OCCURRENCES,
  undoneImportSchema,
  type ImportPreview,
} from '@classbook/core/imports/calendarImport';
import { feedStatusSchema, newFeedSchema } from '@classbook/core/imports/feed';
import { amountSchema } from '@classbook/core/money/schemas';
import { invalid } from '@classbook/core/refusal';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { withLock } from '../../database/scope';
import { datesQuery, type Dates } from '../../http/dates';
import type { App, Feature } from '../../http/feature';
import { spend, type Limit } from '../../http/limits';
import { takeBodiesAsBytes } from '../../http/rawBodies';
import { noContent } from '../../http/schemas';
import type { Parts } from '../../parts';
import { getStudio } from '../studios/store';
import { drawFeed, replaceFeed } from './feed';
import { addImported, previewImport, undoImport } from './importing';
import { deleteFeed, getFeedStatus } from './store';

const FILES: Limit = { of: 'calendar files', max: 60, minutes: 10 };

const importQuery = datesQuery.safeExtend({
  studioId: idSchema,
  rate: amountSchema.optional(),
  pastPaid: z.stringbool('Give pastPaid as true or false.').default(true),
});

/** The routes whose body is a calendar file. */
function fileRoutes(app: App, parts: Parts): void {
  // Tools label an .ics file in many ways, and its first line says what it is.
  takeBodiesAsBytes(app);

  async function read({ scope, body }: FastifyRequest, dates: Dates): Promise<ImportPreview> {
    if (!Buffer.isBuffer(body)) throw invalid('file', 'That file is empty. Choose an .ics file.');
    await spend(parts, FILES, scope.instructorId);
    return previewImport(scope, body, dates);
  }

  app.post(
    '/calendar/preview',
    {
      bodyLimit: MAX_CALENDAR_BYTES,
      schema: {
        description: 'Takes an .ics file as text/calendar and lists what it would add.',
        querystring: datesQuery,
        response: { 200: importPreviewSchema },
      },
    },
    (request) => read(request, request.query),
  );
  app.post(
    '/calendar/import',
    {
      bodyLimit: MAX_CALENDAR_BYTES,
      schema: {
        description: 'Takes an .ics file as text/calendar and adds its classes at one studio.',
        querystring: importQuery,
        response: { 200: importResultSchema },
      },
    },
    async (request) => {
      const { studioId, rate = null, pastPaid } = request.query;
      await getStudio(request.scope, studioId);
      const preview = await read(request, request.query);
      const groups = preview.groups.map(({ title, occurrences }) => ({
        type: 'studio' as const,
        studioId,
        rate,
        title,
        occurrences,
      }));
      // An Idempotency-Key's fingerprint would otherwise spell the whole file out as JSON.
      request.body = createHash('sha256')
        .update(request.body as Buffer)
        .digest('hex');
      return request.write((scope) => addImported(scope, { groups, pastPaid }, preview.reasons));
    },
  );
}

export const calendar: Feature = {
  open(app, parts) {
    app.get(
      '/calendar/feeds/:secret/classbook.ics',
      { schema: { params: z.object({ secret: z.string() }), produces: ['text/calendar'] } },
      async ({ params }, reply) => {
        const feed = await drawFeed(parts, params.secret);
        return reply
          .type('text/calendar; charset=utf-8')
          .headers({ 'cache-control': 'private, no-store', 'x-robots-tag': 'noindex' })
          .send(feed);
      },
    );
  },

  async signedIn(app, parts) {
    await app.register(async (files: App) => fileRoutes(files, parts));
    app.post(
      '/calendar/import/groups',
      {
        bodyLimit: 8 * 2 ** 20,
        schema: {
          description: 'Adds the groups chosen from a preview, each at its own studio.',
          body: importChoiceSchema,
          response: { 200: importResultSchema },
        },
      },
      (request) => request.write((scope) => addImported(scope, request.body)),
    );
    app.post(
      '/calendar/import/undo',
      {
        schema: {
          body: z.object({ ids: z.array(idSchema).max(MAX_OCCURRENCES) }),
          response: { 200: undoneImportSchema },
        },
      },
      (request) => request.write((scope) => undoImport(scope, request.body.ids)),
    );

    app.get('/calendar/feed', { schema: { response: { 200: feedStatusSchema } } }, ({ scope }) =>
      getFeedStatus(scope),
    );
    app.post(
      '/calendar/feed',
      { schema: { response: { 201: newFeedSchema } } },
      // Not request.write, whose receipt would keep the link's secret in the database.
      async ({ scope }, reply) =>
        reply.code(201).send(await withLock(scope, (own) => replaceFeed(own, parts.publicUrl()))),
    );
    app.delete(
      '/calendar/feed',
      { schema: { response: { 204: noContent } } },
      async (request, reply) => {
        await request.write(deleteFeed);
        return reply.code(204).send();
      },
    );
  },
};
