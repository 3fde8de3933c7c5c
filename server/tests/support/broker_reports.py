"""A builder for each tabular report. Each takes data rows and adds the report's header."""

from functools import partial

from tests.support.statement_files import build_html, build_text

build_degiro_transactions = partial(
    build_text,
    "Fecha,Hora,Producto,ISIN,Bolsa de referencia,Centro de ejecución,Número,Precio,,Valor local,,"
    "Valor EUR,Tipo de cambio,Comisión AutoFX,Costes de transacción y/o externos EUR,Total EUR,"
    "ID Orden",
)
build_degiro_account = partial(
    build_text, "Fecha,Hora,Fecha valor,Producto,ISIN,Descripción,Tipo,Variación,,Saldo,,ID Orden"
)
build_myinvestor_operations = partial(
    build_html,
    '<TR><th colspan="2">Fechas<th>Operación<th>Mercado<th>Operación<th>ISIN<th>Valor'
    "<th>Títulos/NOMINAL<th>Divisa<th>Precio Neto<th>Importe neto</TR>"
    "<tr><th>Operación<th>Liquidación</tr>",
)
build_myinvestor_orders = partial(
    build_text,
    "Fecha de la orden;ISIN;Importe estimado;Nº de participaciones;Estado;Tipo de operación",
)
build_myinvestor_movements = partial(
    build_html,
    "<tr><th>Fecha operación<th>Fecha valor<th>Tipo de operación<th>Concepto<th>Divisa"
    "<th>Importe</tr>",
)
build_trade_republic_transactions = partial(
    build_text,
    "datetime,date,category,type,asset_class,name,symbol,shares,price,amount,fee,tax,currency,"
    "transaction_id,original_amount,original_currency,fx_rate,description",
)
build_xtb_operations = partial(build_text, "ID;Type;Time;Symbol;Comment;Amount")
build_indexa_transactions = partial(
    build_text,
    '"Fecha valor";"Fecha operación";Inversión;"Código ISIN";Tipo;Participaciones;Importe;'
    'Retenciones;"Resultado fiscal"',
)
build_trading212_history = partial(
    build_text,
    "Action,Time,ISIN,Ticker,Name,ID,No. of shares,Price / share,Currency (Price / share),"
    "Exchange rate,Total,Currency (Total),Withholding tax,Currency (Withholding tax),"
    "Currency conversion fee,Currency (Currency conversion fee),Stamp duty reserve tax,"
    "Currency (Stamp duty reserve tax),Merchant name,Merchant category",
)
build_revolut_stocks = partial(
    build_text, "Date,Ticker,Type,Quantity,Price per share,Total Amount,Currency,FX Rate"
)
build_revolut_crypto = partial(build_text, "Symbol,Type,Quantity,Price,Value,Fees,Date")
build_ibkr_activity = partial(
    build_text,
    "Statement,Header,Field Name,Field Value",
    "Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,"
    "Proceeds,Comm/Fee,Code",
)
build_ibkr_history = partial(
    build_text,
    "Statement,Header,Field Name,Field Value",
    "Summary,Data,Base Currency,EUR",
    "Transaction History,Header,Date,Description,Transaction Type,Symbol,Quantity,Price,"
    "Price Currency,Gross Amount ,Commission,Net Amount",
)
build_ibkr_flex = partial(
    build_text,
    "Buy/Sell,TradeDate,ISIN,Quantity,TradePrice,TradeMoney,CurrencyPrimary,IBCommission,"
    "IBCommissionCurrency",
)
build_kraken_ledger = partial(
    build_text, "txid,refid,time,type,subtype,aclass,asset,amount,fee,balance"
)
build_kraken_trades = partial(
    build_text, "txid,ordertxid,pair,time,type,ordertype,price,cost,fee,vol,margin,misc,ledgers"
)
build_template = partial(
    build_text, "Fecha;Tipo;ISIN;Nombre;Cantidad;Precio;Importe bruto;Divisa;Comisiones"
)

# One small report of each format, with no row errors.
CSV_REPORTS = {
    "degiro_transactions": build_degiro_transactions(
        "21-05-2025,16:10,NUBE INC,US0000000011,NDQ,XNAS,-4,310.5,USD,1242,USD,1150,1.08,"
        "-2.88,-2,1145.12,b2",
        "03-02-2025,09:05,CAÑADA SA,ES0111111014,MAD,XMAD,1500,2.125,EUR,-3187.5,EUR,-3187.5,,"
        "0,-2,-3189.5,a1",
    ),
    "degiro_account": build_degiro_account(
        "17-06-2025,07:00,16-06-2025,CAÑADA SA,ES0111111014,Dividendo,,EUR,100.5,EUR,0,",
        "17-06-2025,07:00,16-06-2025,CAÑADA SA,ES0111111014,Retención del dividendo,,EUR,-19.1,,,",
        "03-02-2025,09:05,03-02-2025,CAÑADA SA,ES0111111014,"
        "Costes de transacción y/o externos de DEGIRO,,EUR,-2,EUR,0,a1",
        "03-02-2025,09:05,03-02-2025,CAÑADA SA,ES0111111014,"
        '"Compra 1.500 Cañada@2,125 EUR (ES0111111014)",,EUR,-3187.5,EUR,0,a1',
    ),
    "myinvestor_orders": build_myinvestor_orders(
        "14/03/2025;IE0000000011;150.25 EUR;12,345;Finalizada;Suscripción Fondos de Inversión",
    ),
    "trade_republic_transactions": build_trade_republic_transactions(
        "2025-03-14T09:30:00.123Z,2025-03-14,TRADING,BUY,STOCK,Nube,US0000000011,2,50.5,-101,-1,,"
        "EUR,t1",
        "2025-04-01T05:00:00Z,2025-04-01,CASH,INTEREST_PAYMENT,,,,,,10,,-1.9,EUR,t2",
    ),
    "xtb_cash_operations": build_xtb_operations(
        "3;Withholding tax;20.06.2025 12:00:00;NUB.US;NUB.US USD WHT 15%;-1.5",
        "2;Dividend;20.06.2025 12:00:00;NUB.US;NUB.US USD 0.2500/ SHR;10",
        "1;Stocks/ETF purchase;14.03.2025 15:30:00;CAN.ES;OPEN BUY 3/7.5 @ 20.50;-61.5",
    ),
    "indexa_capital_transactions": build_indexa_transactions(
        "14/03/2025;17/03/2025;Fondo A;IE0000000011;SUSCRIPCIÓN;10,5;1.050,00 €;0,00 €;0,00 €",
        "02/06/2025;03/06/2025;Fondo A;IE0000000011;REEMBOLSO POR TRASPASO;4;440,00 €;0,00 €;",
        "04/06/2025;05/06/2025;Fondo B;IE0000000022;SUSCRIPCIÓN POR TRASPASO;8;440,00 €;0,00 €;",
    ),
    "trading212_history": build_trading212_history(
        "Market buy,2025-03-14 15:30:00,US0000000011,NUB,Nube,e1,2,55,USD,1.1,"
        "100.15,EUR,,,0.15,EUR",
        "Dividend (Ordinary),2025-06-20 10:00:00,US0000000011,NUB,Nube,,2,4.25,"
        "USD,,7.7,EUR,1.5,USD",
    ),
    "revolut_stocks": build_revolut_stocks(
        "2025-03-14T15:30:00.5Z,NUB,BUY - MARKET,2,$55.00,$110.25,USD,1.1",
        "2025-06-20T08:00:00Z,NUB,STOCK SPLIT,6,,$0,USD,1.1",
    ),
    "revolut_crypto": build_revolut_crypto(
        'BTC,Buy,0.025,"€50,000.00","€1,250.00",€2.50,"Mar 14, 2025, 3:30:00 PM"',
    ),
    "interactive_brokers_activity": build_ibkr_activity(
        'Trades,Data,Order,Stocks,USD,NUB,"2025-03-14, 09:30:00",1200,5.5,-6600,-1.25,O',
        "Dividends,Header,Currency,Date,Description,Amount",
        "Dividends,Data,USD,2025-06-20,NUB(US0000000011) Cash Dividend,12.5",
        "Corporate Actions,Header,Date/Time,Description,Quantity",
        "Corporate Actions,Data,2025-07-15,NUB(US0000000011) Split 2 for 1,1200",
    ),
    "interactive_brokers_history": build_ibkr_history(
        "Transaction History,Data,2025-03-14,NUBE INC,Buy,NUB,1200,5.5,USD,-6000,-1.14,-6001.14",
    ),
    "interactive_brokers_flex": build_ibkr_flex(
        "BUY,20250314,US0000000011,1200,5.5,6600,USD,-1.25,USD",
        "Type,SettleDate,ISIN,Description,Amount,CurrencyPrimary",
        "Dividends,20250620,US0000000011,NUB(US0000000011) CASH DIVIDEND,12.5,USD",
    ),
    "kraken_ledger": build_kraken_ledger(
        "L1,T1,2025-03-14 15:30:00,trade,,currency,ZEUR,-1000,2.6,0",
        "L2,T1,2025-03-14 15:30:00,trade,,currency,XXBT,0.02,0,0.02",
    ),
    "kraken_trades": build_kraken_trades(
        "T1,O1,XXBTZEUR,2025-03-14 15:30:00.1234,buy,market,50000,1000,2.6,0.02,0,,L1",
    ),
    "plusvalo_template": build_template(
        "03/02/2025;Compra;ES0111111014;Cañada;1500;2,125;;EUR;2,5",
        "20/06/2025;Dividendo;ES0111111014;Cañada;;;100,5;EUR;",
    ),
}
HTML_REPORTS = {
    "myinvestor_operations": build_myinvestor_operations(
        "2025-03-17|2025-03-19| 71|FONDOS EXTRANJEROS|SUSCRIPCION|IE0000000011|FONDO A"
        "|12.34500000|EUR|12.1700000|150.24",
        "2025-04-15|2025-04-17| 72|NASDAQ|COMPRA|US0000000011|NUBE INC|"
        "20.00000000|USD|55.0|1100.00",
    ),
    "myinvestor_movements": build_myinvestor_movements(
        "17/03/2025|19/03/2025|SUSCRIPCION IIC|FONDO A CL P @ 12.345|EUR|-150,24",
        "15/04/2025|17/04/2025|COMPRA RV CONTADO|NUBE INC @ 20|EUR|-1.003,00",
    ),
}
