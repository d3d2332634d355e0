import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

export type SmtpMessage = { recipient: string; headers: string; body: string };

const serveConnection = (socket: Socket, onMessage: (message: SmtpMessage) => void) => {
  let recipient = '';
  let dataLines: string[] | null = null;

  const handleLine = (line: string) => {
    if (dataLines && line !== '.') return dataLines.push(line);
    if (dataLines) {
      const [headers = '', ...paragraphs] = dataLines.join('\n').split('\n\n');
      onMessage({ recipient, headers, body: paragraphs.join('\n\n') });
    }
    recipient = line.match(/^RCPT TO:<(.*)>/)?.[1] ?? recipient;
    dataLines = line === 'DATA' ? [] : null;
    if (line === 'STARTTLS') return socket.write('502 Not implemented\r\n');
    return socket.write(dataLines ? '354 Continue\r\n' : '250 OK\r\n');
  };

  socket.write('220 localhost\r\n');
  createInterface({ input: socket, crlfDelay: Infinity })
    .on('line', handleLine)
    .on('error', () => socket.destroy());
};

/** An SMTP server without TLS on loopback. It keeps its `messages`, newest first. */
export const startSmtpServer = async () => {
  const messages: SmtpMessage[] = [];
  const server = createServer((socket) =>
    serveConnection(socket, (message) => messages.unshift(message)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    close: () => server.close(),
  };
};
