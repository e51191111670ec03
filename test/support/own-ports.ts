// Imported first, so that tests never touch a running `npm run dev`.
process.env.BRANCHLINE_PORT_OFFSET ??= '10000';
