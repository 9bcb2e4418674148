import { expect, test } from 'vitest';
import { parseSmart } from '../../disks/smart';
import { wearOf } from '../wear';

const passing = { smart_status: { passed: true } };
const ata = (id, name, string, value = Number(string)) => ({
  ...passing,
  ata_smart_attributes: { table: [{ id, name, raw: { value, string } }] },
});
const nvme = (percentage_used) => ({
  ...passing,
  nvme_smart_health_information_log: { percentage_used },
});

test.each([
  ['a few replaced sectors', ata(5, 'Reallocated_Sector_Ct', '8'), null],
  ['many replaced sectors', ata(5, 'Reallocated_Sector_Ct', '312'), 'worn'],
  [
    'other figures packed beside them',
    ata(5, 'Reallocated_Sector_Ct', '0 (2000 0)', 2000 * 2 ** 32),
    null,
  ],
  ['an unreadable sector', ata(197, 'Current_Pending_Sector', '1'), 'worn'],
  ["a maker's own use of that number", ata(197, 'Cumulative_Corrected_ECC', '90210'), null],
  ['an SSD with life left', nvme(99), null],
  ['an SSD past its rated life', nvme(104), 'worn'],
  ['a SCSI disk with many defects', { ...passing, scsi_grown_defect_list: 900 }, 'worn'],
  ['a disk that fails its own test', { smart_status: { passed: false } }, 'failing'],
])('%s', (_, output, problem) => {
  const smart = parseSmart(JSON.stringify(output));
  expect(smart).not.toBeNull();
  expect(wearOf(smart, 0)).toBe(problem);
});

test.each(['', '{"smartctl":{"exit_status":1}}'])('no verdict is not a bad one: %j', (output) => {
  expect(parseSmart(output)).toBeNull();
  expect([wearOf(null, 2), wearOf(null, 3)]).toEqual([null, 'errors']);
});
