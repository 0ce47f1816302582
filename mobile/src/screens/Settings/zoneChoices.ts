import { deviceZone } from '../../device/clock';

// Hermes cannot list the zones that it knows, so these stand beside her own and the device's.
const COMMON_ZONES = [
  'Europe/London',
  'Europe/Dublin',
  'Europe/Lisbon',
  'Europe/Madrid',
  'Europe/Paris',
  'Europe/Amsterdam',
  'Europe/Berlin',
  'Europe/Rome',
  'Europe/Stockholm',
  'Europe/Warsaw',
  'Europe/Athens',
  'America/New_York',
  'America/Toronto',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/Vancouver',
  'Africa/Johannesburg',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Asia/Hong_Kong',
  'Australia/Perth',
  'Australia/Adelaide',
  'Australia/Brisbane',
  'Australia/Sydney',
  'Pacific/Auckland',
];

export function zoneChoices(homeZone: string): { value: string; label: string }[] {
  return [...new Set([homeZone, deviceZone(), ...COMMON_ZONES])].map((value) => ({
    value,
    label: value.replaceAll('_', ' ') + (value === deviceZone() ? ' (this device)' : ''),
  }));
}
