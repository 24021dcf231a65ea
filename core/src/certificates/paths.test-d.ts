// Checked by tsc and never run. Each refusal fails the build if the types ever allow it.
import type { Id } from '../records/common';
import { adding, choice, figure, plain, text } from './fields';
import { valueAt, withValue } from './paths';
import type { Certificate } from './records';

declare const draft: Certificate;
declare const id: Id;
declare const index: number;

figure(`running.${index}.air.${id}.onC`, 'Air on', 'celsius');
figure('pressure.strength.testBar', 'Test pressure', 'bar');
text(`gasLines.${id}.facility.name`, 'Facility', 'name');
valueAt(draft, `gasLines.${id}.grams`) satisfies number | null;

// @ts-expect-error A misspelt field.
figure('vacuum.holdMins', 'Held for', 'minutes');
// @ts-expect-error A misspelt field of a list's item.
valueAt(draft, `gasLines.${id}.gramz`);
// @ts-expect-error A misspelt step on the way.
text(`gasLines.${id}.facilty.name`, 'Facility', 'name');
// @ts-expect-error Runs have no ids.
figure(`running.${id}.ambientC`, 'Ambient', 'celsius');
// @ts-expect-error A figure on a path to text.
figure('equipment.serial', 'Serial number', 'count');
// @ts-expect-error Text on a path to a number.
text('vacuum.holdMin', 'Held for', 'text');
// @ts-expect-error A tick on a path to text.
plain('flag', 'defects', 'Defects');
// @ts-expect-error An answer that the field cannot hold.
choice('result', 'Overall result', [{ value: 'failed', label: 'Fail' }]);
// @ts-expect-error A value of the wrong type.
withValue(draft, 'vacuum.holdMin', '30');
// @ts-expect-error An item that lacks its fields.
adding('Add a part', 'parts', () => ({ id }));
// @ts-expect-error Any text is not a path.
valueAt(draft, id);
