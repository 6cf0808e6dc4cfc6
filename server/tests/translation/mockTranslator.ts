import Fastify from 'fastify';

/**
 * Answers as `libretranslate/app.py` does: its checks in its order, and `{error}` with its statuses. In place of a
 * model, it tags the text with the pair of languages.
 */
export async function startMockTranslator(codes: string[], key: string) {
    const app = Fastify({ forceCloseConnections: true });
    const mock = { asked: [] as any[], failWith: 0, hold: Promise.resolve(), url: '', close: () => app.close() };

    app.get('/languages', async () => codes.map((code) => ({ code, name: code, targets: codes })));
    app.post('/translate', async (request, reply) => {
        const body: any = request.body;
        const refuse = (status: number, error: string) => reply.code(status).send({ error });
        mock.asked.push(body);
        await mock.hold;
        if (mock.failWith) return refuse(mock.failWith, 'Cannot translate text');
        if (body.api_key !== key) return refuse(403, 'Invalid API key');
        const missing = ['q', 'source', 'target'].find((name) => !body[name]);
        if (missing) return refuse(400, `Invalid request: missing ${missing} parameter`);
        if (body.source !== 'auto' && !codes.includes(body.source))
            return refuse(400, `${body.source} is not supported`);
        if (!codes.includes(body.target)) return refuse(400, `${body.target} is not supported`);
        if (!['text', 'html'].includes(body.format ?? 'text')) return refuse(400, 'format is not supported');
        return { translatedText: `${body.source}>${body.target} ${body.q}` };
    });
    mock.url = await app.listen({ host: '127.0.0.1', port: 0 });
    return mock;
}
