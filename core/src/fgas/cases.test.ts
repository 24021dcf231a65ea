import { testCases } from '../../test/cases';

testCases('commissioning', ['fgasStatus', 'expectedStandingBar', 'saturationC']);
