"""The savings base of the Spanish income tax. Articles are those of Ley 35/2006 (IRPF).

`calculation.calculate_tax` is the entry point. `engine` replays a scope's transactions into sales,
payments and open lots; `assessment` turns their totals into a year's savings base and tax.
"""
