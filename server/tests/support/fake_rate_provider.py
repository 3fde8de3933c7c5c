class FakeRateProvider:
    def __init__(self):
        self.rates = []

    def fetch_rates(self):
        return self.rates
