import { installServers, installTools } from './tools';

installTools();
if (process.argv.includes('servers')) installServers();
