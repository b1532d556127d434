import { apiRoutes } from '@nodmark/backend/routes';

function routesOf(router) {
    return router.stack.flatMap(({ route, handle }) => {
        if (!route) return handle.stack ? routesOf(handle) : [];
        return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    });
}

console.log(JSON.stringify(routesOf(apiRoutes)));
