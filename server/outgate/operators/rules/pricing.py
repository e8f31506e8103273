from decimal import ROUND_HALF_UP, Decimal


def calculate_amount_cents(rate_cents: int, quantity: float, *, units_per_rate: int = 1) -> int:
    """Price `quantity` at `rate_cents` for every `units_per_rate`. Half a cent rounds up."""
    amount = rate_cents * Decimal(str(quantity)) / units_per_rate
    return int(amount.to_integral_value(ROUND_HALF_UP))
