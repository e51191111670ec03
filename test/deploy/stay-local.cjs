// Loaded before the production code, which knows nothing of emulators.
const { appendFileSync } = require('node:fs');
const { Socket } = require('node:net');

// The emulator sets K_SERVICE, from which Google's libraries conclude that they can ask a metadata address.
delete process.env.K_SERVICE;
process.env.METADATA_SERVER_DETECTION = 'none';

const { connect } = Socket.prototype;

/** Notes the host of every connection, and lets none leave this machine. */
Socket.prototype.connect = function (...args) {
  const [first, second] = args.flat();
  const host = first?.host ?? (typeof second === 'string' ? second : 'localhost');
  const local = ['localhost', '127.0.0.1', '::1'].includes(host);
  appendFileSync(process.env.CONNECTIONS_LOG, `${local ? 'loopback' : host}\n`);
  if (!local) throw new Error(`The release tried to connect to ${host}`);
  return connect.apply(this, args);
};
