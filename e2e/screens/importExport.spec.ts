import { test } from '../support/fixtures';

const MIXED_CSV = [
  'brand,series,code,name,hex,ink,note,quantity',
  'Copic,Ciao,B24,,,low,Order the 12 ml bottle,1',
  'Copic,Ciao,E11,,,,,1',
  'Copic,Ciao,RV29,,,,,1',
  'Copic,Ciao,YG03,,,dry,,1',
  'Acme,custom,A1,Rose,#E04F5F,,,1',
  'Ohuhu,Honolulu,R210,,,dry,Needs a new nib,1',
  'Ohuhu,Honolulu,Y27,,,,,1',
  'Copic,Sketch,ZZ99,,,,,1',
  'Acme,,A2,Lagoon,#2E9CA6,,,1',
  'Acme,,A3,Honey,#E8B13A,,,1',
].join('\n');

const OPEN_CHOICES_CSV =
  'brand,code,quantity\nCopic,E11,1\nOhuhu Honolulu,R22,1\n,B24,1\nCopic,E00,0';

test('the import and export screen', async ({ app, t }) => {
  await app.openRoute('ImportExport');
  await app.captureScreen('import-export');
  await app.chooseFile(t('importExport.import.chooseFile'), [0xff, 0xfe], 'markers.xlsx');
  await app.pressControl(t('importExport.formats.text'), 'radio');
  await app.captureScreen('import-unreadable');
  await app.pressControl(t('importExport.help.title'));
  await app.captureScreen('import-formats');
});

test('the import preview', async ({ app, t }) => {
  await app.openRoute('ImportExport');
  await app.chooseFile(t('importExport.import.chooseFile'), MIXED_CSV, 'markers.csv');
  for (const group of ['new', 'owned', 'rejected']) {
    await app.pressControl(t(`importExport.preview.groups.${group}`), 'tab');
    await app.captureScreen(`import-preview-${group}`);
  }
  await app.pressControl(t('common.back'));
  await app.chooseFile(t('importExport.import.chooseFile'), OPEN_CHOICES_CSV, 'markers.csv');
  await app.captureScreen('import-choices');
  await app.pressControl(t('importExport.choices.brand'));
  await app.captureScreen('import-choices-brand');
});

test('an empty collection and a refused file', async ({ app, t }) => {
  await app.openRoute('ImportExport', { hasSampleData: false });
  await app.captureScreen('import-export-empty');
  await app.chooseFile(t('importExport.import.chooseFile'), 'brand,name\nCopic,Sky', 'markers.csv');
  await app.captureScreen('import-refused');
});
