import { check, idSchema, invalidInput, Refusal, type Page } from '@nodmark/core';
import type { Request, Response } from 'express';
import { z } from 'zod';

export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
    const result = check(schema, input ?? {});
    if (!result.ok) throw invalidInput(result.problems);
    return result.value;
}

/** The `:id` in the path. Something that is no id names nothing. */
export function pathId(req: Request): string {
    const id = idSchema.safeParse(req.params.id);
    if (!id.success) throw new Refusal('not_found');
    return id.data;
}

export function send(res: Response, data: unknown, status = 200): void {
    res.status(status).json({ success: true, data });
}

export function sendPage(res: Response, { rows, nextCursor }: Page<unknown>): void {
    res.json({ success: true, data: rows, nextCursor });
}

const idempotencyHeaderSchema = z.object({ 'idempotency-key': z.string().max(200).optional() });

export function idempotencyKeyOf(req: Request): string | undefined {
    return parse(idempotencyHeaderSchema, req.headers)['idempotency-key'];
}
