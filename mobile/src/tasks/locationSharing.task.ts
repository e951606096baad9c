import type { Device } from '../device/device.ts';

export function defineLocationTask(_device: Device): void {}
