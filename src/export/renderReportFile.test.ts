import {
  buildCountryIncome,
  buildDeferredLoss,
  buildFilingGuide,
  buildFormRow,
  buildIncomePayment,
  buildRate,
  buildSale,
  buildSoldLot,
  buildTaxYear,
  CARRIED_LOSS_FIELDS,
  MISSING_RATE_FIELDS,
} from '../../test/api/fixtures/tax';
import { parseCsvRows, parseHtmlRows, readTable } from '../../test/exportTables';
import { renderReportFile } from './renderReportFile';

function buildYearWithName(name) {
  return buildTaxYear(
    { portfolios: [{ id: 'portfolio-1', name, ownershipFraction: '1' }] },
    {
      sales: [buildSale({ assetName: name, lots: [buildSoldLot({ portfolioName: name })] })],
      formRows: [buildFormRow({ assetName: name })],
    },
  );
}

describe.each([
  ['pdf', parseHtmlRows],
  ['csv', parseCsvRows],
])('%s', (fileType, parseRows) => {
  function readExportTable(taxYear, title) {
    return readTable(parseRows(renderReportFile(taxYear, fileType, 'es').content), title);
  }

  it('lists each operation under the box numbers of its form section', () => {
    expect(readExportTable(buildTaxYear(), 'Acciones cotizadas')[0]).toMatchObject({
      Activo: 'Ejemplo SA',
      'Valor de transmisión (0328)': expect.stringMatching(/^1\.?950,00$/),
      'Valor de adquisición (0331)': expect.stringMatching(/^1\.?600,00$/),
    });
  });

  it('links each lot to its sale by number', () => {
    expect(readExportTable(buildTaxYear(), 'Lotes vendidos (FIFO)')).toMatchObject([
      { 'N.º': '1', Cantidad: '10', 'Ganancia o pérdida': '300,00' },
      { 'N.º': '1', Cantidad: '5', 'Ganancia o pérdida': '50,00' },
    ]);
  });

  it("marks the previous business day's rate", () => {
    const rate = buildRate({
      currency: 'USD',
      eurRate: '1.1252',
      source: 'previous_fixing',
      fixingDate: '2025-05-09',
    });

    const [sale] = readExportTable(buildTaxYear({}, { sales: [buildSale({ rate })] }), 'Ventas');

    expect(sale).toMatchObject({
      Cambio: '1,1252',
      Fuente: 'BCE 09/05/2025',
    });
  });

  it('names the purchase that defers a loss', () => {
    const purchases = readExportTable(
      buildTaxYear({}, { deferredLosses: [buildDeferredLoss()] }),
      'Compras que la aplazan',
    );

    expect(purchases).toMatchObject([
      { 'N.º': '1', 'Fecha de compra': expect.stringMatching(/2025-06-20|20\/06\/2025/) },
    ]);
  });

  it('names the portfolio of each sale when the report covers several', () => {
    const portfolios = ['Principal', 'Otra'].map((name) => ({ name, ownershipFraction: '1' }));

    expect(readExportTable(buildTaxYear({ portfolios }), 'Ventas')[0].Cartera).toBe('Principal');
  });

  it('marks a sale that has no figures', () => {
    const taxYear = buildTaxYear({}, { sales: [buildSale({ gainEur: null })] });

    expect(readExportTable(taxYear, 'Ventas')[0].Activo).toBe('Ejemplo SA · Faltan datos');
  });

  it('shows no quantity for a sale of rights', () => {
    const sales = [buildSale({ kind: 'rights', quantity: '0' }), buildSale()];

    expect(readExportTable(buildTaxYear({}, { sales }), 'Ventas')[0].Cantidad).toBe('');
  });

  it.each([
    ['Compensadas este año', 'Pérdidas en ventas de 2023', '350,00'],
    [
      'Quedan para los próximos años',
      'Pérdidas en ventas de 2023 · Compensable hasta 2027',
      '650,00',
    ],
  ])('lists a carried loss under "%s"', (title, expectedLabel, expectedAmount) => {
    expect(readExportTable(buildTaxYear(CARRIED_LOSS_FIELDS), title)).toEqual([
      { Concepto: expectedLabel, Importe: expectedAmount },
    ]);
  });

  it('lists the foreign tax credit of each country', () => {
    const taxYear = buildTaxYear({ incomeByCountry: [buildCountryIncome()] });

    expect(readExportTable(taxYear, 'Rendimientos por país')[0]).toMatchObject({
      País: 'Estados Unidos',
      'Deducción por doble imposición': '150,00',
    });
  });

  it('lists each payment with its rate and withholdings', () => {
    const taxYear = buildTaxYear({}, { payments: [buildIncomePayment()] });

    expect(readExportTable(taxYear, 'Cobros y gastos')[0]).toMatchObject({
      Cambio: '1,1',
      'Retención en España': '0,00',
      'Retención en origen': '300,00',
    });
  });

  it("cautions when the box numbers are those of another year's form", () => {
    const taxYear = buildTaxYear({}, { filingGuide: buildFilingGuide({ year: 2026 }) });

    expect(renderReportFile(taxYear, fileType, 'es').content).toContain(
      'En el modelo de 2026 los números pueden variar',
    );
  });

  it.each([
    'FIFO, art. 37.2',
    'gratis en ecb.europa.eu',
    'no asesoramiento fiscal',
    'País Vasco y Navarra',
  ])('states "%s"', (text) => {
    expect(renderReportFile(buildTaxYear(), fileType, 'es').content).toContain(text);
  });

  it('marks an incomplete report in its name and states the cause', () => {
    const file = renderReportFile(buildTaxYear(MISSING_RATE_FIELDS), fileType, 'es');

    expect(file.fileName).toBe(`plusvalo-renta-2025-INCOMPLETO.${fileType}`);
    expect(file.content).toContain(
      'Pampa SA, 3\u00a0mar\u00a02025: falta el tipo de cambio de ARS.',
    );
  });

  it('does not mark a complete report', () => {
    expect(renderReportFile(buildTaxYear(), fileType, 'es').content).not.toMatch(/incompleto/i);
  });

  it.each(['<b>x</b>', 'A; "B", C & D', 'Telefónica'])('keeps the asset name %s', (name) => {
    expect(readExportTable(buildYearWithName(name), 'Ventas')[0].Activo).toBe(name);
  });
});

describe('the PDF', () => {
  it('has no element from a name', () => {
    expect(renderReportFile(buildYearWithName('<b>x</b>'), 'pdf', 'es').content).not.toContain(
      '<b>',
    );
  });

  it('shows the asset name =1+1 unchanged', () => {
    const { content } = renderReportFile(buildYearWithName('=1+1'), 'pdf', 'es');

    expect(readTable(parseHtmlRows(content), 'Ventas')[0].Activo).toBe('=1+1');
  });

  it('omits a column that has no value', () => {
    const { content } = renderReportFile(buildTaxYear(), 'pdf', 'es');

    expect(readTable(parseHtmlRows(content), 'Ventas')[0]).not.toHaveProperty('Cambio');
  });

  it('marks every table of an incomplete report', () => {
    const { content } = renderReportFile(buildTaxYear(MISSING_RATE_FIELDS), 'pdf', 'es');

    expect(content.match(/<mark>Informe incompleto/g)).toHaveLength(
      content.match(/<table>/g).length,
    );
  });
});

describe('the CSV', () => {
  it.each(['=1+1', '+1+1', '-1+1', '@SUM(1)'])('stores the name %s as text', (name) => {
    const cells = parseCsvRows(
      renderReportFile(buildYearWithName(name), 'csv', 'es').content,
    ).flat();

    expect(cells).toContain(`'${name}`);
    expect(cells).not.toContain(name);
  });

  it('stores a notice that starts with a formula as text', () => {
    const notices = [{ ...MISSING_RATE_FIELDS.notices[0], assetName: '=1+1' }];

    expect(renderReportFile(buildTaxYear({ notices }), 'csv', 'es').content).toContain(
      "\r\n'=1+1, ",
    );
  });

  it('marks a table of an incomplete report', () => {
    const { content } = renderReportFile(buildTaxYear(MISSING_RATE_FIELDS), 'csv', 'es');

    expect(parseCsvRows(content)).toContainEqual(['Acciones cotizadas', 'Informe incompleto']);
  });

  it('starts with a byte order mark', () => {
    expect(renderReportFile(buildTaxYear(), 'csv', 'es').content).toMatch(
      /^\ufeffInforme fiscal 2025/,
    );
  });

  it.each([
    ['es', 'Ganancia o pérdida;-1234,50'],
    ['en', 'Gain or loss,-1234.50'],
  ])('writes a negative amount as a number with the separators of %s', (language, expectedLine) => {
    const { content } = renderReportFile(buildTaxYear({ gainEur: '-1234.50' }), 'csv', language);

    expect(content.split('\r\n')).toContain(expectedLine);
  });
});
