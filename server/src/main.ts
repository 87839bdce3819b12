import { buildApp } from './app';
import { readConfig } from './config';

try {
  const config = readConfig(process.env);
  const app = buildApp(config);
  await app.listen({ host: config.host, port: config.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
} catch (error) {
  console.error(`The account service could not start. ${(error as Error).message}`);
  process.exitCode = 1;
}
