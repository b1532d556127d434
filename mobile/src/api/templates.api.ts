import { templateSchema, valuesSchema, type Definition, type Template } from '@nodmark/core';
import { z } from 'zod';
import { call, change } from './client';
import { resource } from './resources';

export const templatesApi = {
    published: resource('/templates', z.array(templateSchema), 'templates'),
    all: resource('/templates?scope=all', z.array(templateSchema), 'templates'),
    lastValues: (id: string) => resource(`/templates/${id}/last-values`, valuesSchema, 'requests'),

    read: (id: string) => call(templateSchema, { url: `/templates/${id}` }),
    create: (data: Definition) => change('templates', templateSchema, { url: '/templates', data }),
    save: ({ id, updatedAt }: Template, definition: Definition) =>
        change('templates', templateSchema, {
            method: 'PUT',
            url: `/templates/${id}`,
            data: { ...definition, updatedAt },
        }),
    publish: ({ id, updatedAt }: Template) =>
        change('templates', templateSchema, {
            url: `/templates/${id}/publish`,
            data: { updatedAt },
        }),
    archive: (id: string) =>
        change('templates', templateSchema, { url: `/templates/${id}/archive` }),
    delete: (id: string) =>
        change('templates', z.null(), { method: 'DELETE', url: `/templates/${id}` }),
};
