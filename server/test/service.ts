import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The real service as a process, with a database of its own. The browser tests use it too. */
export class TestService {
  readonly folder = mkdtempSync(path.join(tmpdir(), 'accounts-'));
  readonly databasePath = path.join(this.folder, 'accounts.db');
  url = '';
  log = '';
  private child?: ReturnType<typeof spawn>;
  private closed?: Promise<unknown[]>;

  constructor(
    private readonly packageFolder: string,
    private readonly environment: Record<string, string> = {},
  ) {}

  /** Rejects with what the service printed if it exits instead of listening. */
  async start(): Promise<void> {
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: this.packageFolder,
      env: { PORT: '0', DATABASE_PATH: this.databasePath, ...this.environment },
    });
    const closed = once(child, 'close');
    this.child = child;
    this.closed = closed;
    this.log = '';
    this.url = await new Promise((resolve, reject) => {
      const record = (chunk: Buffer): void => {
        this.log += String(chunk);
        const url = /listening at (http:[^"]+)"/.exec(this.log)?.[1];
        if (url) resolve(url);
      };
      child.stdout.on('data', record);
      child.stderr.on('data', record);
      closed.then(([code]) => reject(new Error(`Exit code ${code}: ${this.log}`)), reject);
    });
  }

  /** It keeps its port, and answers nothing. */
  stall(): void {
    this.child?.kill('SIGSTOP');
  }

  resume(): void {
    this.child?.kill('SIGCONT');
  }

  /** Resolves with the exit code, which is null after a kill. */
  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<unknown> {
    this.child?.kill(signal);
    return (await this.closed)?.[0];
  }

  async remove(): Promise<void> {
    await this.stop();
    rmSync(this.folder, { recursive: true });
  }

  /** Every byte of every file that the database has. */
  storedBytes(): Buffer {
    const names = readdirSync(this.folder);
    return Buffer.concat(names.map((name) => readFileSync(path.join(this.folder, name))));
  }
}
