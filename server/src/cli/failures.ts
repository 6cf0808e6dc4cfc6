import { DatabaseUnavailable, isDiskFull } from '../database/engine';

interface SystemError extends NodeJS.ErrnoException {
    address?: string;
    hostname?: string;
    port?: number;
}

function reasonOf(error: SystemError): string {
    if (isDiskFull(error)) return 'The disk is full.';
    if (error instanceof DatabaseUnavailable) {
        // Tried on several addresses, a connection fails with a code and no message.
        const { message, code } = error.cause as SystemError;
        return `The database at DATABASE_URL cannot be reached: ${message || code}`;
    }
    if (error.code === 'EADDRINUSE') return `Port ${error.port} is in use. Stop what listens there, or set PORT.`;
    if (error.syscall === 'listen' || error.syscall === 'getaddrinfo') {
        return `Cannot listen on ${error.address ?? error.hostname} (${error.code}). Check HOST and PORT.`;
    }
    return error.message;
}

export function exitWithReason(error: Error): never {
    console.error(`quietword: ${reasonOf(error).replace(/\s*\n\s*/g, ' ')}`);
    process.exit(1);
}
