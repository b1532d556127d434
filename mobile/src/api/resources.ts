import { LIMITS, type Page } from '@nodmark/core';
import { z } from 'zod';
import type { Resource, Topic } from '../stores/cache.store';
import { call, send } from './client';

export function resource<T>(url: string, schema: z.ZodType<T>, ...topics: Topic[]): Resource<T> {
    return { key: url, topics, schema, fetch: () => call(schema, { url }) };
}

export interface PagedResource<Row> extends Resource<Page<Row>> {
    fetchMore(shown: Page<Row>): Promise<Page<Row>>;
}

export function pagedResource<Row>(url: string, rowSchema: z.ZodType<Row>): PagedResource<Row> {
    const schema = z.object({ rows: z.array(rowSchema), nextCursor: z.string().nullable() });

    async function fetchMore(
        shown: Page<Row>,
        limit: number = LIMITS.pageSize,
    ): Promise<Page<Row>> {
        const body = await send({ url, params: { limit, cursor: shown.nextCursor } });
        const { data: rows, nextCursor } = body as { data: unknown; nextCursor: unknown };
        const page = schema.parse({ rows, nextCursor });
        return { ...page, rows: [...shown.rows, ...page.rows] };
    }

    return {
        key: url,
        topics: ['requests'],
        schema,
        fetchMore,
        // As many rows as are showing, so that a refresh keeps the reader's place.
        async fetch(shown) {
            const wanted = Math.max(shown?.rows.length ?? 0, LIMITS.pageSize);
            let page: Page<Row> = { rows: [], nextCursor: null };
            do
                page = await fetchMore(
                    page,
                    Math.min(wanted - page.rows.length, LIMITS.maxPageSize),
                );
            while (page.nextCursor && page.rows.length < wanted);
            return page;
        },
    };
}
