import type { Settings } from '../settings';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
    write: (line: string) => void;
}

/** A message may quote what a user sent, so only the error's kind and its place in the code are kept. */
function describeError(error: Error): { type: string; message: string; stack: string } {
    const { code, constraint, routine } = error as { code?: string; constraint?: string; routine?: string };
    // These errors are about the SQL itself, and hold no values.
    const isAboutSql = routine !== undefined && code?.startsWith('42');
    const frames = (error.stack ?? '').replace(error.message, '').split('\n');
    return {
        type: error.name,
        message: isAboutSql ? error.message : [code, constraint, routine].filter(Boolean).join(' '),
        stack: frames.filter((line) => /^\s+at /.test(line)).join('\n')
    };
}

export function loggerOptions({ LOG_LEVEL }: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
    return {
        level: LOG_LEVEL,
        stream,
        serializers: {
            err: describeError,
            // The route's pattern, because an address can hold coordinates, a search or a sign-in token.
            req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url })
        },
        hooks: {
            // Given an error and no words, or by Fastify itself, the logger would print the error's message.
            logMethod(this: unknown, [subject, words]: unknown[], log: (...line: unknown[]) => void): void {
                const details = subject instanceof Error ? { err: subject } : subject;
                const error = (details as { err?: Error } | undefined)?.err;
                log.call(this, details, error && (words ?? error.message) === error.message ? 'Failure' : words);
            }
        }
    } as FastifyServerOptions['logger'];
}
