import compression from 'compression';
import express, { Router } from 'express';

/** Serves the built web app. Any path that is not a file is one of its screens. */
export function webApp(root: string): Router {
    return Router()
        .use(compression())
        .get(
            ['/_expo/*file', '/assets/*file'],
            // These carry a hash of their content in their names.
            express.static(root, { immutable: true, maxAge: '1y', fallthrough: false }),
        )
        .use(express.static(root))
        .get('/*screen', (_req, res) => {
            res.sendFile('index.html', { root });
        });
}
