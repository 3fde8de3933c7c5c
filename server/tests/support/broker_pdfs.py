"""The pages of brokers' PDF documents, as `build_pdf` takes them."""

DEGIRO_FOOTER = "flatexDEGIRO Bank Dutch Branch www.degiro.es Estado de cuenta Página 1 / 1"
TRADE_REPUBLIC_FOOTER = "Trade Republic Bank GmbH, Sucursal en España www.traderepublic.es"
ING_FOOTER = "ING BANK NV, Sucursal en España"


def build_degiro_page(title, *rows):
    return ["Sra. Ana Ejemplo", f"{title} de 01-01-2025 a 31-12-2025", *rows, DEGIRO_FOOTER]


def build_trade_republic_row(day, row_type, description, amount, balance):
    """`amount` has a sign, which selects its column."""
    amount_left = 480 if amount.startswith("-") else 420
    return {
        20: day,
        70: row_type,
        130: description,
        amount_left: f"{amount[1:]} €",
        540: f"{balance} €",
    }


def build_trade_republic_page(*rows):
    """Return a page of an account statement that opens with 5,000 euros."""
    return [
        "PRODUCTO BALANCE INICIAL ENTRADA DE DINERO SALIDA DE DINERO BALANCE FINAL",
        "Cuenta corriente 5.000,00 € 0,00 € 0,00 € 0,00 €",
        "TRANSACCIONES DE CUENTA",
        {
            20: "FECHA",
            70: "TIPO",
            130: "DESCRIPCIÓN",
            420: "ENTRADA DE\nDINERO",
            480: "SALIDA DE\nDINERO",
            540: "BALANCE",
        },
        *rows,
        TRADE_REPUBLIC_FOOTER,
    ]


def build_trade_republic_confirmation(title_suffix, order_type, position, cash):
    return [
        {20: "Ana Ejemplo", 500: "FECHA 15.03.2025\nEJECUCIÓN 1a2b-3c4d"},
        f"LIQUIDACIÓN DE VALORES{title_suffix}",
        f"{order_type} el día 14.03.2025 a las 10:30 en Lang und Schwarz Exchange.",
        {20: "POSICIÓN", 300: "CANTIDAD", 400: "COTIZACIÓN", 500: "IMPORTE"},
        dict(zip((20, 300, 400, 500), position.split("|"), strict=True)),
        "ISIN: US0000000011",
        "RESERVA",
        "CUENTA DE EFECTIVO FECHA VALOR IMPORTE",
        {20: "ES0000000000000000000000", 300: "2025-03-18", 500: f"{cash} EUR"},
        TRADE_REPUBLIC_FOOTER,
    ]


def build_ing_trade(summary, *fills):
    cells = summary.split("|")
    return [
        "Operaciones Cuenta de Valores",
        "Fecha 30/09/2025 Página 1 de 1",
        {20 + 66 * index: cell for index, cell in enumerate(cells)},
        "Detalle de la orden",
        *fills,
        ING_FOOTER,
    ]


def build_bbva_trade(side, total):
    return [
        f"Detalle de la operación {side} DE VALORES",
        "DATOS DE LA OPERACIÓN",
        {20: "Valor", 200: "ACC.NUBE INC -USD-"},
        {20: "ISIN Valor", 200: "US0000000011"},
        {20: "Nº de valores", 200: "1.000"},
        {20: "Precio unitario", 200: "2,2000"},
        {20: "Fecha ejecución", 200: "14/03/2025"},
        {20: "Hora ejecución", 200: "15.30.00"},
        {20: "Cambio divisa", 200: "1,1000 USD/EUR"},
        {
            20: "IMPORTE EFECTIVO\nS/títulos",
            200: "USD",
            260: "1.000",
            320: "2,20000000",
            400: "2.200,00",
        },
        {
            20: "CONTRAVALOR EUR\nIMPORTE EFECTIVO",
            200: "\nEUR",
            320: "\n0,90909091",
            400: "\n2.000,00",
        },
        {20: "COMISION BANCARIA", 200: "EUR", 400: "15,00"},
        "BANCO BILBAO VIZCAYA ARGENTARIA, S.A., Tomo 2.083",
        {20: "GESTION DIVISA", 200: "EUR", 400: "9,00"},
        {20: "IMPORTE TOTAL GASTOS", 200: "EUR", 400: "24,00"},
        {20: "IMPORTE TOTAL", 200: "EUR", 400: total},
    ]


# One page of each format. Their trades are also in `CSV_REPORTS`, where the broker has one.
PDF_PAGES = {
    "degiro_transactions": build_degiro_page(
        "Transacciones",
        "03-02-2025 09:05 CAÑADA SA ES0111111014 MAD XMAD 1.500 2,1250 EUR -3.187,50 EUR -3.187,50"
        " 0,0000 0,00 -2,00 -3.189,50",
    ),
    "degiro_account": build_degiro_page(
        "Estado de cuenta",
        "03-02-2025 09:05 03-02-2025 CAÑADA SA ES0111111014"
        " Costes de transacción y/o externos de DEGIRO EUR -2,00 EUR 10,50",
        {
            20: "03-02-2025 09:05 03-02-2025\n",
            130: "CAÑADA SA\n(CLASE A...",
            230: "ES0111111014\n",
            300: "Compra 1.500 Cañada Sociedad\nAnónima@2,125 EUR (ES0111111014)",
            500: "EUR -3.187,50 EUR 12,50\n",
        },
    ),
    "trade_republic_confirmation": build_trade_republic_confirmation(
        "", "Market-OrderCompra", "Nube Inc|2 tít.|50,50 EUR|101,00 EUR", "-102,00"
    ),
    "trade_republic_statement": build_trade_republic_page(
        build_trade_republic_row(
            "14 mar\n2025",
            "Comercio",
            "Buy trade US0000000011 NUBE\nINC, quantity: 2",
            "-102,00",
            "4.898,00",
        ),
        build_trade_republic_row(
            "01 abr\n2025", "Pago de\nintereses", "Interest payment", "+8,10", "4.906,10"
        ),
    ),
    "ing_notice": build_ing_trade(
        "100|CAÑADA SA|ES0111111014|M.CONTINUO|Compra|12,00 EUR|1.200,00 EUR|4,20 EUR|0,40 EUR"
        "|2,40 EUR|1.207,00 EUR",
        "03/03/2025 14/03/2025 09:05 40 Limitada 12,00 EUR 03/03/2025 18:00 480,00 EUR",
        "03/03/2025 14/03/2025 09:06 60 Limitada 12,00 EUR 03/03/2025 18:00 720,00 EUR",
    ),
    "bbva_notice": build_bbva_trade("COMPRA", "2.015,00"),
}
