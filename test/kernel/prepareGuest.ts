import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { encodeMarkerPacket, EVENT_CODES_HEADER_PATH } from './evdev';

export const QEMU_PROGRAM = 'qemu-system-x86_64';

/** Debian's link to the newest installed kernel image, `/boot/vmlinuz-<version>`. */
const KERNEL_LINK_PATH = '/vmlinuz';
const BUSYBOX_PATH = '/bin/busybox';
const KERNEL_MODULE_PATHS = ['input/evdev.ko', 'hid/hid.ko', 'hid/uhid.ko', 'hid/hid-generic.ko'];

export type GuestImages = { kernelPath: string; initramfsPath: string };

function canRunProgram(program: string): boolean {
  return spawnSync(program, ['--version']).status === 0;
}

/** The guest has no C library. `ldd` fails for a statically linked program. */
function isStaticProgram(programPath: string): boolean {
  return fs.existsSync(programPath) && spawnSync('ldd', [programPath]).status !== 0;
}

function assertPrerequisites(): void {
  const missingPackages = Object.entries({
    'busybox-static': isStaticProgram(BUSYBOX_PATH),
    cpio: canRunProgram('cpio'),
    'linux-image-amd64': fs.existsSync(KERNEL_LINK_PATH),
    'linux-libc-dev': fs.existsSync(EVENT_CODES_HEADER_PATH),
    'qemu-system-x86': canRunProgram(QEMU_PROGRAM),
  })
    .filter(([, isInstalled]) => !isInstalled)
    .map(([packageName]) => packageName);

  if (missingPackages.length > 0) {
    throw new Error(
      `The kernel test needs Debian 12 (amd64). Missing packages: ${missingPackages.join(' ')}`,
    );
  }
}

/** Builds an initramfs for the installed kernel in `outputDirectory`. */
export function prepareGuest(outputDirectory: string): GuestImages {
  assertPrerequisites();
  const kernelPath = fs.realpathSync(KERNEL_LINK_PATH);
  const kernelVersion = path.basename(kernelPath).replace('vmlinuz-', '');
  const driverDirectory = path.join('/lib/modules', kernelVersion, 'kernel/drivers');

  const rootDirectory = path.join(outputDirectory, 'root');
  const getGuestPath = (...segments: string[]): string => path.join(rootDirectory, ...segments);
  for (const directory of ['bin', 'dev', 'modules', 'sys']) {
    fs.mkdirSync(getGuestPath(directory), { recursive: true });
  }
  fs.copyFileSync(BUSYBOX_PATH, getGuestPath('bin/busybox'));
  fs.copyFileSync(path.join(__dirname, 'guestInit.sh'), getGuestPath('init'));
  fs.chmodSync(getGuestPath('init'), 0o755);
  fs.writeFileSync(getGuestPath('marker'), encodeMarkerPacket());
  for (const modulePath of KERNEL_MODULE_PATHS) {
    fs.copyFileSync(
      path.join(driverDirectory, modulePath),
      getGuestPath('modules', path.basename(modulePath)),
    );
  }

  const initramfsPath = path.join(outputDirectory, 'initramfs.cpio');
  execFileSync('cpio', ['--create', '--format=newc', '--quiet', `--file=${initramfsPath}`], {
    cwd: rootDirectory,
    input: fs.readdirSync(rootDirectory, { encoding: 'utf8', recursive: true }).join('\n'),
  });
  return { kernelPath, initramfsPath };
}
