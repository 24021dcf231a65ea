import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDate } from '../dates/dates';
import { readCustomerCsv } from './customers';
import { readDate } from './dates';
import { writeCsv } from '../text/csv';

const read = (text) => readCustomerCsv(new TextEncoder().encode(text));
const first = (text) => read(text).rows[0];

const SHEET = [
  ['Customer', 'Email', 'Phone', 'Site address', 'Serial No.', 'Next Service (dd/mm/yyyy)'],
  ['O’Neill’s Café', 'jo@example.com', '0113 496 0456', '12 Mill Lane, Leeds', '0012345', '03/04/2027'],
];
const SHEET_ROW = {
  name: 'O’Neill’s Café',
  email: 'jo@example.com',
  phone: '0113 496 0456',
  address: '12 Mill Lane, Leeds',
  serial: '0012345',
  nextServiceOn: '2027-04-03',
};
const sheet = (separator = ',', end = '\r\n') =>
  SHEET.map((row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator) + end).join('');

describe('a sheet as Excel saves it', () => {
  test.each([
    ['CSV UTF-8', Buffer.from(`\uFEFF${sheet()}`)],
    ['UTF-8 with no mark', Buffer.from(sheet(',', '\n'))],
    ['plain CSV on Windows', Buffer.from(sheet().replaceAll('’', '\x92'), 'latin1')],
    ['Unicode text', Buffer.from(`\uFEFF${sheet('\t')}`, 'utf16le')],
    ['semicolons', Buffer.from(sheet(';'))],
    ['a separator hint', Buffer.from(`sep=|\r\n${sheet('|')}`)],
    ['old Mac line ends', Buffer.from(sheet(',', '\r'))],
    ['titles, gaps and a total', Buffer.from(`Customers,,\nJanuary, 2027\n,,,\n\n${sheet(',', '\n,,,,,\n')}Total,1\n`)],
    ['ruled off', Buffer.from(`${sheet()}-----,-----\n`)],
    ['headings repeated', Buffer.from(sheet() + sheet().split('\n')[0])],
  ])('%s', (_, bytes) => {
    expect(readCustomerCsv(bytes)).toMatchObject({ rows: [SHEET_ROW], problems: [] });
  });
});

describe('exports', () => {
  test('Outlook', () => {
    const { rows, problems } = read(
      'Title,First Name,Middle Name,Last Name,Company,Business Street,Business Street 2,Business City,Business State,Business Postal Code,Business Country/Region,Home Street,Home City,Home Postal Code,Business Fax,Business Phone,Home Phone,Mobile Phone,Anniversary,E-mail Address,E-mail Type,E-mail Display Name,Location,Notes\n' +
        ',Priya,,Shah,Harbour Dental,"Unit 2\r\n12 Wharf Street",,Leeds,,LS2 7EQ,United Kingdom,1 Home Road,Otley,LS21 1AA,0113 496 0999,0113 496 0456,,07700 900123,0/0/00,priya@example.com,SMTP,Priya (priya@example.com),,Side door\n' +
        'Mr,Tom,J,Reed,,,,,,,United Kingdom,4 Elm Close,York,YO1 7HH,,,,07700 900456,0/0/00,,,,,\n',
    );
    expect(problems).toEqual([]);
    expect(rows).toMatchObject([
      {
        name: 'Harbour Dental',
        email: 'priya@example.com',
        phone: '0113 496 0456',
        address: 'Unit 2, 12 Wharf Street, Leeds, LS2 7EQ',
        notes: 'Contact: Priya Shah\nSide door',
      },
      { name: 'Tom Reed', email: '', phone: '07700 900456', address: '4 Elm Close, York, YO1 7HH' },
    ]);
  });

  test('Google Contacts', () => {
    const { rows } = read(
      'First Name,Last Name,Phonetic First Name,Name Prefix,Nickname,File As,Organization Name,Organization Title,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - PO Box,Address 1 - Region,Address 1 - Postal Code,Address 1 - Country,Address 1 - Extended Address\n' +
        'Tom,Reed,,,,,,,* myContacts,* Home,tom@example.com ::: t@example.org,Mobile,+44 7700 900456 ::: 01904 496000,Home,"4 Elm Close\nYork\nYO1 7HH",4 Elm Close,York,,,YO1 7HH,GB,\n' +
        'Priya,Shah,,,,,Harbour Dental,Manager,,,,,,Work,,12 Wharf Street,Leeds,,,LS2 7EQ,GB,\n',
    );
    expect(rows).toMatchObject([
      { name: 'Tom Reed', email: 'tom@example.com', phone: '+44 7700 900456', address: '4 Elm Close, York, YO1 7HH' },
      { name: 'Harbour Dental', address: '12 Wharf Street, Leeds, LS2 7EQ' },
    ]);
  });

  test('Xero, whose street address comes before its postal one', () => {
    const { rows, problems } = read(
      '*ContactName,AccountNumber,EmailAddress,FirstName,LastName,POAttentionTo,POAddressLine1,POAddressLine2,POCity,PORegion,POPostalCode,POCountry,SAAttentionTo,SAAddressLine1,SAAddressLine2,SACity,SARegion,SAPostalCode,SACountry,PhoneNumber,FaxNumber,MobileNumber,BankAccountName,DueDateBillDay,DueDateSalesTerm,Person1FirstName,Person1Email\n' +
        'Harbour Dental,0042,accounts@example.com,Priya,Shah,Accounts,PO Box 9,,Leeds,,LS1 1AA,,,12 Wharf Street,Calls Landing,Leeds,West Yorkshire,LS2 7EQ,UK,0113 496 0456,,,HD Ltd,30,DAYSAFTERBILLDATE,Al,al@example.com\n' +
        'Oak Cafe,,,,,,3 Oak Street,,Hull,,HU1 1AA,,,,,,,,,,,07700 900789,,,,,\n',
    );
    expect(problems).toEqual([]);
    expect(rows).toMatchObject([
      {
        name: 'Harbour Dental',
        email: 'accounts@example.com',
        address: '12 Wharf Street, Calls Landing, Leeds, West Yorkshire, LS2 7EQ',
        nextServiceOn: null,
      },
      { name: 'Oak Cafe', phone: '07700 900789', address: '3 Oak Street, Hull, HU1 1AA' },
    ]);
  });

  test('a QuickBooks Online report', () => {
    const { rows, problems } = read(
      'Pennine Air Ltd,,,,,\nCustomer Contact List,,,,,\n\n,Customer,Phone Numbers,Email,Full Name,Billing Address,Shipping Address\n' +
        ',Harbour Dental,"Phone: 0113 496 0456 Fax: 0113 496 0999 Mobile: 07700 900123",priya@example.com,Priya Shah,"Harbour Dental\n12 Wharf Street\nLeeds",\n' +
        '\n"Wednesday, Jan 06, 2027 08:00:00 AM GMT",,,,,\n',
    );
    expect(problems).toEqual([]);
    expect(rows).toMatchObject([{ name: 'Harbour Dental', phone: '0113 496 0456', address: '12 Wharf Street, Leeds' }]);
  });

  test('QuickBooks Desktop', () => {
    expect(
      first(
        ',Active Status,Customer,Balance,Company,First Name,Last Name,Main Phone,Main Email,Bill to 1,Bill to 2,Bill to 3,Ship to 1,Ship to 2\n' +
          ',Active,Oak Cafe,0.00,Oak Cafe Ltd,,,01482 496000,oak@example.com,Oak Cafe,3 Oak Street,Hull HU1 1AA,,\n',
      ),
    ).toMatchObject({ name: 'Oak Cafe', email: 'oak@example.com', address: '3 Oak Street, Hull HU1 1AA' });
  });
});

test.each([
  [
    'Address 1,Address 2,Address 3,Town,County,Post Code',
    'Flat 1,2 High St,,Leeds,Yorks,LS1 4AB',
    'Flat 1, 2 High St, Leeds, Yorks, LS1 4AB',
  ],
  ['Postcode,City,Street', 'LS1 4AB,Leeds,2 High St', '2 High St, Leeds, LS1 4AB'],
  ['Billing address,Site address,Town,Postcode', 'PO Box 9,2 High St,Leeds,LS1 4AB', '2 High St, Leeds, LS1 4AB'],
  ['Address,Site postcode', '2 High St,LS1 4AB', '2 High St, LS1 4AB'],
  ['Address,Postcode', '"2 High St, LS1 4AB",LS1 4AB', '2 High St, LS1 4AB'],
  ['Address,Town', '2 Leeds Road,Leeds', '2 Leeds Road, Leeds'],
  ['Site,Address', 'North depot,2 High St', 'North depot, 2 High St'],
  ['Site,Postcode', '2 High St,LS1 4AB', '2 High St, LS1 4AB'],
  ['Location,Serial', '"2 High St, Leeds",A1', '2 High St, Leeds'],
])('joins the address columns %s', (headings, cells, address) => {
  expect(first(`Name,${headings}\nJo,${cells}`).address).toBe(address);
});

test('reads equipment, intervals and the other dates', () => {
  const { rows, ignored } = read(
    'Client;Make;Model No;S/N;Location;Address;Gas;Charge (kg);Last serviced;Frequency;Next F-Gas check;Balance\n' +
      'Jo;Daikin;RXM35;="007";Roof;2 High St;r-410a;2,8;1 Feb 26;6 monthly;1.2.2027;9',
  );
  expect(rows[0]).toMatchObject({
    manufacturer: 'Daikin',
    model: 'RXM35',
    serial: '007',
    location: 'Roof',
    refrigerant: 'R410A',
    chargeGrams: 2800,
    nextServiceOn: null,
    lastServiceOn: '2026-02-01',
    serviceMonths: 6,
    nextLeakCheckOn: '2027-02-01',
  });
  expect(ignored).toEqual(['Balance']);
});

test.each([
  ['Name,Surname', 'Jo,Reed'],
  ['FORENAME,last_name', 'Jo,Reed'],
  ['Customer / Company Name', 'Jo Reed'],
  ['Company,Contact', ',Jo Reed'],
])('finds the name under %s', (headings, cells) => {
  expect(first(`${headings}\n${cells}`).name).toBe('Jo Reed');
});

test.each([
  ['Charge', '7.6E-01'],
  ['Charge', '760 g'],
  ['Charge (g)', '760'],
])('reads %s %s', (heading, cell) => {
  expect(first(`Name,${heading}\nJo,${cell}`).chargeGrams).toBe(760);
});

test('gives a phone number back the zero that Excel took', () => {
  expect(first('Name,Mobile\nJo,7700900123').phone).toBe('07700900123');
});

test.each([
  '03/04/2027',
  '3/4/27',
  '03-04-2027',
  '3.4.2027',
  '2027-04-03',
  '2027/04/03',
  '20270403',
  '03042027',
  '3 Apr 2027',
  '03-APR-27',
  '03Apr2027',
  '3rd of April 2027',
  'Saturday, 3 April 2027',
  'April 3rd, 2027',
  '03/04/2027 00:00',
  '3/4/2027 12:00:00 AM',
  '2027-04-03T09:00:00+01:00',
  '2027-04-02T23:00:00.000Z',
  '46480',
])('reads %s as 3 April 2027', (text) => {
  expect(readDate(text).date).toBe('2027-04-03');
});

test('reads back any date in the usual spellings', () => {
  const days = fc.date({ min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (moment) => {
      const date = moment.toISOString().slice(0, 10);
      const long = moment.toLocaleDateString('en-GB', { dateStyle: 'full', timeZone: 'UTC' });
      for (const text of [date, formatDate(date), date.split('-').reverse().join('/'), long]) {
        expect(readDate(text).date).toBe(date);
      }
    }),
  );
});

describe('problems', () => {
  test.each([
    ['Next service', '31/02/2027', 'is not a date', { nextServiceOn: null }],
    ['Next service', '29/02/2027', 'is not a date', { nextServiceOn: null }],
    ['Next service', 'soon', 'is not a date', { nextServiceOn: null }],
    ['Next service', 'Apr-27', 'needs a day', { nextServiceOn: null }],
    ['Next service', '04/25/2027', 'month first', { nextServiceOn: null }],
    ['Serial', '1.23457E+11', 'shortened by Excel', { serial: '' }],
    ['Email', 'jo at home', 'not an email', { email: '' }],
    ['Model', 'x'.repeat(501), 'over 500', { model: '' }],
  ])('%s %.20s is named, and the rest of its row kept', (heading, cell, why, kept) => {
    expect(read(`Title\n\nName,${heading}\nJo,${cell}`)).toMatchObject({
      rows: [{ name: 'Jo', ...kept }],
      problems: [{ line: 4, message: expect.stringContaining(why) }],
    });
  });

  test('no date of a month-first file is read as day first', () => {
    const { rows, problems } = read('Name,Due\nA,04/25/2027\nB,12/31/2027\nC,03/04/2027\nD,05/05/2027');
    expect(rows.map((row) => row.nextServiceOn)).toEqual([null, null, null, '2027-05-05']);
    expect(problems.map(({ line }) => line)).toEqual([2, 3, 4]);
  });

  test('a row that cannot be trusted is left out', () => {
    const { rows, problems } = read('Name,Address\n,2 High St\nJo,2 High St, Leeds\nAl,Hull\n"Bo,York\nCy,Ripon');
    expect(rows.map(({ name }) => name)).toEqual(['Al']);
    expect(problems.map(({ line }) => line)).toEqual([2, 3, 5]);
  });

  test.each([
    ['', 'empty'],
    ['PK\x03\x04', 'workbook'],
    ['\x01\0\0', 'not a CSV'],
    ['Colour,Size\nred,1', 'No column of customer names'],
    ['Name,Email\n', 'no customers'],
    [`Name\n${'a\n'.repeat(50_001)}`, 'over 50,000 rows'],
    ['a'.repeat(20_000_001), 'over 20 MB'],
  ])('a whole file is refused (%#)', (text, why) => {
    expect(read(text)).toMatchObject({ rows: [], problems: [{ line: null, message: expect.stringContaining(why) }] });
  });

  test('any bytes give rows or a problem', () => {
    const start = Buffer.from('Name,Address,Due,Charge\n');
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200 }), fc.boolean(), (bytes, headed) => {
        const { rows, problems } = readCustomerCsv(headed ? Buffer.concat([start, bytes]) : bytes);
        expect(rows.length + problems.length).toBeGreaterThan(0);
      }),
    );
  });
});

test('reads back what the app writes, formulas as text', () => {
  const bytes = writeCsv([
    ['Customer', 'Phone', 'Serial number'],
    ['=SUM(A1), "Ltd"', '+44 113 496 0456', '007'],
  ]);
  expect(readCustomerCsv(bytes).rows).toMatchObject([
    { name: '=SUM(A1), "Ltd"', phone: '+44 113 496 0456', serial: '007' },
  ]);
});
