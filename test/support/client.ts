import supertest from 'supertest';
import { signatureImage } from './images';

export function dataOf(response) {
    if (!response.body.success) {
        throw new Error(`${response.status} ${JSON.stringify(response.body.error)}`);
    }
    return response.body.data;
}

export const tasksOf = (request) => request.steps.flatMap((step) => step.tasks);

/** One person's calls. `send` gives the response; the rest give `data`, and throw on a refusal. */
export class Client {
    constructor(
        public url,
        public token = '',
        public member = { id: '', displayName: '', email: '' },
    ) {}

    get id() {
        return this.member.id;
    }

    get name() {
        return this.member.displayName;
    }

    /** The same person, calling another server process. */
    via(url) {
        return new Client(url, this.token, this.member);
    }

    send(method, path, body?, headers = {}) {
        const call = supertest(this.url)[method.toLowerCase()](`/api/v1${path}`).set(headers);
        if (this.token) call.auth(this.token, { type: 'bearer' });
        return body === undefined ? call : call.type('json').send(JSON.stringify(body));
    }

    get(path) {
        return this.send('GET', path).then(dataOf);
    }

    post(path, body?) {
        return this.send('POST', path, body).then(dataOf);
    }

    put(path, body) {
        return this.send('PUT', path, body).then(dataOf);
    }

    patch(path, body) {
        return this.send('PATCH', path, body).then(dataOf);
    }

    sendFile(bytes, filename, purpose = 'attachment') {
        return this.send('POST', '/uploads')
            .field('purpose', purpose)
            .attach('file', Buffer.from(bytes), { filename });
    }

    async upload(bytes, filename = 'note.txt', purpose = 'attachment') {
        return dataOf(await this.sendFile(bytes, filename, purpose)).id;
    }

    async uploadSignature(image?) {
        return this.upload(image ?? (await signatureImage()), 'signature.png', 'signature');
    }

    download(path) {
        return this.send('GET', path).responseType('blob');
    }

    async publish(definition) {
        const { id } = await this.post('/templates', { name: 'Purchase', ...definition });
        return this.post(`/templates/${id}/publish`);
    }

    trySubmit({ id, version }, values = {}, headers = {}) {
        const body = { templateId: id, templateVersion: version, values };
        return this.send('POST', '/requests', body, headers);
    }

    submit(template, values = {}) {
        return this.trySubmit(template, values).then(dataOf);
    }

    read(request) {
        return this.get(`/requests/${request.id}`);
    }

    taskIn(request) {
        return tasksOf(request).findLast((task) => task.approverId === this.id);
    }

    tryTo(action, request, body = {}, headers = {}) {
        return this.send('POST', `/tasks/${this.taskIn(request).id}/${action}`, body, headers);
    }

    act(action, request, body = {}) {
        return this.tryTo(action, request, body).then(dataOf);
    }

    approve(request, body = {}) {
        return this.act('approve', request, body);
    }

    reject(request, comment = 'Not this time') {
        return this.act('reject', request, { comment });
    }

    async sign(request, body = {}) {
        return this.approve(request, { signatureId: await this.uploadSignature(), ...body });
    }
}
