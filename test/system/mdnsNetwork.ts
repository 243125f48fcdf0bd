import { execFileSync } from 'node:child_process';

import { type Command, startProcess, type TestProcess } from '@/bridge/test/childProcess';

/** A host with its own network stack and its own /run, so that nothing reaches the real ones. */
interface IsolatedHost {
  pid: number | undefined;
  /** Runs a shell script to completion and returns its output. */
  runScript: (script: string) => string;
  startProcess: (command: Command) => TestProcess;
  /** Ends the host's processes, which also deletes its namespaces. */
  stop: () => Promise<void>;
}

export interface MdnsNetwork {
  /** Has the address 192.0.2.24 on `lan0`, and no gateway. */
  computer: IsolatedHost;
  /** Runs Avahi, an independent mDNS implementation. */
  tablet: IsolatedHost;
  stop: () => Promise<void>;
}

async function startIsolatedHost(): Promise<IsolatedHost> {
  const initScript =
    'mount -t tmpfs tmpfs /run; ip link set lo up; echo ready; exec sleep infinity';
  const initProcess = startProcess(['unshare', '--net', '--mount', 'sh', '-ec', initScript]);
  await initProcess.waitForLine(/^ready$/);
  const nsenterArguments = [`--target=${initProcess.pid}`, '--net', '--mount', '--wd'];
  const processes = [initProcess];

  return {
    pid: initProcess.pid,
    runScript: (script) =>
      execFileSync('nsenter', [...nsenterArguments, 'sh', '-ec', script], { encoding: 'utf8' }),
    startProcess(command) {
      const child = startProcess(['nsenter', ...nsenterArguments, ...command]);
      processes.push(child);
      return child;
    },
    async stop() {
      await Promise.all(processes.map((child) => child.kill('SIGKILL')));
    },
  };
}

function connectHosts(computer: IsolatedHost, tablet: IsolatedHost): void {
  // The mDNS library skips a bare veth interface, so the computer's end joins a bridge device.
  computer.runScript(`
    ip link add veth0 type veth peer name lan0 netns ${tablet.pid}
    ip link add lan0 type bridge mcast_snooping 0
    ip link set veth0 master lan0 up
    ip address add 192.0.2.24/24 dev lan0
    ip link set lan0 up`);
  tablet.runScript('ip address add 192.0.2.50/24 dev lan0; ip link set lan0 up');
}

async function startAvahi(host: IsolatedHost): Promise<void> {
  host.runScript("mkdir /run/dbus; printf '[server]\\nuse-ipv6=no\\n' > /run/avahi.conf");
  await host
    .startProcess(['dbus-daemon', '--system', '--nofork', '--nosyslog', '--print-address'])
    .waitForLine(/^unix:/);
  await host
    .startProcess(['avahi-daemon', '--file=/run/avahi.conf', '--no-chroot', '--no-drop-root'])
    .waitForLine(/Server startup complete/);
}

/** Creates two hosts on a private link. Needs Linux and root. */
export async function startMdnsNetwork(): Promise<MdnsNetwork> {
  const computer = await startIsolatedHost();
  const tablet = await startIsolatedHost();

  async function stopNetwork(): Promise<void> {
    await Promise.all([computer.stop(), tablet.stop()]);
  }

  try {
    connectHosts(computer, tablet);
    await startAvahi(tablet);
  } catch (error) {
    await stopNetwork();
    throw error;
  }
  return { computer, tablet, stop: stopNetwork };
}
